import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile, PhotoSource } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';

import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';
import { Sheet } from './Sheet';

interface PhotoSourceSheetProps {
  title: string;
  onPick: (file: LocalFile) => void;
  onClose: () => void;
}

/** Stays open behind the camera, because iOS cannot present it while a modal is closing. */
export function PhotoSourceSheet({ title, onPick, onClose }: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => getAdapters().photoPicker.pickPhoto(source),
    onSuccess: (result) => {
      if (result.status !== 'picked') return;
      onPick(result.file);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow
        icon="camera-outline"
        title={t('common.photos.take')}
        onPress={() => picking.mutate('camera')}
      />
      <ListRow
        icon="images-outline"
        title={t('common.photos.choose')}
        onPress={() => picking.mutate('gallery')}
      />
      {picking.data?.status === 'denied' && (
        <PermissionNotice message={t('common.photos.cameraDenied')} />
      )}
      {picking.isError && <Notice tone="danger" message={t('common.photos.unreadable')} />}
    </Sheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { LocalFile, PhotoSource } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';
import { colors } from '@/lib/theme';

import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';
import { Sheet } from './Sheet';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', labelKey: 'common.photos.take' },
  { source: 'gallery', icon: 'images-outline', labelKey: 'common.photos.choose' },
] as const;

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
  const spinner = <ActivityIndicator aria-hidden color={colors.accentText} />;

  return (
    <Sheet title={title} onClose={onClose}>
      {SOURCES.map(({ source, icon, labelKey }) => (
        <ListRow
          key={source}
          icon={icon}
          title={t(labelKey)}
          // Resizing takes a second or more after the camera closes.
          trailing={picking.isPending && picking.variables === source ? spinner : undefined}
          onPress={() => {
            if (!picking.isPending) picking.mutate(source);
          }}
        />
      ))}
      {picking.data?.status === 'denied' && (
        <PermissionNotice message={t('common.photos.cameraDenied')} />
      )}
      {picking.isError && <Notice tone="danger" message={t('common.photos.unreadable')} />}
    </Sheet>
  );
}

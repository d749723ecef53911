import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Field, PhotoSourceSheet } from '@/shared/components';

import { DraftPhotos } from './AttachedPhotos';
import { MAX_PHOTO_COUNT, type PhotoAttachments } from '../hooks/usePhotoAttachments';

export function PhotosField({ attachments }: { attachments: PhotoAttachments }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field
      label={t('common.optional', { label: t('support.photos.title') })}
      hint={t('support.photos.hint', { maxCount: MAX_PHOTO_COUNT })}
    >
      <Column gap="sm">
        <DraftPhotos attachments={attachments} />
        <Button
          compact
          variant="secondary"
          icon="camera-outline"
          label={t('support.photos.add')}
          disabled={attachments.isFull}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      {isPicking && (
        <PhotoSourceSheet
          title={t('support.photos.add')}
          onPick={attachments.addFile}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

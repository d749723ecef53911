import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/adapters/types';
import { colors, radii } from '@/lib/theme';
import { Column, Icon, PhotoSourceSheet, Row, Text, Touchable } from '@/shared/components';

import { listStagePhotos, MAX_PHOTOS_PER_STAGE, type PhotoStage, type ReportDraft } from '../draft';
import { addPhoto, removePhoto, setPhotoTarget } from '../draftStore';
import { usePhotoQueue } from '../photoQueue';
import { PartError } from './PartError';
import { PHOTO_TILE_SIZE, PhotoTile } from './PhotoTile';

interface PhotoSectionProps {
  draft: ReportDraft;
  stage: PhotoStage;
  error: string | undefined;
}

export function PhotoSection({ draft, stage, error }: PhotoSectionProps): ReactNode {
  const { t } = useTranslation();
  const { job } = draft;
  const photos = listStagePhotos(draft, stage);
  const [isPicking, setIsPicking] = useState(false);
  const adding = useMutation({ mutationFn: (file: LocalFile) => addPhoto({ job, stage }, file) });
  const failure = usePhotoQueue(({ failures }) =>
    photos.map(({ id }) => failures[id]).find(Boolean),
  );

  const openPicker = (): void => {
    void setPhotoTarget({ job, stage });
    setIsPicking(true);
  };
  const closePicker = (): void => {
    void setPhotoTarget(null);
    setIsPicking(false);
  };

  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        {t(`jobs.photos.${stage}.title`)}
      </Text>
      <Row wrap gap="sm">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={t(`jobs.photos.${stage}.label`, { position: index + 1 })}
            onRemove={() => void removePhoto(job, photo.id)}
          />
        ))}
        {photos.length < MAX_PHOTOS_PER_STAGE && (
          <Touchable
            aria-label={t(`jobs.photos.${stage}.add`)}
            onPress={openPicker}
            style={[styles.addTile, !!error && styles.invalid]}
          >
            <Icon name="camera-outline" size={24} color={colors.textSecondary} />
          </Touchable>
        )}
        {photos.length === 0 && (
          <Text variant="detail" color="textMuted" fill>
            {t(`jobs.photos.${stage}.hint`)}
          </Text>
        )}
      </Row>
      <PartError
        message={adding.isError ? t('jobs.photos.notSaved') : (failure?.message ?? error)}
      />
      {isPicking && (
        <PhotoSourceSheet
          title={t(`jobs.photos.${stage}.add`)}
          onPick={adding.mutate}
          onClose={closePicker}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  addTile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
  },
  invalid: { borderColor: colors.error },
});

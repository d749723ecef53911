import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/lib/format';
import { colors, radii, spacing } from '@/lib/theme';
import { Button, ErrorNotice, Icon, Sheet, Touchable, type IconName } from '@/shared/components';

import type { DraftPhoto } from '../draft';
import { useDraftPhoto, type UploadState } from '../hooks/useDraftPhoto';
import { retryFailedUploads } from '../photoQueue';

export const PHOTO_TILE_SIZE = 72;

const BADGES: Record<UploadState, { icon: IconName; fill: string }> = {
  queued: { icon: 'time-outline', fill: colors.photoOverlay },
  uploading: { icon: 'arrow-up', fill: colors.photoOverlay },
  uploaded: { icon: 'checkmark', fill: colors.success },
  failed: { icon: 'alert', fill: colors.error },
};

interface PhotoTileProps {
  photo: DraftPhoto;
  label: string;
  onRemove: () => void;
}

/** A thumbnail with its upload state. It opens a preview, from which the photo can be removed. */
export function PhotoTile({ photo, label, onRemove }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { uri, state, failure } = useDraftPhoto(photo);
  const [isOpen, setIsOpen] = useState(false);
  const stateLabel = t(`jobs.photos.states.${state}`);
  const footer = (
    <>
      <ErrorNotice error={failure?.message} />
      {failure && !failure.isPermanent && (
        <Button requiresConnection label={t('common.tryAgain')} onPress={retryFailedUploads} />
      )}
      <Button variant="danger" label={t('jobs.photos.remove')} onPress={onRemove} />
      <Button variant="secondary" label={t('common.done')} onPress={() => setIsOpen(false)} />
    </>
  );

  return (
    <>
      <Touchable aria-label={joinParts(label, stateLabel)} onPress={() => setIsOpen(true)}>
        <Image source={uri} accessibilityLabel={label} style={[styles.image, styles.thumbnail]} />
        <View style={[styles.badge, { backgroundColor: BADGES[state].fill }]}>
          <Icon name={BADGES[state].icon} size={15} color={colors.white} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={label} subtitle={stateLabel} footer={footer} onClose={() => setIsOpen(false)}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            style={[styles.image, styles.preview]}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.button, backgroundColor: colors.disabled },
  thumbnail: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
  preview: { width: '100%', aspectRatio: 4 / 3 },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
  },
});

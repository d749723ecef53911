import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/lib/theme';
import { Icon, PhotoViewer, Row, Touchable, UploadImage } from '@/shared/components';

import type { PhotoAttachments } from '../hooks/usePhotoAttachments';

/** The photos of an unsent message. A tap removes one. */
export function DraftPhotos({ attachments }: { attachments: PhotoAttachments }): ReactNode {
  const { t } = useTranslation();
  if (attachments.files.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {attachments.files.map((file, index) => (
        <Touchable
          key={file.uri}
          aria-label={t('support.photos.remove', { position: index + 1 })}
          onPress={() => attachments.removeFile(file)}
        >
          <Image source={{ uri: file.uri }} accessibilityLabel="" style={styles.draftPhoto} />
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} color={colors.white} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

/** The photos of a sent message. A tap opens one full screen. */
export function SentPhotos({ uploadIds }: { uploadIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (uploadIds.length === 0) return null;
  const photos = uploadIds.map((uploadId, index) => ({
    uploadId,
    label: t('support.photos.label', { position: index + 1 }),
  }));
  return (
    <Row wrap gap="sm">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.uploadId}
          aria-label={photo.label}
          onPress={() => setOpenIndex(index)}
        >
          <UploadImage {...photo} size="thumbnail" style={styles.sentPhoto} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  draftPhoto: { width: 68, height: 68, borderRadius: radii.field },
  sentPhoto: { width: 96, height: 96, borderRadius: radii.field },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.photoOverlay,
  },
});

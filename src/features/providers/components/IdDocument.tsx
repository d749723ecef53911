import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '@/lib/theme';
import { Card, PhotoViewer, Row, Text, UploadImage, type ViewerPhoto } from '@/shared/components';

/** The whole document, which opens full screen for zooming. */
export function IdDocument({ uploadId, label }: ViewerPhoto): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card
        aria-label={t('providers.detail.openDocument', { label })}
        onPress={() => setIsOpen(true)}
      >
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="detail" color="textMuted">
            {t('bookings.report.photosHint')}
          </Text>
        </Row>
        <UploadImage
          uploadId={uploadId}
          size="full"
          label={label}
          contentFit="contain"
          style={styles.image}
        />
      </Card>
      {isOpen && <PhotoViewer photos={[{ uploadId, label }]} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.6, borderRadius: radii.field },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportResponse } from '@/api/generated';
import { radii } from '@/lib/theme';
import {
  Card,
  Column,
  Divider,
  Notice,
  PhotoViewer,
  Row,
  Text,
  Touchable,
  UploadImage,
} from '@/shared/components';

import { BeforeAfterSlider } from './BeforeAfterSlider';
import { CheckedItem } from './CheckedItem';

function CardTitle({ title, note }: { title: string; note?: string }): ReactNode {
  return (
    <Row>
      <Text role="heading" variant="bodyStrong" fill>
        {title}
      </Text>
      <Text variant="detail" color="textMuted">
        {note}
      </Text>
    </Row>
  );
}

function PhotoGallery({ report }: { report: ReportResponse }): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = (['before', 'after'] as const).flatMap((stage) =>
    report[`${stage}Photos`].map((uploadId, index) => ({
      uploadId,
      stage,
      label: t(`bookings.report.${stage}Photo`, { position: index + 1 }),
    })),
  );
  if (photos.length === 0) return null;

  return (
    <Card>
      <CardTitle title={t('bookings.report.photos')} note={t('bookings.report.photosHint')} />
      <Row wrap gap="sm">
        {photos.map(({ uploadId, stage, label }, index) => (
          <Touchable key={uploadId} aria-label={label} onPress={() => setViewerIndex(index)}>
            <Column aria-hidden gap="xs" align="center">
              <UploadImage
                uploadId={uploadId}
                size="thumbnail"
                label={label}
                style={styles.thumbnail}
              />
              <Text variant="caption" color="textMuted">
                {t(`bookings.report.${stage}`)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Row>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Card>
  );
}

interface ReportViewProps {
  report: ReportResponse;
  /** Shown below the issues found, if there are any. */
  issueActions?: ReactNode;
  /** Shown between the slider and the checklist. */
  children?: ReactNode;
}

export function ReportView({ report, issueActions, children }: ReportViewProps): ReactNode {
  const { t } = useTranslation();
  const [beforeId] = report.beforePhotos;
  const [afterId] = report.afterPhotos;
  const fineSummary = t('bookings.report.fineCount', {
    fineCount: report.checklist.filter(({ ok }) => ok).length,
    itemCount: report.checklist.length,
  });
  return (
    <>
      {beforeId && afterId ? <BeforeAfterSlider beforeId={beforeId} afterId={afterId} /> : null}
      {children}
      {report.issues ? (
        <Card>
          <CardTitle title={t('bookings.report.issues')} />
          <Notice tone="warning" message={report.issues} />
          {issueActions}
        </Card>
      ) : null}
      <Card>
        <CardTitle title={t('bookings.report.checklist')} note={fineSummary} />
        <Column gap="sm">
          {report.checklist.map(({ item, ok }) => (
            <CheckedItem key={item} label={item} ok={ok} />
          ))}
        </Column>
        <Divider />
        <Column gap="xs">
          <CardTitle title={t('bookings.report.notes')} />
          <Text color="textSecondary">{report.notes}</Text>
        </Column>
      </Card>
      <PhotoGallery report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radii.field },
});

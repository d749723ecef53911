import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { StatusChip } from '@/features/bookings/components/StatusChip';
import { useSlotHours } from '@/features/bookings/hooks/useSlotHours';
import { formatDate } from '@/lib/dates';
import { formatCapacity, formatNumber, joinParts } from '@/lib/format';
import { colors } from '@/lib/theme';
import { Card, Column, Divider, Icon, Overline, Row, Text } from '@/shared/components';

export function JobSummaryCard({ job }: { job: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const slotHours = useSlotHours();
  return (
    <Card dark>
      <Row justify="space-between">
        <Overline dark label={job.reference} />
        <StatusChip status={job.status} />
      </Row>
      <Column gap="none">
        <Text role="heading" variant="heading" color="white">
          {job.serviceName}
        </Text>
        <Text color="textMutedOnDark">{job.siteName}</Text>
        <Text variant="detail" color="textMutedOnDark">
          {joinParts(
            formatCapacity(job.capacityKw),
            t('jobs.detail.panels', {
              count: job.panelCount,
              amount: formatNumber(job.panelCount),
            }),
          )}
        </Text>
      </Column>
      <Divider dark />
      <Row>
        <Icon name="calendar-outline" color={colors.accent} />
        <Column fill gap="none">
          <Text variant="bodyStrong" color="white">
            {formatDate(job.date, 'longWithWeekday')}
          </Text>
          <Text variant="detail" color="textMutedOnDark">
            {slotHours[job.slot] ?? t(`common.slots.${job.slot}`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

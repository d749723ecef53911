import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, SiteAccess } from '@/api/generated';
import { StatusChip } from '@/features/bookings/components/StatusChip';
import { useSlotHours } from '@/features/bookings/hooks/useSlotHours';
import { formatDate } from '@/lib/dates';
import { formatCapacity, formatNumber, formatPhone, joinParts } from '@/lib/format';
import { colors } from '@/lib/theme';
import { Card, Column, Divider, Icon, ListRow, Overline, Row, Text } from '@/shared/components';

import { SiteActions } from './SiteActions';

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
        <Text color="textMutedOnDark">
          {joinParts(
            job.siteName,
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

export function SiteAccessCard(props: { access: SiteAccess; pincode: string }): ReactNode {
  const { t } = useTranslation();
  const { address, contactName, contactPhone, accessNotes } = props.access;
  return (
    <Card>
      <ListRow icon="location-outline" title={address} subtitle={props.pincode} />
      {contactName ? (
        <ListRow
          icon="person-outline"
          title={contactName}
          subtitle={contactPhone && formatPhone(contactPhone)}
        />
      ) : null}
      {accessNotes ? (
        <ListRow icon="key-outline" title={t('jobs.detail.accessNotes')} subtitle={accessNotes} />
      ) : null}
      <SiteActions {...props} />
    </Card>
  );
}

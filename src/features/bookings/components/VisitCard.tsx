import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { callPhone } from '@/lib/links';
import { Avatar, Card, Column, Divider, IconButton, ListRow, Row, Text } from '@/shared/components';

import { useFormatSchedule } from '../hooks/useFormatSchedule';
import { isVisitMissed } from '../schedule';
import { VerifiedBadge } from './VerifiedBadge';

function ProviderRow({ booking, name }: { booking: BookingDetail; name: string }): ReactNode {
  const { t } = useTranslation();
  const { providerPhone, providerVerified } = booking;
  return (
    <Row>
      <Avatar name={name} />
      <Column fill gap="none">
        <Text variant="bodyStrong">{name}</Text>
        <Row gap="xs">
          {providerVerified && <VerifiedBadge />}
          <Text variant="detail" color="textMuted" fill>
            {t(providerVerified ? 'bookings.detail.verifiedProvider' : 'common.roles.provider')}
          </Text>
        </Row>
      </Column>
      {providerPhone ? (
        <IconButton
          icon="call-outline"
          label={t('bookings.detail.call', { name })}
          onPress={() => callPhone(providerPhone)}
        />
      ) : null}
    </Row>
  );
}

/** Who comes, when and where. */
export function VisitCard({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const formatSchedule = useFormatSchedule();
  const { providerName, status, siteAccess } = booking;
  return (
    <Card>
      {status === 'requested' && !isVisitMissed(booking) && (
        <>
          <ListRow
            icon="search-outline"
            tone="info"
            title={t('bookings.findingProvider')}
            subtitle={t('bookings.detail.findingHint')}
          />
          <Divider />
        </>
      )}
      {providerName && status !== 'cancelled' ? (
        <>
          <ProviderRow booking={booking} name={providerName} />
          <Divider />
        </>
      ) : null}
      <ListRow
        icon="calendar-outline"
        title={formatSchedule(booking)}
        subtitle={siteAccess && `${siteAccess.address} ${booking.pincode}`}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminBookingDetail } from '@/api/generated';
import { ContactRow } from '@/features/providers/components/ContactRow';
import { formatTimestamp } from '@/lib/dates';
import { openInMaps } from '@/lib/links';
import { Button, Card, Divider, ListRow, Notice, Text } from '@/shared/components';

interface BookingProps {
  booking: AdminBookingDetail;
}

function OpenedNotice({ openedAt }: { openedAt: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!openedAt) return <Notice tone="warning" message={t('queue.booking.notOpened')} />;
  const message = t('queue.booking.opened', { time: formatTimestamp(openedAt) });
  return <Notice tone="success" message={message} />;
}

export function PartiesCard({ booking }: BookingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { providerId, providerName } = booking;
  return (
    <Card>
      <ContactRow
        icon="person-outline"
        name={booking.customerName ?? t('queue.deletedAccount')}
        detail={booking.customerOrgName ?? t('common.roles.customer')}
        phone={booking.customerPhone}
      />
      {providerId && (
        <>
          <Divider />
          <ContactRow
            icon="briefcase-outline"
            name={providerName ?? t('queue.deletedAccount')}
            detail={booking.providerContactName ?? t('common.roles.provider')}
            phone={booking.providerPhone}
            onPress={
              providerName
                ? () => navigation.navigate('ProviderDetail', { userId: providerId })
                : undefined
            }
          />
        </>
      )}
      {booking.status === 'assigned' && <OpenedNotice openedAt={booking.providerOpenedAt} />}
    </Card>
  );
}

export function SiteCard({ booking }: BookingProps): ReactNode {
  const { t } = useTranslation();
  const { siteAccess: access, pincode } = booking;
  if (!access) return null;
  const hasOwnContact = access.contactPhone && access.contactPhone !== booking.customerPhone;
  return (
    <Card>
      <ListRow
        icon="location-outline"
        title={booking.siteName}
        subtitle={`${access.address} ${pincode}`}
      />
      {access.accessNotes ? <Text color="textSecondary">{access.accessNotes}</Text> : null}
      {hasOwnContact ? (
        <ContactRow
          icon="key-outline"
          name={access.contactName ?? booking.siteName}
          detail={t('queue.booking.siteContact')}
          phone={access.contactPhone}
        />
      ) : null}
      <Button
        compact
        variant="secondary"
        icon="navigate-outline"
        label={t('queue.booking.openInMaps')}
        onPress={() => openInMaps({ ...access, pincode })}
      />
    </Card>
  );
}

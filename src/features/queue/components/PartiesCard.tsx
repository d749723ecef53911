import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminBookingDetail } from '@/api/generated';
import { ContactRow } from '@/features/providers/components/ContactRow';
import { formatTimestamp } from '@/lib/dates';
import { Card, Divider, Notice } from '@/shared/components';

function OpenedNotice({ openedAt }: { openedAt: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!openedAt) return <Notice tone="warning" message={t('queue.booking.notOpened')} />;
  const message = t('queue.booking.opened', { time: formatTimestamp(openedAt) });
  return <Notice tone="success" message={message} />;
}

export function PartiesCard({ booking }: { booking: AdminBookingDetail }): ReactNode {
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

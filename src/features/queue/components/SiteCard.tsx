import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminBookingDetail } from '@/api/generated';
import { ContactRow } from '@/features/providers/components/ContactRow';
import { openInMaps } from '@/lib/links';
import { Button, Card, ListRow, Text } from '@/shared/components';

export function SiteCard({ booking }: { booking: AdminBookingDetail }): ReactNode {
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

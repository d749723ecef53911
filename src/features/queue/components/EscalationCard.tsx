import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminBookingDetail, Escalation } from '@/api/generated';
import { Button, Card, ListRow } from '@/shared/components';

/** What the provider or the customer wrote, for an escalation that one of them caused. */
function getReportedText(booking: AdminBookingDetail, kind: Escalation): string | null | undefined {
  if (kind === 'low_rating') return booking.rating?.comment;
  if (kind !== 'incident') return null;
  return booking.history.filter(({ type }) => type === 'incident').at(-1)?.reason;
}

interface EscalationCardProps {
  booking: AdminBookingDetail;
  onResolve: () => void;
}

export function EscalationCard({ booking, onResolve }: EscalationCardProps): ReactNode {
  const { t } = useTranslation();
  if (booking.escalations.length === 0) return null;
  return (
    <Card>
      {booking.escalations.map((kind) => (
        <ListRow
          key={kind}
          icon="alert-circle-outline"
          tone="danger"
          title={t(`queue.escalations.${kind}.label`)}
          subtitle={getReportedText(booking, kind) ?? t(`queue.escalations.${kind}.hint`)}
        />
      ))}
      <Button
        compact
        variant="secondary"
        requiresConnection
        label={t('queue.resolve.action')}
        onPress={onResolve}
      />
    </Card>
  );
}

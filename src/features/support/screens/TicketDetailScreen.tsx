import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { BackHeader, Button, ConfirmSheet, ListScreen, ScreenFallback } from '@/shared/components';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

import { LinkedBooking } from '../components/LinkedBooking';
import { ReplyForm } from '../components/ReplyForm';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { TicketThread } from '../components/TicketThread';
import { useCloseTicket, useMarkTicketRead, useTicket } from '../hooks/useTickets';

function CloseTicketSheet(props: { ticketId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const closing = useCloseTicket(props.ticketId);
  const onSuccess = (): void => {
    showToast(t('support.close.done'));
    props.onClose();
  };
  return (
    <ConfirmSheet
      title={t('support.close.title')}
      message={t('support.close.message')}
      confirmLabel={t('support.close.action')}
      mutation={closing}
      onConfirm={() => closing.mutate(undefined, { onSuccess })}
      onClose={props.onClose}
    />
  );
}

function useReadReceipt({ id, isUnread, lastMessageAt }: TicketResponse): void {
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkTicketRead(id);
  useEffect(() => {
    if (isUnread && isScreenActive && isOnline) markRead();
  }, [isUnread, lastMessageAt, isScreenActive, isOnline, markRead]);
}

function LoadedTicket({ ticket }: { ticket: TicketResponse }): ReactNode {
  const { t } = useTranslation();
  const [isClosing, setIsClosing] = useState(false);
  useReadReceipt(ticket);
  const closeButton = ticket.status !== 'closed' && (
    <Button
      variant="link"
      label={t('common.close')}
      accessibilityLabel={t('support.close.action')}
      onPress={() => setIsClosing(true)}
    />
  );

  return (
    <ListScreen
      header={
        <>
          <BackHeader title={t('support.detail.title')} action={closeButton} />
          {ticket.booking && <LinkedBooking booking={ticket.booking} />}
        </>
      }
      footer={<ReplyForm ticketId={ticket.id} />}
    >
      <TicketThread ticket={ticket} />
      {isClosing && <CloseTicketSheet ticketId={ticket.id} onClose={() => setIsClosing(false)} />}
    </ListScreen>
  );
}

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>): ReactNode {
  const { t } = useTranslation();
  const ticket = useTicket(route.params.ticketId);
  if (ticket.data) return <LoadedTicket key={ticket.data.id} ticket={ticket.data} />;
  return (
    <ScreenFallback
      title={t('support.detail.title')}
      query={ticket}
      skeleton={<ThreadSkeleton />}
    />
  );
}

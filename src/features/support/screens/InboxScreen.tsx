import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketStatus } from '@/api/generated';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { EmptyState, FilterChips, ListScreen, PagedList, TabHeader } from '@/shared/components';

import { TicketCard } from '../components/TicketCard';
import { useInboxTickets } from '../hooks/useTickets';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = useInboxTickets(status);
  const options = Object.values(TicketStatus).map((value) => ({
    value,
    label: t(`support.statuses.${value}`),
  }));

  return (
    <ListScreen
      header={
        <>
          <TabHeader
            title={t('support.inbox.title')}
            subtitle={t(`support.inbox.order.${status}`)}
            action={<NotificationBell />}
          />
          <FilterChips options={options} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedList
        key={status}
        query={tickets}
        getKey={({ id }) => id}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        empty={
          <EmptyState
            icon={status === 'open' ? 'checkmark-done-outline' : 'file-tray-outline'}
            tone={status === 'open' ? 'success' : 'tint'}
            title={t(`support.inbox.empty.${status}.title`)}
            message={t(`support.inbox.empty.${status}.message`)}
          />
        }
      />
    </ListScreen>
  );
}

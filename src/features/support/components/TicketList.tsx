import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/lib/format';
import { callPhone } from '@/lib/links';
import { Card, EmptyState, ListRow, PagedList, SectionHeader } from '@/shared/components';
import { usePublicSettings } from '@/shared/hooks/usePublicSettings';

import { TicketCard } from './TicketCard';
import { useTickets } from '../hooks/useTickets';

function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = usePublicSettings().data?.contact;
  return (
    <Card>
      <ListRow
        icon="create-outline"
        title={t('support.newTicket')}
        subtitle={t('support.newTicketHint')}
        onPress={() => navigation.navigate('NewTicket')}
      />
      {contact && (
        <ListRow
          icon="call-outline"
          title={t('support.call')}
          subtitle={formatPhone(contact.phone)}
          onPress={() => callPhone(contact.phone)}
        />
      )}
    </Card>
  );
}

/** The ways to reach support, and the user's own tickets. `header` comes first. */
export function TicketList({ header }: { header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const tickets = useTickets();
  return (
    <PagedList
      query={tickets}
      getKey={({ id }) => id}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      header={
        <>
          {header}
          <ContactCard />
          {tickets.data?.length !== 0 && <SectionHeader title={t('support.yourTickets')} />}
        </>
      }
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('support.empty.title')}
          message={t('support.empty.message')}
        />
      }
    />
  );
}

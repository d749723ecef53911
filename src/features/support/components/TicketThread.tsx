import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketMessageResponse, TicketResponse } from '@/api/generated';
import { formatTime } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { useSession } from '@/lib/SessionContext';
import { Notice, Text } from '@/shared/components';

import { SentPhotos } from './AttachedPhotos';
import { MessageBubble } from './MessageBubble';
import { MessageThread } from './MessageThread';
import { TicketSummary } from './TicketSummary';
import { useTicketMessages } from '../hooks/useTickets';

function TicketMessage({ message }: { message: TicketMessageResponse }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useSession().role === 'admin';
  const authors = {
    user: isAdmin ? (message.authorName ?? t('support.deletedAccount')) : t('support.detail.you'),
    support: joinParts(message.authorName, !isAdmin && t('support.detail.team')),
    assistant: t('assistant.title'),
  };
  return (
    <MessageBubble
      isOwn={message.sender === (isAdmin ? 'support' : 'user')}
      body={message.body}
      caption={joinParts(authors[message.sender], formatTime(message.createdAt))}
    >
      <SentPhotos uploadIds={message.photoIds} />
    </MessageBubble>
  );
}

function StatusNote({ status }: Pick<TicketResponse, 'status'>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useSession().role === 'admin';
  if (status === 'closed') return <Notice tone="info" message={t('support.detail.closed')} />;
  if (status === 'answered' || isAdmin) return null;
  return (
    <Text variant="detail" color="textMuted" align="center">
      {t('support.detail.waiting')}
    </Text>
  );
}

export function TicketThread({ ticket }: { ticket: TicketResponse }): ReactNode {
  const messages = useTicketMessages(ticket.id);
  return (
    <MessageThread
      query={messages}
      renderMessage={(message) => <TicketMessage message={message} />}
      start={<TicketSummary ticket={ticket} />}
      end={messages.data && <StatusNote status={ticket.status} />}
    />
  );
}

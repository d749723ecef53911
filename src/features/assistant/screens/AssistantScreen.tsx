import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageComposer } from '@/features/support/components/MessageComposer';
import { MessageThread } from '@/features/support/components/MessageThread';
import { useIsOnline } from '@/lib/connectivity';
import { BackHeader, EmptyState, ListScreen, useAnnouncement } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { ChatBubble, PendingExchange } from '../components/ChatBubble';
import { FailureNotice } from '../components/FailureNotice';
import { Suggestions } from '../components/Suggestions';
import { useAskAssistant, useChatMessages } from '../hooks/useChat';

const MAX_QUESTION_LENGTH = 500;
const LOW_REMAINING_COUNT = 5;

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const messages = useChatMessages();
  const asking = useAskAssistant();
  const discardGuard = useDiscardGuard(text.trim() !== '');
  useAnnouncement(asking.data?.reply);

  const askQuestion = (question: string): void => {
    setText('');
    asking.mutate(question, { onError: () => setText((current) => current || question) });
  };
  const askedQuestions = (messages.data ?? [])
    .filter(({ role }) => role === 'user')
    .map(({ body }) => body);
  const suggestions = isOnline && !text && !asking.isPending && (
    <Suggestions askedQuestions={askedQuestions} onSelect={askQuestion} />
  );
  const remainingCount = asking.data?.remainingQuestionCount ?? Infinity;

  return (
    <ListScreen
      header={<BackHeader title={t('assistant.title')} />}
      footer={
        <>
          {asking.isError && <FailureNotice error={asking.error} question={asking.variables} />}
          <MessageComposer
            label={t('assistant.placeholder')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUESTION_LENGTH}
            hint={
              remainingCount <= LOW_REMAINING_COUNT
                ? t('assistant.remaining', { count: remainingCount })
                : undefined
            }
            isSending={asking.isPending}
            onSend={() => askQuestion(text.trim())}
          />
        </>
      }
    >
      <MessageThread
        query={messages}
        renderMessage={(message, olderMessage) => (
          <ChatBubble message={message} question={olderMessage?.body} />
        )}
        end={asking.isPending && <PendingExchange question={asking.variables} />}
        empty={
          <EmptyState
            icon="sparkles"
            title={t('assistant.empty.title')}
            message={t('assistant.empty.message')}
          >
            {suggestions}
          </EmptyState>
        }
      />
      {askedQuestions.length > 0 && suggestions}
      {discardGuard.sheet}
    </ListScreen>
  );
}

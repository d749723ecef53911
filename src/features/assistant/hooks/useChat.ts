import type { UseMutationResult } from '@tanstack/react-query';

import {
  askAssistant,
  listChatMessages,
  type AssistantResponse,
  type ChatMessageResponse,
} from '@/api/generated';
import { cacheNewMessages } from '@/features/support/messageCache';
import { useApiMutation, usePagedQuery, type PagedQuery } from '@/lib/queries';
import type { TopicKey } from '@/lib/queryCache';
import { useClientId } from '@/shared/hooks/useClientId';

const CHAT_KEY: TopicKey = ['assistant', 'messages'];

export function useChatMessages(): PagedQuery<ChatMessageResponse> {
  return usePagedQuery(CHAT_KEY, (cursor) => listChatMessages({ query: { cursor } }));
}

export function useAskAssistant(): UseMutationResult<AssistantResponse, Error, string> {
  const clientId = useClientId();
  return useApiMutation(
    (text: string) => askAssistant({ body: { id: clientId.getId(text), text } }),
    {
      invalidates: ['assistant'],
      onSuccess: ({ messages }) => {
        clientId.reset();
        cacheNewMessages(CHAT_KEY, messages);
      },
    },
  );
}

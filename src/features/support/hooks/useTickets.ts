import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  closeTicket,
  createTicket,
  createTicketMessage,
  getTicket,
  listInboxTickets,
  listTicketMessages,
  listTickets,
  markTicketRead,
  type TicketCreate,
  type TicketMessageCreate,
  type TicketMessageResponse,
  type TicketResponse,
  type TicketStatus,
} from '@/api/generated';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';
import { queryClient, type TopicKey } from '@/lib/queryCache';

import { cacheNewMessages } from '../messageCache';

function getTicketKey(ticketId: string): TopicKey {
  return ['tickets', 'detail', ticketId];
}

function getMessagesKey(ticketId: string): TopicKey {
  return ['tickets', 'messages', ticketId];
}

function cacheTicket(ticket: TicketResponse): void {
  queryClient.setQueryData(getTicketKey(ticket.id), ticket);
}

export function useTickets(): PagedQuery<TicketResponse> {
  return usePagedQuery(['tickets', 'list'], (cursor) => listTickets({ query: { cursor } }));
}

export function useInboxTickets(status: TicketStatus): PagedQuery<TicketResponse> {
  return usePagedQuery(['tickets', 'inbox', status], (cursor) =>
    listInboxTickets({ query: { status, cursor } }),
  );
}

export function useTicket(ticketId: string): UseQueryResult<TicketResponse> {
  return useApiQuery(getTicketKey(ticketId), () => getTicket({ path: { ticket_id: ticketId } }));
}

export function useTicketMessages(ticketId: string): PagedQuery<TicketMessageResponse> {
  return usePagedQuery(getMessagesKey(ticketId), (cursor) =>
    listTicketMessages({ path: { ticket_id: ticketId }, query: { cursor } }),
  );
}

export function useCreateTicket(): UseMutationResult<TicketResponse, Error, TicketCreate> {
  return useApiMutation((body: TicketCreate) => createTicket({ body }), {
    invalidates: ['tickets'],
    onSuccess: cacheTicket,
  });
}

export function useCreateReply(
  ticketId: string,
): UseMutationResult<TicketMessageResponse, Error, TicketMessageCreate> {
  return useApiMutation(
    (body: TicketMessageCreate) => createTicketMessage({ path: { ticket_id: ticketId }, body }),
    {
      invalidates: ['tickets'],
      onSuccess: (message) => cacheNewMessages(getMessagesKey(ticketId), [message]),
    },
  );
}

export function useCloseTicket(ticketId: string): UseMutationResult<TicketResponse, Error, void> {
  return useApiMutation(() => closeTicket({ path: { ticket_id: ticketId } }), {
    invalidates: ['tickets'],
    onSuccess: cacheTicket,
  });
}

export function useMarkTicketRead(ticketId: string): UseMutationResult<void, Error, void> {
  return useApiMutation(() => markTicketRead({ path: { ticket_id: ticketId } }), {
    invalidates: ['tickets'],
  });
}

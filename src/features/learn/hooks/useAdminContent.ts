import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  createContent,
  deleteContent,
  getAdminContent,
  listAdminContent,
  updateContent,
  type AdminContentResponse,
  type ContentFields,
  type ListAdminContentData,
} from '@/api/generated';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';
import { useClientId } from '@/shared/hooks/useClientId';

type AdminContentFilter = Pick<NonNullable<ListAdminContentData['query']>, 'status' | 'search'>;

export function useAdminContentList(filter: AdminContentFilter): PagedQuery<AdminContentResponse> {
  return usePagedQuery(['content', 'admin-list', filter], (cursor) =>
    listAdminContent({ query: { ...filter, cursor } }),
  );
}

export function useAdminContent(contentId: string): UseQueryResult<AdminContentResponse> {
  return useApiQuery(['content', 'admin-detail', contentId], () =>
    getAdminContent({ path: { content_id: contentId } }),
  );
}

export function useDeleteContent(
  contentId: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  return useApiMutation(() => deleteContent({ path: { content_id: contentId } }), {
    invalidates: ['content'],
    onSuccess,
  });
}

/** Creates a post when `contentId` is undefined. */
export function useSaveContent(
  contentId: string | undefined,
): UseMutationResult<AdminContentResponse, Error, ContentFields> {
  const clientId = useClientId();
  return useApiMutation(
    (fields: ContentFields) =>
      contentId
        ? updateContent({ path: { content_id: contentId }, body: fields })
        : createContent({ body: { ...fields, id: clientId.getId(fields) } }),
    { invalidates: ['content'] },
  );
}

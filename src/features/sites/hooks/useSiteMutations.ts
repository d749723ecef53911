import type { UseMutationResult } from '@tanstack/react-query';

import { createSite, deleteSite, updateSite, type SiteResponse } from '@/api/generated';
import { useApiMutation } from '@/lib/queries';
import { useClientId } from '@/shared/hooks/useClientId';

import type { SiteValues } from '../siteSchema';

export const SITE_TOPICS = ['sites', 'home', 'reminders', 'bookings', 'services'] as const;

/** Creates a site when `siteId` is undefined. */
export function useSaveSite(
  siteId: string | undefined,
): UseMutationResult<SiteResponse, Error, SiteValues> {
  const clientId = useClientId();
  return useApiMutation(
    (values: SiteValues) =>
      siteId
        ? updateSite({ path: { site_id: siteId }, body: values })
        : createSite({ body: { ...values, id: clientId.getId(values) } }),
    { invalidates: SITE_TOPICS },
  );
}

export function useDeleteSite(
  siteId: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  return useApiMutation<unknown>(() => deleteSite({ path: { site_id: siteId } }), {
    invalidates: SITE_TOPICS,
    onSuccess,
  });
}

import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createSite, deleteSite, updateSite, type SiteResponse } from '@/api/generated';
import { useApiMutation } from '@/lib/queries';

import type { SiteValues } from '../siteSchema';

export const SITE_TOPICS = ['sites', 'home', 'reminders', 'bookings', 'services'] as const;

/** Creates a site when `siteId` is undefined. */
export function useSaveSite(
  siteId: string | undefined,
): UseMutationResult<SiteResponse, Error, SiteValues> {
  const [newSiteId] = useState(randomUUID);
  return useApiMutation(
    (values: SiteValues) =>
      siteId
        ? updateSite({ path: { site_id: siteId }, body: values })
        : createSite({ body: { ...values, id: newSiteId } }),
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

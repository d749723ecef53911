import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  getBusiness,
  saveBusiness,
  saveSlotHours,
  type BusinessDetails,
  type BusinessLookup,
  type SlotHoursSettings,
} from '@/api/generated';
import { useApiMutation, useApiQuery } from '@/lib/queries';

export function useBusiness(): UseQueryResult<BusinessLookup> {
  return useApiQuery(['business', 'details'], () => getBusiness());
}

export function useSaveBusiness(): UseMutationResult<BusinessDetails, Error, BusinessDetails> {
  return useApiMutation((body: BusinessDetails) => saveBusiness({ body }), {
    invalidates: ['business', 'bookings', 'providers'],
  });
}

export function useSaveSlotHours(): UseMutationResult<SlotHoursSettings, Error, SlotHoursSettings> {
  return useApiMutation((body: SlotHoursSettings) => saveSlotHours({ body }), {
    invalidates: ['business'],
  });
}

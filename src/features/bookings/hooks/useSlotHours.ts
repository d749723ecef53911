import type { Slot } from '@/api/generated';
import { formatTimeRange } from '@/lib/dates';
import { usePublicSettings } from '@/shared/hooks/usePublicSettings';

/** Each slot's hours as text, such as "7–11 am". Empty until the settings have loaded. */
export function useSlotHours(): Partial<Record<Slot, string>> {
  const hours = usePublicSettings().data?.slotHours;
  if (!hours) return {};
  return {
    morning: formatTimeRange(hours.morningStart, hours.morningEnd),
    afternoon: formatTimeRange(hours.afternoonStart, hours.afternoonEnd),
  };
}

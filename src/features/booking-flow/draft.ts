import type { SiteOverview } from '@/api/generated';
import type { ScheduleDraft } from '@/features/bookings/components/SchedulePicker';

export const STEPS = { site: 1, service: 2, schedule: 3, review: 4 } as const;

export interface BookingDraft extends ScheduleDraft {
  sites: SiteOverview[];
  serviceId: string | undefined;
}

export interface StepProps {
  draft: BookingDraft;
  /** The refusal of the last confirmation, until the draft changes. */
  error: Error | null;
  onChange: (changes: Partial<BookingDraft>) => void;
  /** Applies `changes`, which fix a preselected choice, and opens the next step. */
  onContinue: (changes?: Partial<BookingDraft>) => void;
}

export function sumCapacities(sites: SiteOverview[]): number {
  return sites.reduce((sum, site) => sum + site.capacityKw, 0);
}

import type { BatchCreate, BatchQuote, ServiceKind, SiteOverview } from '@/api/generated';
import type { ScheduleDraft } from '@/features/bookings/components/SchedulePicker';
import { isDueSoon } from '@/features/sites/dueDates';
import { formatDate } from '@/lib/dates';

export const STEPS = { site: 1, service: 2, schedule: 3, review: 4 } as const;

// Equals the server's limit for one batch.
export const MAX_SITE_COUNT = 500;

export interface BookingDraft extends ScheduleDraft {
  sites: SiteOverview[];
  serviceId: string | undefined;
  /** By site id, the dates that replace `date`. */
  siteDates: Record<string, string>;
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

/** The service kind that is due soon at every one of `sites`, if there is one. */
export function findCommonDueKind(sites: SiteOverview[]): ServiceKind | undefined {
  const [firstKind, ...otherKinds] = sites.map(({ nextDueDate, nextDueKind }) =>
    nextDueDate && nextDueKind && isDueSoon(nextDueDate) ? nextDueKind : undefined,
  );
  return otherKinds.every((kind) => kind === firstKind) ? firstKind : undefined;
}

/** A single site always uses the draft's main date, because step 3 then shows no other. */
export function getVisitDate(draft: BookingDraft, siteId: string): string | undefined {
  return (draft.sites.length > 1 && draft.siteDates[siteId]) || draft.date;
}

/** The distinct dates in ascending order, or none while a site lacks a date. */
export function listVisitDates(draft: BookingDraft): string[] {
  const dates = draft.sites.map(({ id }) => getVisitDate(draft, id));
  return dates.every((date) => date !== undefined) ? [...new Set(dates)].sort() : [];
}

/** Adds `newSites` to `sites`, without duplicates and up to the limit. */
export function mergeSites(sites: SiteOverview[], newSites: SiteOverview[]): SiteOverview[] {
  const sitesById = new Map([...sites, ...newSites].map((site) => [site.id, site]));
  return [...sitesById.values()].slice(0, MAX_SITE_COUNT);
}

/** "Thu 14 Jan", or "14 Jan – 20 Jan" when the dates differ. */
export function formatVisitDates(draft: BookingDraft): string {
  const dates = listVisitDates(draft);
  if (dates.length <= 1) return dates.map((date) => formatDate(date, 'shortWithWeekday')).join();
  return [...dates.slice(0, 1), ...dates.slice(-1)]
    .map((date) => formatDate(date, 'short'))
    .join(' – ');
}

/** Expects a complete draft. The server refuses an item without a date or a total. */
export function buildBookingRequest(draft: BookingDraft, quote: BatchQuote): BatchCreate {
  return {
    serviceId: quote.serviceId,
    scopeAccepted: true,
    items: draft.sites.map(({ id }) => ({
      siteId: id,
      date: getVisitDate(draft, id) ?? '',
      slot: draft.slot,
      expectedTotal: quote.siteTotals[id] ?? 0,
    })),
  };
}

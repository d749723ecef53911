import type { UseQueryResult } from '@tanstack/react-query';

import { getJobCounts, listJobs, type JobCounts, type JobListItem } from '@/api/generated';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';

export type JobPeriod = 'upcoming' | 'completed';

export function useJobs(period: JobPeriod): PagedQuery<JobListItem> {
  return usePagedQuery(['bookings', 'jobs', period], (cursor) =>
    listJobs({ query: { period, cursor } }),
  );
}

export function useJobCounts(): UseQueryResult<JobCounts> {
  return useApiQuery(['bookings', 'job-counts'], () => getJobCounts());
}

import type { ProviderProfileResponse } from '@/api/generated';
import { getReviewState, type ReviewState } from '@/features/providers/reviewState';

export function getApplicationStage(
  profile: ProviderProfileResponse | null,
): ReviewState | 'notApplied' {
  return profile ? getReviewState(profile) : 'notApplied';
}

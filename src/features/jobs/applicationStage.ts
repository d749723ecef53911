import type { ProviderProfileResponse, ProviderStatus } from '@/api/generated';

export type ApplicationStage = ProviderStatus | 'notApplied' | 'changesPending';

export function getApplicationStage(profile: ProviderProfileResponse | null): ApplicationStage {
  if (!profile) return 'notApplied';
  return profile.pendingBusinessName || profile.pendingIdDocumentId
    ? 'changesPending'
    : profile.status;
}

import type { ProviderListItem, ProviderStatus } from '@/api/generated';

/** `changed` is a verified provider whose new name or ID document awaits review. */
export type ReviewState = ProviderStatus | 'changed';

export function getReviewState(
  provider: Pick<ProviderListItem, 'status' | 'pendingBusinessName' | 'pendingIdDocumentId'>,
): ReviewState {
  const hasChanges = provider.pendingBusinessName || provider.pendingIdDocumentId;
  return hasChanges ? 'changed' : provider.status;
}

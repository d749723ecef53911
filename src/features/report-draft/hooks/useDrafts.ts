import { useSession } from '@/lib/SessionContext';

import type { ReportDraft } from '../draft';
import { useDraftStore } from '../draftStore';

/** The signed-in user's drafts by booking id. Undefined until they have loaded. */
export function useDrafts(): Record<string, ReportDraft> | undefined {
  const { user } = useSession();
  return useDraftStore((state) => (state.userId === user.id ? state.drafts : undefined));
}

export function useUnsentDrafts(): ReportDraft[] {
  return Object.values(useDrafts() ?? {});
}

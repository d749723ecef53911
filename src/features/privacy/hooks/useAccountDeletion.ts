import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getDeletionEffects, requestDeletion, type DeletionEffects } from '@/api/generated';
import { signOut } from '@/features/auth/account';
import { deleteUserDrafts } from '@/features/report-draft/draftStore';
import { formatDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { useSession } from '@/lib/SessionContext';
import { showToast } from '@/lib/toast';

export function useDeletionEffects(): UseQueryResult<DeletionEffects> {
  return useApiQuery(['deletions', 'effects'], () => getDeletionEffects(), {
    gcTime: 0,
    staleTime: 0,
  });
}

async function deleteAccount(userId: string): Promise<void> {
  const { data } = await requestDeletion();
  showToast(i18n.t('privacy.deletion.done', { date: formatDate(data.purgeDate, 'long') }));
  await Promise.all([signOut(), deleteUserDrafts(userId)]);
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { user } = useSession();
  return useMutation({ mutationFn: () => deleteAccount(user.id) });
}

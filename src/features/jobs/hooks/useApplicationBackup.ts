/**
 * Android can kill the app while the camera is open. These hooks then resume the application.
 * They ignore failures, because the form works without its backup.
 */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LocalFile } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';
import { ignoreFailure } from '@/lib/errors';
import { deleteFormBackup, findFormBackup, saveFormBackup } from '@/lib/formBackup';
import { useSession } from '@/lib/SessionContext';

import type { ApplicationFormApi, ApplicationInput } from '../applicationSchema';

/** Opens the form at launch if it has a backup. */
export function useResumeApplication(): void {
  const navigation = useNavigation();
  const { user } = useSession();
  useEffect(() => {
    findFormBackup(user.id).then((input) => {
      if (input) navigation.navigate('ProviderApplication');
    }, ignoreFailure);
  }, [navigation, user.id]);
}

/** Restores a backup into the form, and passes the interrupted photo to `onRecoverPhoto`. */
export function useApplicationBackup(
  { getValues, reset }: ApplicationFormApi,
  onRecoverPhoto: (file: LocalFile) => void,
): { saveBackup: () => void; deleteBackup: () => void } {
  const { user } = useSession();

  useEffect(() => {
    async function restoreBackup(): Promise<void> {
      const input = await findFormBackup<ApplicationInput>(user.id);
      if (!input) return;
      reset(input, { keepDefaultValues: true });
      await deleteFormBackup(user.id);
      const file = await getAdapters().photoPicker.recoverPendingPhoto();
      if (file) onRecoverPhoto(file);
    }
    restoreBackup().catch(ignoreFailure);
  }, [user.id, reset, onRecoverPhoto]);

  return {
    saveBackup: () => void saveFormBackup(user.id, getValues()).catch(ignoreFailure),
    deleteBackup: () => void deleteFormBackup(user.id).catch(ignoreFailure),
  };
}

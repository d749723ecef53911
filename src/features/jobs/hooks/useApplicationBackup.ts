/** Android can kill the app while the camera is open. These hooks then resume the application. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { LocalFile } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';
import { useSession } from '@/lib/SessionContext';

import { deleteBackup, findBackup, saveBackup } from '../applicationBackup';
import type { ApplicationInput, ApplicationValues } from '../applicationSchema';

// The form works without its backup.
function ignoreFailure(): void {}

/** Opens the form at launch if it has a backup. */
export function useResumeApplication(): void {
  const navigation = useNavigation();
  const { user } = useSession();
  useEffect(() => {
    findBackup(user.id).then((input) => {
      if (input) navigation.navigate('ProviderApplication');
    }, ignoreFailure);
  }, [navigation, user.id]);
}

/**
 * Restores a backup into `form`, and passes the interrupted photo to `onRecoverPhoto`.
 * Returns the handler for the opening and closing of the photo picker.
 */
export function useApplicationBackup(
  { getValues, reset }: UseFormReturn<ApplicationInput, unknown, ApplicationValues>,
  onRecoverPhoto: (file: LocalFile) => void,
): (isPickerOpen: boolean) => void {
  const { user } = useSession();

  useEffect(() => {
    async function restoreBackup(): Promise<void> {
      const input = await findBackup(user.id);
      if (!input) return;
      reset(input, { keepDefaultValues: true });
      await deleteBackup(user.id);
      const file = await getAdapters().photoPicker.recoverPendingPhoto();
      if (file) onRecoverPhoto(file);
    }
    restoreBackup().catch(ignoreFailure);
  }, [user.id, reset, onRecoverPhoto]);

  return (isPickerOpen) => {
    (isPickerOpen ? saveBackup(user.id, getValues()) : deleteBackup(user.id)).catch(ignoreFailure);
  };
}

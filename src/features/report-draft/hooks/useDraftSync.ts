import { useEffect } from 'react';

import { getAdapters } from '@/lib/adapters';
import { useIsOnline } from '@/lib/connectivity';
import { i18n } from '@/lib/i18n';
import { useSession } from '@/lib/SessionContext';
import { showToast } from '@/lib/toast';

import { addPhoto, loadDrafts, setPhotoTarget, useDraftStore } from '../draftStore';
import { retryFailedUploads, uploadQueuedPhotos } from '../photoQueue';

const RETRY_INTERVAL_MS = 30_000;

async function recoverInterruptedPhoto(): Promise<void> {
  const { photoTarget } = useDraftStore.getState();
  if (!photoTarget) return;
  await setPhotoTarget(null);
  const file = await getAdapters().photoPicker.recoverPendingPhoto();
  if (!file) return;
  await addPhoto(photoTarget, file);
  showToast(i18n.t('jobs.photos.recovered'));
}

/** Loads the provider's drafts, and keeps their photos uploading while the app is online. */
export function useDraftSync(): void {
  const { user, role } = useSession();
  const isProvider = role === 'provider';
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isProvider) return;
    loadDrafts(user.id)
      .then(recoverInterruptedPhoto)
      .catch(() => showToast(i18n.t('common.errors.unexpected')));
  }, [isProvider, user.id]);

  useEffect(() => {
    if (!isProvider || !isOnline) return;
    void retryFailedUploads();
    const retryTimer = setInterval(retryFailedUploads, RETRY_INTERVAL_MS);
    const unsubscribe = useDraftStore.subscribe(uploadQueuedPhotos);
    return () => {
      clearInterval(retryTimer);
      unsubscribe();
    };
  }, [isProvider, isOnline]);
}

/** Uploads the photos of every draft, one at a time, whichever screen is open. */
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { getAdapters } from '@/lib/adapters';
import { ApiError, getErrorMessage } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import { getSession } from '@/lib/session';
import { uploadFile } from '@/lib/uploads';

import type { DraftJob, DraftPhoto } from './draft';
import { setUploadId, useDraftStore } from './draftStore';

// The server refuses the file itself with these, so sending it again cannot help.
const FILE_REFUSAL_STATUSES = [413, 422];

export interface UploadFailure {
  message: string;
  isPermanent: boolean;
}

interface QueueState {
  uploadingPhotoId: string | null;
  /** Keyed by photo id. The queue skips these photos until `retryFailedUploads`. */
  failures: Record<string, UploadFailure>;
}

interface QueuedPhoto {
  userId: string;
  job: DraftJob;
  photo: DraftPhoto;
}

export const usePhotoQueue = create<QueueState>(() => ({ uploadingPhotoId: null, failures: {} }));

let lastRun = Promise.resolve();

function findNextPhoto(): QueuedPhoto | undefined {
  const { userId, drafts } = useDraftStore.getState();
  const { failures } = usePhotoQueue.getState();
  // A photo must never be sent with another account's token.
  if (!userId || userId !== getSession()?.user.id || !onlineManager.isOnline()) return undefined;
  return Object.values(drafts)
    .flatMap(({ job, photos }) => photos.map((photo) => ({ userId, job, photo })))
    .find(({ photo }) => !photo.uploadId && !failures[photo.id]);
}

function recordFailure(photo: DraftPhoto, failure: UploadFailure): void {
  usePhotoQueue.setState(({ failures }) => ({ failures: { ...failures, [photo.id]: failure } }));
}

async function uploadPhoto({ userId, job, photo }: QueuedPhoto): Promise<void> {
  usePhotoQueue.setState({ uploadingPhotoId: photo.id });
  try {
    const file = await getAdapters().photoStore.findPhoto(userId, photo.id);
    if (file) await setUploadId(job, photo.id, await uploadFile(file, 'report_photo'));
    else recordFailure(photo, { message: i18n.t('jobs.photos.fileMissing'), isPermanent: true });
  } catch (error) {
    // The photo stays queued while the app is offline.
    if (!onlineManager.isOnline()) return;
    const status = error instanceof ApiError ? error.status : undefined;
    const isPermanent = status !== undefined && FILE_REFUSAL_STATUSES.includes(status);
    recordFailure(photo, { message: getErrorMessage(error), isPermanent });
  } finally {
    usePhotoQueue.setState({ uploadingPhotoId: null });
  }
}

async function drainQueue(): Promise<void> {
  for (let next = findNextPhoto(); next; next = findNextPhoto()) await uploadPhoto(next);
}

/** Resolves when no queued photo can be sent. Runs are chained, so uploads never overlap. */
export function uploadQueuedPhotos(): Promise<void> {
  lastRun = lastRun.then(drainQueue);
  return lastRun;
}

export function retryFailedUploads(): Promise<void> {
  const failures = Object.entries(usePhotoQueue.getState().failures);
  usePhotoQueue.setState({
    failures: Object.fromEntries(failures.filter(([, { isPermanent }]) => isPermanent)),
  });
  return uploadQueuedPhotos();
}

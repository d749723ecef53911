import { useEffect, useState } from 'react';

import { getAdapters } from '@/lib/adapters';
import { useSession } from '@/lib/SessionContext';

import type { DraftPhoto } from '../draft';
import { usePhotoQueue, type UploadFailure } from '../photoQueue';

export type UploadState = 'queued' | 'uploading' | 'uploaded' | 'failed';

interface DraftPhotoView {
  uri: string | undefined;
  state: UploadState;
  failure: UploadFailure | undefined;
}

export function useDraftPhoto(photo: DraftPhoto): DraftPhotoView {
  const { user } = useSession();
  const [uri, setUri] = useState<string>();
  const isUploading = usePhotoQueue(({ uploadingPhotoId }) => uploadingPhotoId === photo.id);
  const failure = usePhotoQueue(({ failures }) => failures[photo.id]);

  useEffect(() => {
    void getAdapters()
      .photoStore.findPhoto(user.id, photo.id)
      .then((file) => setUri(file?.uri));
  }, [user.id, photo.id]);

  let state: UploadState = 'queued';
  if (photo.uploadId) state = 'uploaded';
  else if (isUploading) state = 'uploading';
  else if (failure) state = 'failed';
  return { uri, state, failure };
}

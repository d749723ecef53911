import { useRef, useState } from 'react';

import type { LocalFile } from '@/adapters/types';
import { uploadFile } from '@/lib/uploads';

export const MAX_PHOTO_COUNT = 4;

export interface PhotoAttachments {
  files: LocalFile[];
  isFull: boolean;
  addFile: (file: LocalFile) => void;
  removeFile: (file: LocalFile) => void;
  clearFiles: () => void;
  /** Returns the upload ids. A retry skips the files that are already uploaded. */
  uploadFiles: () => Promise<string[]>;
}

/** The photos of a message that has not been sent yet. */
export function usePhotoAttachments(): PhotoAttachments {
  const [files, setFiles] = useState<LocalFile[]>([]);
  const uploadIdsByFile = useRef(new WeakMap<LocalFile, string>());

  const uploadFiles = async (): Promise<string[]> => {
    const uploadIds = [];
    for (const file of files) {
      const uploadId =
        uploadIdsByFile.current.get(file) ?? (await uploadFile(file, 'ticket_photo'));
      uploadIdsByFile.current.set(file, uploadId);
      uploadIds.push(uploadId);
    }
    return uploadIds;
  };

  return {
    files,
    isFull: files.length >= MAX_PHOTO_COUNT,
    addFile: (file) => setFiles((current) => [...current, file]),
    removeFile: (file) => setFiles((current) => current.filter((other) => other !== file)),
    clearFiles: () => setFiles([]),
    uploadFiles,
  };
}

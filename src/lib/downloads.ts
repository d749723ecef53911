import type { UseMutationResult } from '@tanstack/react-query';

import { getAdapters } from './adapters';
import { useApiMutation } from './queries';

const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer' } as const;

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A generated call. It must pass `options` on. */
  download: (options: typeof DOWNLOAD_OPTIONS) => Promise<{ data: unknown }>;
}

/** Downloads a file from the API and opens the share sheet with it. */
export function useShareFile(): UseMutationResult<unknown, Error, SharedFile> {
  return useApiMutation(({ download }: SharedFile) => download(DOWNLOAD_OPTIONS), {
    invalidates: [],
    onSuccess: (content, { name, mimeType }) =>
      getAdapters().files.shareFile(content as ArrayBuffer, name, mimeType),
  });
}

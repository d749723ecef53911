import type { LocalFile } from '@/adapters/types';
import { createUpload, type UploadPurpose } from '@/api/generated';

import { getAdapters } from './adapters';
import { markServerUnreachable } from './connectivity';
import { REQUEST_TIMEOUT_MS } from './http';

/** The generated serializer would turn React Native's `{uri, name, type}` part into JSON text. */
function serializeForm(body: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, string | Blob>)) {
    form.append(name, value);
  }
  return form;
}

interface MultipartOptions {
  bodySerializer: typeof serializeForm;
  headers: Record<string, string>;
  timeout: number;
  signal: AbortSignal;
  onUploadProgress: () => void;
}

/** Sends `file` through a generated multipart call, which times out only when progress stalls. */
export async function sendFile<Result>(
  file: LocalFile,
  request: (part: Blob, options: MultipartOptions) => Promise<Result>,
): Promise<Result> {
  const part = await getAdapters().files.createFormPart(file);
  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  const restartStallTimer = (): void => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      controller.abort();
      markServerUnreachable();
    }, REQUEST_TIMEOUT_MS);
  };
  restartStallTimer();
  try {
    return await request(part, {
      bodySerializer: serializeForm,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: () => {
        if (stallTimer) restartStallTimer();
      },
    });
  } finally {
    clearTimeout(stallTimer);
    // axios throttles progress events, so one can follow the response.
    stallTimer = undefined;
  }
}

/** Returns the upload's id. */
export async function uploadFile(file: LocalFile, purpose: UploadPurpose): Promise<string> {
  const response = await sendFile(file, (part, options) =>
    createUpload({ ...options, body: { purpose, file: part } }),
  );
  return response.data.id;
}

import type { AxiosError, AxiosResponse } from 'axios';

import type { ErrorResponse } from '@/api/generated';

import { i18n } from './i18n';

/** The one error type of every API call. Branch on `code`; show `message`. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  /** Undefined when the server did not answer. */
  readonly status: number | undefined;

  constructor({ code, message, fields }: ErrorResponse, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields ?? {};
    this.status = status;
  }

  get isUnreachable(): boolean {
    return this.code === 'unreachable';
  }
}

// A proxy sends these when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** A refused download also has a JSON body, which axios leaves as bytes. */
function readErrorBody({ config, headers, data }: AxiosResponse): ErrorResponse | undefined {
  const isBinary = config.responseType === 'arraybuffer';
  const isJson = headers['content-type'] === 'application/json';
  return isBinary && isJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function toApiError({ response }: AxiosError): ApiError {
  const body = response && readErrorBody(response);
  if (response && body?.code) return new ApiError(body, response.status);
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError({ code: 'unreachable', message: i18n.t('common.errors.unreachable') });
  }
  const code = response.status === 413 ? 'tooLarge' : 'unexpected';
  return new ApiError({ code, message: i18n.t(`common.errors.${code}`) }, response.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
}

/** The rejection handler of background work that the user does not wait for. */
export function ignoreFailure(): void {}

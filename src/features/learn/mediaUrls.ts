import { getAdapters } from '@/lib/adapters';

/** The server gives its own files as paths, and a linked video as an https URL. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? getAdapters().apiUrl + url : url;
}

export function resolveThumbnailUrl(thumbUrl: string): string {
  return `${resolveMediaUrl(thumbUrl)}?size=thumbnail`;
}

import type { Adapters } from '@/adapters/types';

let installedAdapters: Adapters | undefined;

export function installAdapters(adapters: Adapters): void {
  installedAdapters = adapters;
}

/** Returns the adapters that the entry point passed to `createApp`. */
export function getAdapters(): Adapters {
  if (!installedAdapters) throw new Error('getAdapters was called before installAdapters');
  return installedAdapters;
}

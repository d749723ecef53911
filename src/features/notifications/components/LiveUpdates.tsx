import type { ReactNode } from 'react';

import { OfflinePrefetch } from './OfflinePrefetch';
import { useLiveSocket } from '../hooks/useLiveSocket';
import { usePushes } from '../hooks/usePushes';

/** Draws nothing. Mount it once the navigator is ready, so that a tap can open its subject. */
export function LiveUpdates(): ReactNode {
  const hasSocketSettled = useLiveSocket();
  usePushes();
  // A new connection refetches every query in use, which would repeat an earlier prefetch.
  return hasSocketSettled ? <OfflinePrefetch /> : null;
}

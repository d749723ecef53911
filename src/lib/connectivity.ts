/** The app is online when the phone has a network and the server answers. */
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { checkLiveness } from '@/api/generated';

const MIN_PROBE_DELAY_MS = 1_000;
const MAX_PROBE_DELAY_MS = 15_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;
let probeDelayMs = MIN_PROBE_DELAY_MS;

function cancelProbe(): void {
  clearTimeout(probeTimer);
  probeTimer = undefined;
}

/** The HTTP client reports the probe's outcome, like that of any other request. */
export function probeServer(): void {
  cancelProbe();
  checkLiveness().catch(() => undefined);
}

export function markServerReachable(): void {
  cancelProbe();
  probeDelayMs = MIN_PROBE_DELAY_MS;
  onlineManager.setOnline(true);
}

export function markServerUnreachable(): void {
  onlineManager.setOnline(false);
  if (probeTimer) return;
  probeTimer = setTimeout(probeServer, probeDelayMs);
  probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
}

/** Returns a function that stops monitoring. */
export function monitorConnectivity(): () => void {
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) markServerUnreachable();
    else if (!onlineManager.isOnline()) probeServer();
  });
  return () => {
    unsubscribe();
    cancelProbe();
  };
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

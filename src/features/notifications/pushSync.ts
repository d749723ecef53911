/** With no push vendor, the app itself turns inbox entries into system notifications. */
import {
  listNotifications,
  listScheduledPushes,
  type NotificationResponse,
  type ScheduledPush,
} from '@/api/generated';
import { getAdapters } from '@/lib/adapters';
import { restoreLanguage } from '@/lib/i18n';
import { clearPushes, readPushRecord, writePushRecord, type PushRecord } from '@/lib/pushRecord';
import { getSession, restoreSession } from '@/lib/session';

const MAX_DISPLAYED_PER_SYNC = 5;
// A fired reminder stays in the record until its inbox entry has certainly arrived.
const FIRED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

async function displayNewEntries(
  entries: NotificationResponse[],
  { seenIds, scheduledTimes }: PushRecord,
): Promise<void> {
  // The first sync of an account would otherwise replay its history.
  if (seenIds === null) return;
  const newEntries = entries.filter(
    ({ pushId, isRead }) => !isRead && !seenIds.includes(pushId) && !(pushId in scheduledTimes),
  );
  for (const entry of newEntries.slice(0, MAX_DISPLAYED_PER_SYNC).reverse()) {
    const { pushId, title, body, type, subjectId } = entry;
    const subject = { type, subjectId, notificationId: entry.id };
    await getAdapters().notifications.display({ id: pushId, title, body, subject });
  }
}

/** Returns the new value of `scheduledTimes`. */
async function replaceSchedule(
  pushes: ScheduledPush[],
  previousTimes: PushRecord['scheduledTimes'],
): Promise<PushRecord['scheduledTimes']> {
  const { push, notifications } = getAdapters();
  const scheduledTimes: PushRecord['scheduledTimes'] = {};
  for (const { pushId, title, body, siteId, fireAt } of pushes) {
    const fireAtMs = Date.parse(fireAt);
    if (fireAtMs <= Date.now()) continue;
    const subject = { type: 'reminder', subjectId: siteId } as const;
    await push.schedule({ id: pushId, title, body, subject, fireAtMs });
    scheduledTimes[pushId] = fireAtMs;
  }
  for (const [pushId, fireAtMs] of Object.entries(previousTimes)) {
    if (pushId in scheduledTimes) continue;
    // A reminder whose time has passed is not cancelled, because Android can fire it late.
    if (fireAtMs > Date.now()) await notifications.cancelScheduled(pushId);
    else if (Date.now() - fireAtMs < FIRED_RETENTION_MS) scheduledTimes[pushId] = fireAtMs;
  }
  return scheduledTimes;
}

async function runSync(): Promise<void> {
  const session = getSession();
  if (!session || (await getAdapters().notifications.getPermission()) !== 'granted') return;
  const isSignedIn = (): boolean => getSession()?.user.id === session.user.id;
  const entries = (await listNotifications()).data.items;
  const pushes = session.role === 'customer' ? (await listScheduledPushes()).data.items : [];
  if (!isSignedIn()) return;
  const record = await readPushRecord();
  await displayNewEntries(entries, record);
  const scheduledTimes = await replaceSchedule(pushes, record.scheduledTimes);
  await writePushRecord({ seenIds: entries.map(({ pushId }) => pushId), scheduledTimes });
  if (!isSignedIn()) await clearPushes();
}

let activeSync: Promise<void> | undefined;
let isSyncRequested = false;

async function runRequestedSyncs(): Promise<void> {
  try {
    while (isSyncRequested) {
      isSyncRequested = false;
      await runSync();
    }
  } finally {
    activeSync = undefined;
  }
}

/** Syncs never overlap. Any number of calls during one sync cause a single further sync. */
export function syncPushes(): Promise<void> {
  isSyncRequested = true;
  activeSync ??= runRequestedSyncs();
  return activeSync;
}

/** The system can start the background task in a process that has rendered nothing. */
export async function syncPushesInBackground(): Promise<void> {
  if (!getSession()) await Promise.all([restoreLanguage(), restoreSession()]);
  await syncPushes();
}

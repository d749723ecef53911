/** One user's drafts. Every change is saved under a key that sign-out does not clear. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { LocalFile } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';

import {
  createEmptyDraft,
  isDraftEmpty,
  type DraftJob,
  type DraftPhoto,
  type PhotoStage,
  type ReportDraft,
} from './draft';

interface PhotoTarget {
  job: DraftJob;
  stage: PhotoStage;
}

interface SavedState {
  /** Keyed by booking id. */
  drafts: Record<string, ReportDraft>;
  /** Where the photo being taken belongs, in case Android kills the app behind the camera. */
  photoTarget: PhotoTarget | null;
}

interface DraftState extends SavedState {
  /** The owner of `drafts`. Null until they have loaded. */
  userId: string | null;
  hasSaveFailed: boolean;
}

const INITIAL_STATE: DraftState = {
  userId: null,
  drafts: {},
  photoTarget: null,
  hasSaveFailed: false,
};

export const useDraftStore = create<DraftState>(() => INITIAL_STATE);

function getStorageKey(userId: string): string {
  return `report-drafts:${userId}`;
}

export async function loadDrafts(userId: string): Promise<void> {
  useDraftStore.setState(INITIAL_STATE);
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  const savedState = json ? (JSON.parse(json) as SavedState) : {};
  useDraftStore.setState({ ...INITIAL_STATE, ...savedState, userId });
}

async function saveChanges(changes: Partial<SavedState>): Promise<void> {
  const { userId, drafts, photoTarget } = useDraftStore.getState();
  if (!userId) return;
  useDraftStore.setState(changes);
  try {
    const json = JSON.stringify({ drafts, photoTarget, ...changes });
    await AsyncStorage.setItem(getStorageKey(userId), json);
    useDraftStore.setState({ hasSaveFailed: false });
  } catch {
    useDraftStore.setState({ hasSaveFailed: true });
  }
}

export function findDraft(bookingId: string): ReportDraft | undefined {
  return useDraftStore.getState().drafts[bookingId];
}

/** An empty draft is removed, so that it does not count as an unsent report. */
export function updateDraft(
  job: DraftJob,
  getChanges: (draft: ReportDraft) => Partial<ReportDraft>,
): Promise<void> {
  const drafts = { ...useDraftStore.getState().drafts };
  const currentDraft = drafts[job.id] ?? createEmptyDraft(job);
  const draft = { ...currentDraft, ...getChanges(currentDraft) };
  if (isDraftEmpty(draft)) delete drafts[job.id];
  else drafts[job.id] = draft;
  return saveChanges({ drafts });
}

export function setPhotoTarget(photoTarget: PhotoTarget | null): Promise<void> {
  return saveChanges({ photoTarget });
}

export async function addPhoto({ job, stage }: PhotoTarget, file: LocalFile): Promise<void> {
  const { userId } = useDraftStore.getState();
  if (!userId) return;
  const photo: DraftPhoto = { id: randomUUID(), stage, uploadId: null };
  await getAdapters().photoStore.savePhoto(userId, photo.id, file);
  await updateDraft(job, ({ photos }) => ({ photos: [...photos, photo] }));
}

export function setUploadId(job: DraftJob, photoId: string, uploadId: string): Promise<void> {
  return updateDraft(job, ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, uploadId } : photo)),
  }));
}

export function clearUploadIds(job: DraftJob): Promise<void> {
  return updateDraft(job, ({ photos }) => ({
    photos: photos.map((photo) => ({ ...photo, uploadId: null })),
  }));
}

/** A file that cannot be deleted is only wasted space, so the failure is ignored. */
async function deletePhotoFiles(photoIds: string[]): Promise<void> {
  const { userId } = useDraftStore.getState();
  if (!userId) return;
  await Promise.allSettled(photoIds.map((id) => getAdapters().photoStore.deletePhoto(userId, id)));
}

export async function removePhoto(job: DraftJob, photoId: string): Promise<void> {
  await updateDraft(job, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) }));
  await deletePhotoFiles([photoId]);
}

export async function deleteDraft(bookingId: string): Promise<void> {
  const draft = findDraft(bookingId);
  if (!draft) return;
  await updateDraft(draft.job, () => createEmptyDraft(draft.job));
  await deletePhotoFiles(draft.photos.map(({ id }) => id));
}

/** Deletes every draft and photo of `userId` from this phone, for account deletion. */
export async function deleteUserDrafts(userId: string): Promise<void> {
  if (useDraftStore.getState().userId === userId) useDraftStore.setState(INITIAL_STATE);
  await AsyncStorage.removeItem(getStorageKey(userId));
  await getAdapters().photoStore.deleteUserPhotos(userId);
}

import type { ComponentType } from 'react';

import type { NotificationType } from '@/api/generated';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface IdentityProvider {
  /** Resolves to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type LocationResult =
  { status: 'found'; point: GeoPoint } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  getCurrentPoint(): Promise<LocationResult>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'denied' };

/** Every returned photo is already resized for upload. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo of a camera session during which Android killed the app. */
  recoverPendingPhoto(): Promise<LocalFile | null>;
  /** Deletes the pending photo, and every picked photo that is not in the `PhotoStore`. */
  deletePickedPhotos(): Promise<void>;
}

/** Keeps report photos where the system does not delete them, separately for each user. */
export interface PhotoStore {
  /** Moves `file` into the store. */
  savePhoto(userId: string, photoId: string, file: LocalFile): Promise<void>;
  findPhoto(userId: string, photoId: string): Promise<LocalFile | null>;
  deletePhoto(userId: string, photoId: string): Promise<void>;
  deleteUserPhotos(userId: string): Promise<void>;
}

export interface FileTransfer {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  createFormPart(file: LocalFile): Promise<Blob>;
  /** Opens the system's share sheet. */
  shareFile(content: ArrayBuffer, name: string, mimeType: string): Promise<void>;
}

/** Mounting the picker opens it. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  minDate: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export interface SiteMapProps {
  point: GeoPoint;
}

export interface ReelPlayback {
  url: string;
  isPlaying: boolean;
  isMuted: boolean;
}

export type ReelStatus = 'loading' | 'ready' | 'failed';

export type ReelEvent =
  { type: 'status'; status: ReelStatus } | { type: 'progress'; fraction: number };

export interface ReelPlayerProps extends ReelPlayback {
  onEvent: (event: ReelEvent) => void;
}

/** What a tap on a notification opens. */
export interface PushSubject {
  type: NotificationType;
  subjectId: string | null;
  /** The inbox entry that the tap marks as read. */
  notificationId?: number;
}

/** A message replaces an earlier one with the same `id`. */
export interface PushMessage {
  id: string;
  title: string;
  body: string;
  subject: PushSubject;
}

export interface PushGateway {
  /** Resolves to this installation's token. */
  register(userId: string): Promise<string>;
  /** The phone shows the reminder at `fireAtMs`, also while the app is closed. */
  schedule(reminder: PushMessage & { fireAtMs: number }): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscriber. */
  onReceive(handler: (subject: PushSubject) => void): () => void;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  display(message: PushMessage): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes the displayed notifications and the scheduled ones. */
  cancelAll(): Promise<void>;
}

export interface BackgroundTask {
  /** Must run at start-up, because the system can launch the app without rendering it. */
  defineTask(runTask: () => Promise<void>): void;
  registerTask(): Promise<void>;
}

export interface Adapters {
  apiUrl: string;
  identity: IdentityProvider;
  tokenStore: TokenStore;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  files: FileTransfer;
  push: PushGateway;
  notifications: NotificationCenter;
  backgroundTask: BackgroundTask;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent, loops, and has no controls. */
  ReelPlayer: ComponentType<ReelPlayerProps>;
  /** Fills its parent. Null where the phone cannot show a map. */
  SiteMap: ComponentType<SiteMapProps> | null;
}

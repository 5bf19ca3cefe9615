import type { ComponentType } from 'react';

/**
 * A picked file that has been copied into app storage. It is JSON and survives a restart. It holds
 * no URI, because the path of an iOS app's container changes with each update.
 */
export interface LocalFile {
  id: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TransferOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferOptions {
  url: string;
  token: string;
  /** Sent as the multipart part `file`. */
  file: LocalFile;
  /** The other multipart parts. */
  parameters: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Resolves for every HTTP status; rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

export interface DownloadRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
  /** The project, conversation or doc space whose purge deletes the cached file. */
  scopeId: string;
  fileId: string;
  name: string;
}

export interface FileStore {
  /** The URI is valid until the app restarts. */
  getLocalFileUri(file: LocalFile): Promise<string>;
  deleteLocalFile(file: LocalFile): Promise<void>;
  /** Resolves with the URI of the cached file; a cached file causes no request. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Loads the whole file into JavaScript memory, so `uri` should name a thumbnail. */
  readBase64(uri: string): Promise<string>;
  /** Deletes the downloads of one scope. */
  deleteScopeFiles(scopeId: string): Promise<void>;
  deleteDownloads(): Promise<void>;
  /** Deletes every download and every local file. */
  deleteAllFiles(): Promise<void>;
}

export type FileSource = 'photoLibrary' | 'camera' | 'documents';

export interface PickOptions {
  maxCount: number;
  isImageOnly: boolean;
  /** Offers the platform's square crop; it applies to the photo library and the camera. */
  isCropped: boolean;
}

export interface FilePicker {
  /** Shows no prompt. `denied` means that only the system settings can grant access. */
  getPermissionStatus(source: FileSource): Promise<PermissionStatus>;
  requestPermission(source: FileSource): Promise<PermissionStatus>;
  /** Resolves with `[]` when cancelled. The document picker cannot enforce `maxCount`. */
  pickFiles(source: FileSource, options: PickOptions): Promise<LocalFile[]>;
}

export interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The link that press listeners receive. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  date: Date;
}

export interface Notifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Cancels those scheduled under `groupId`, then schedules the earliest 64 (iOS's limit). */
  replaceScheduledNotifications(
    groupId: string,
    notifications: ScheduledNotification[],
  ): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the shown notifications, the scheduled ones and the badge. */
  clearNotifications(): Promise<void>;
  /** Also reports, once, the press that launched the app. Returns the unsubscribe function. */
  addPressListener(listener: (url: string) => void): () => void;
  /** Must run at module scope of the entry point: a background launch renders no component. */
  defineBackgroundTask(task: () => Promise<void>): void;
  /** The system runs the defined task at most every 15 minutes while the app is not open. */
  setBackgroundTaskEnabled(isEnabled: boolean): Promise<void>;
}

export interface DatePickerProps {
  /** A calendar date as `YYYY-MM-DD`. */
  value: string | null;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

export interface CrashReporter {
  /** Starts the reporting of native crashes and fatal JavaScript errors. */
  startReporting(): void;
  /** Reports a render error, which the error boundary keeps from the global handler. */
  reportCrash(error: Error): void;
}

/** Everything that differs between a device, the browser preview and a test. */
export interface DeviceServices {
  tokenStore: TokenStore;
  /** Holds the cache of server data, which can exceed the 5 MB of AsyncStorage in a browser. */
  cacheStore: KeyValueStore;
  createSocket(url: string, token: string): WebSocket;
  uploader: Uploader;
  fileStore: FileStore;
  filePicker: FilePicker;
  sharing: Sharing;
  notifications: Notifications;
  DatePicker: ComponentType<DatePickerProps>;
  crashReporter: CrashReporter;
  openSettings(): Promise<void>;
}

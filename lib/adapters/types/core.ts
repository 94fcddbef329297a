import type { Tokens } from '@/lib/api/generated/madang.schemas';

export type TokenStorage = {
  read: () => Promise<Tokens | undefined>;
  write: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
};

export type PermissionName =
  'notifications' | 'camera' | 'photos' | 'microphone' | 'location' | 'backgroundLocation' | 'bluetooth';
/** `denied` means that only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type PermissionHandler = {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
};

export type LocalFile = { uri: string; name: string; mimeType: string; size?: number };

export type Files = {
  /** Resolves to undefined when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<LocalFile | undefined>;
  /** The value for the `file` field of a generated upload function. */
  toUploadPart: (file: LocalFile) => Promise<Blob>;
  /** Opens the share sheet, from which the user can save, print or send the file. */
  shareFile: (file: { name: string; mimeType: string; content: ArrayBuffer }) => Promise<void>;
  shareHtmlAsPdf: (document: { name: string; html: string }) => Promise<void>;
};

export type Coordinates = { latitude: number; longitude: number };

export type CoreAdapters = {
  tokenStorage: TokenStorage;
  crashReporter: { start: () => void; report: (error: Error) => void };
  connectivity: { subscribe: (setOnline: (isOnline: boolean) => void) => () => void };
  permissions: Record<PermissionName, PermissionHandler>;
  /** `getPosition` prefers a new fix to a recent one, and resolves to undefined without either. It needs the location permission. */
  location: { getPosition: () => Promise<Coordinates | undefined>; isEnabled: () => Promise<boolean> };
  files: Files;
  openSettings: () => Promise<void>;
};

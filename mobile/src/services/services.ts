import type { Notification } from '@crewfolk/contract/notifications';

export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A file on the device, chosen in a picker. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes?: number;
}

export interface PlatformServices {
  tokenStore: TokenStore;
  requestPhotoAccess: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Returns the value that this platform's `FormData` takes for a file. */
  createFormPart: (file: LocalFile) => Promise<Blob>;
}

export interface PushService {
  /** Resolves with this device's token, or `null` if the user denies notifications. */
  register(): Promise<string | null>;
  /** Reports notifications that arrive while the app is open. Returns a function that unsubscribes. */
  onReceive(callback: (notification: Notification) => void): () => void;
}

/** The external dependencies that an entry point injects. */
export interface Services extends PlatformServices {
  apiUrl: string;
  reportError: (error: unknown) => void;
  /** Without it, notifications appear only in the app's own list. */
  push?: PushService;
}

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices() was called before createApp().');
  return currentServices;
}

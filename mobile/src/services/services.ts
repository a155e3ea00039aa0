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

/** The external dependencies that an entry point injects. */
export interface Services extends PlatformServices {
  apiUrl: string;
  reportError: (error: unknown) => void;
}

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices() was called before createApp().');
  return currentServices;
}

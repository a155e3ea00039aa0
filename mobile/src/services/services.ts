import type { Notification } from '@crewfolk/contract/notifications';
import type { PlainTime } from '@crewfolk/contract/times';
import type { ComponentType } from 'react';
import type { ManagerOptions, SocketOptions } from 'socket.io-client';
import type { FileStore } from './fileStore';
import type { VideoCompressor } from './videoCompressor';
import type { VideoFrame } from './videoFrame';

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

export interface UploadTask {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface TimePickerProps {
  value: PlainTime;
  onChange: (time: PlainTime) => void;
}

export interface PlatformServices {
  tokenStore: TokenStore;
  fileStore: FileStore;
  requestPhotoAccess: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<unknown>;
  /** Returns the value that this platform's `FormData` takes for a file. */
  createFormPart: (file: LocalFile) => Promise<Blob>;
  /** Resolves with `null` if the device cannot decode the video. */
  extractFirstFrame: (uri: string) => Promise<VideoFrame | null>;
  /** Returns the Socket.IO options that send `token` in the handshake. */
  buildSocketCredentials: (token: string) => Partial<ManagerOptions & SocketOptions>;
  /** Unused on Android, whose time picker is a system dialog. */
  InlineTimePicker: ComponentType<TimePickerProps>;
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
  compressVideo: VideoCompressor;
  /** Reports text that another app shares with this one, including the share that launched it. */
  subscribeToShares: (onShare: (text: string) => void) => void;
  /** Without it, notifications reach only an open app. */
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

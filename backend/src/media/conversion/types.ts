import type { ImageDetails } from '@crewfolk/contract/images';

export interface FileContent {
  content: Buffer;
  mime: string;
}

export interface ConversionTask {
  /**
   * `media` prepares a file for the app's viewer and players. `document` only erases its location. `sizes`
   * writes only the reduced sizes of a stored picture.
   */
  mode: 'media' | 'document' | 'sizes';
  /** A path, or the bytes. */
  source: string | Buffer;
  mime: string;
  targetPath: string;
  /** Limits a still picture's longer side, in pixels. */
  maxSide?: number;
}

export interface WrittenFile {
  mime: string;
  /** Set if reduced sizes were written. */
  image?: ImageDetails;
}

export type ConversionReply =
  | { type: 'written'; file: WrittenFile }
  /** The file is at fault. `message` is worded for users. */
  | { type: 'refused'; message: string }
  /** The server is at fault. `code` is that of a system error. */
  | { type: 'failed'; message: string; code?: string };

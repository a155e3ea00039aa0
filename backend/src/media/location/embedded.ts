import { eraseExifLocation } from './exif';
import { eraseXmlLocation } from './text';

/** Bounds what a compressed block of metadata may expand to. */
export const MAX_METADATA_BYTES = 32 * 2 ** 20;

/** Erases the location from the Exif and XMP blocks in `bytes`. */
export function eraseEmbeddedLocation(bytes: Buffer): void {
  eraseExifLocation(bytes);
  eraseXmlLocation(bytes);
}

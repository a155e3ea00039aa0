import { brotliDecompressSync } from 'node:zlib';
import { applyEdit } from './bytes';
import { eraseEmbeddedLocation, MAX_METADATA_BYTES } from './embedded';
import { freeBox, readBoxes } from './mp4';

/** JPEG XL may compress its Exif and XMP into `brob` boxes, which can only be dropped whole. */
export function eraseJpegXlLocation(file: Buffer): void {
  for (const box of readBoxes(file)) {
    if (box.type !== 'brob') continue;
    const metadata = brotliDecompressSync(box.content.subarray(4), { maxOutputLength: MAX_METADATA_BYTES });
    if (applyEdit(metadata, eraseEmbeddedLocation)) freeBox(box);
  }
}

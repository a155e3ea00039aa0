import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export function readCases(name) {
  const text = readFileSync(new URL(`../cases/${name}.jsonl`, import.meta.url), 'utf8');
  return text
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

export function readFixture(name) {
  return readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
}

/** The latitude stored in the `located` video fixtures. */
export const VIDEO_LATITUDE = '18.5204';

/** Creates an image whose EXIF data holds a GPS position. */
export function createImage({ format = 'jpeg', width = 64, height = 48, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#7c3aed' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 13/1' } })
    .toFormat(format)
    .toBuffer();
}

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

/** Whether the file has Exif's pointer to a GPS directory, in either byte order. */
export function hasExifLocation(content) {
  return ['2588040001000000', '8825000400000001'].some((pointer) => content.includes(pointer, 'hex'));
}

/** Whether the file has the fixtures' position as text, as XMP, as a 3GPP box or in Exif. */
export function hasLocation(content) {
  return (
    ['18.5204', '73.8567', '18,31.22', 'loci'].some((text) => content.includes(text)) ||
    content.includes(Buffer.from('18.5204', 'utf16le')) ||
    content.includes('00000012000000010000001f', 'hex') ||
    hasExifLocation(content)
  );
}

/** Creates an image whose EXIF data holds a GPS position. */
export function createImage({ format = 'jpeg', width = 64, height = 48, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#7c3aed' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 13/1' } })
    .toFormat(format)
    .toBuffer();
}

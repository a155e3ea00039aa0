import { getFileCategory } from '../fileTypes';
import { AIFF_LAYOUT, CAF_LAYOUT, eraseChunkLocations, WAV_LAYOUT } from './audioChunks';
import { UnerasableLocationError } from './bytes';
import { eraseEmbeddedLocation } from './embedded';
import { eraseId3Location, eraseTrailingTagLocation } from './id3';
import { eraseJpegXlLocation } from './jpegXl';
import { eraseMatroskaLocation } from './matroska';
import { eraseMp4Location } from './mp4';
import { eraseOggLocation } from './ogg';
import { erasePngLocation } from './png';
import { hasLocationText } from './text';
import { eraseFlacLocation } from './vorbisComments';

// Starts the binary telemetry (MISB) that aerial cameras write into MPEG transport streams.
const TELEMETRY_KEY = Buffer.from('060e2b34020b01010e010301', 'hex');

const CONTAINER_ERASERS: [RegExp, (file: Buffer) => void][] = [
  [/^image\/a?png$/, erasePngLocation],
  [/^image\/jxl$/, eraseJpegXlLocation],
  [/^(?:audio|video)\/ogg/, eraseOggLocation],
  [/^video\/(?:webm|matroska)$/, eraseMatroskaLocation],
  [/^audio\/flac$/, eraseFlacLocation],
  [/^audio\/wav$/, (file) => eraseChunkLocations(file, WAV_LAYOUT)],
  [/^audio\/aiff$/, (file) => eraseChunkLocations(file, AIFF_LAYOUT)],
  [/^audio\/x-caf$/, (file) => eraseChunkLocations(file, CAF_LAYOUT)],
];

/**
 * Overwrites the location in a picture, video or sound file. The file keeps its length, so its pixels, sound
 * and offsets are untouched, and a file without a location is unchanged. Throws `UnerasableLocationError`
 * if a location remains.
 */
export function eraseLocation(file: Buffer, mime: string): void {
  const category = getFileCategory(mime);
  // First, because these update the checksums of what they change.
  CONTAINER_ERASERS.find(([pattern]) => pattern.test(mime))?.[1](file);
  eraseEmbeddedLocation(file);
  eraseMp4Location(file);
  if (category === 'audio') {
    eraseId3Location(file);
    eraseTrailingTagLocation(file);
  }
  if (file.includes(TELEMETRY_KEY) || hasLocationText(file, category === 'image')) {
    throw new UnerasableLocationError(`Coordinates remain in a file of type ${mime}`);
  }
}

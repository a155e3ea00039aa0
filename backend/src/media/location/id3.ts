// ID3v2 tags are found by their header, because MP3, AAC, WAV, AIFF and DSF files each keep them elsewhere.
import { findSignature } from './bytes';
import { eraseCoordinates, hasCoordinates, isLocationName } from './text';

const HEADER_SIZE = 10;
// Unsynchronisation and an extended header, either of which moves the frames.
const LAYOUT_FLAGS = 0xc0;
const FRAME_ID_PATTERN = /^[A-Z][A-Z\d]{2,3}$/;
// Frames whose writer names them: user text and links, comments, objects and private data.
const NAMED_FRAME_PATTERN = /^(?:TXX|WXX|COM|GEO|PRIV)/;
const PICTURE_FRAME_PATTERN = /^A?PIC$/;
const ID3V1_SIZE = 128;

function readSyncsafeInteger(bytes: Buffer): number {
  return bytes.reduce((value, byte) => value * 128 + byte, 0);
}

/** Reads the ASCII characters of Latin-1, UTF-8 or UTF-16 text, with a NUL between fields. */
function decodeText(content: Buffer): string {
  const text = content.toString('latin1', 1);
  const isUtf16 = content[0] === 1 || content[0] === 2;
  return isUtf16 ? text.replace(/\0(\0*)/g, '$1') : text;
}

function isLocationFrame(id: string, content: Buffer): boolean {
  if (PICTURE_FRAME_PATTERN.test(id)) return false;
  const text = decodeText(content);
  const [name = ''] = text.split('\0', 1);
  return hasCoordinates(text) || (NAMED_FRAME_PATTERN.test(id) && isLocationName(name));
}

/** Moves the other frames forward and leaves zeros, which are padding, at the end. */
function removeLocationFrames(frames: Buffer, version: number): void {
  const [fieldSize, headerSize] = version === 2 ? [3, 6] : [4, 10];
  let [offset, keptSize] = [0, 0];
  while (offset + headerSize <= frames.length) {
    const id = frames.toString('latin1', offset, offset + fieldSize);
    if (!FRAME_ID_PATTERN.test(id)) break;
    const sizeField = frames.subarray(offset + fieldSize, offset + 2 * fieldSize);
    const size = version === 4 ? readSyncsafeInteger(sizeField) : sizeField.readUIntBE(0, fieldSize);
    const frame = frames.subarray(offset, offset + headerSize + size);
    if (!isLocationFrame(id, frame.subarray(headerSize))) keptSize += frame.copy(frames, keptSize);
    offset += frame.length;
  }
  frames.fill(0, keptSize, offset);
  eraseUnparsedFrames(frames.subarray(offset));
}

function eraseUnparsedFrames(frames: Buffer): void {
  if (hasCoordinates(frames.toString('latin1').replace(/\0+/g, ''))) frames.fill(0);
}

export function eraseId3Location(file: Buffer): void {
  for (const version of [2, 3, 4]) {
    for (const start of findSignature(file, `ID3${String.fromCharCode(version)}\0`)) {
      const framesStart = start + HEADER_SIZE;
      const sizeField = file.subarray(framesStart - 4, framesStart);
      const end = framesStart + readSyncsafeInteger(sizeField);
      if (end > file.length || sizeField.some((byte) => byte > 127)) continue;
      const frames = file.subarray(framesStart, end);
      if (file.readUInt8(start + 5) & LAYOUT_FLAGS) eraseUnparsedFrames(frames);
      else removeLocationFrames(frames, version);
    }
  }
}

/** APEv2 and ID3v1 tags are plain text at the end of a file. */
export function eraseTrailingTagLocation(file: Buffer): void {
  const apeStart = file.indexOf('APETAGEX');
  if (apeStart !== -1) eraseCoordinates(file.subarray(apeStart));
  const id3v1Tag = file.subarray(-ID3V1_SIZE);
  if (id3v1Tag.toString('latin1', 0, 3) === 'TAG') eraseCoordinates(id3v1Tag);
}

import { findSignature } from './bytes';
import { hasCoordinates } from './text';

const TAGS_ID = '\x12\x54\xC3\x67';
// A Tag or a CRC-32 element. The seek index holds the same id, followed by neither.
const FIRST_CHILD_IDS = ['\x73\x73', '\xBF\x84'];
// The id of a Void element, and the first half of its 8-byte size.
const VOID_PREFIX = '\xEC\x01\0\0\0';
const VOID_HEADER_SIZE = 9;

/** `bytes` starts with the element's size, whose leading zero bits count its further bytes. */
function readElementContent(bytes: Buffer): Buffer {
  const [firstByte = 0] = bytes;
  const sizeLength = Math.clz32(firstByte) - 23;
  const size = bytes
    .subarray(1, sizeLength)
    .reduce((sum, byte) => sum * 256 + byte, firstByte & (0xff >> sizeLength));
  return bytes.subarray(sizeLength, sizeLength + size);
}

/** Turns the tags of a Matroska or WebM file into padding if they hold coordinates. */
export function eraseMatroskaLocation(file: Buffer): void {
  for (const offset of findSignature(file, TAGS_ID)) {
    const tags = readElementContent(file.subarray(offset + TAGS_ID.length));
    const isTagList =
      tags.length >= VOID_HEADER_SIZE && FIRST_CHILD_IDS.includes(tags.toString('latin1', 0, 2));
    if (!isTagList || !hasCoordinates(tags.toString('latin1'))) continue;
    tags.fill(0).write(VOID_PREFIX, 'latin1');
    tags.writeUInt32BE(tags.length - VOID_HEADER_SIZE, VOID_PREFIX.length);
  }
}

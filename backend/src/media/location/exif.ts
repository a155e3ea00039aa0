// Exif is a TIFF structure in every format that carries it, so it is found by its header alone. That also
// reaches embedded previews, the further pictures of an MPF file and the cover art of a sound file.
import { findSignature, UnerasableLocationError } from './bytes';

interface Tiff {
  bytes: Buffer;
  isLittleEndian: boolean;
}

// Olympus and Panasonic raw files have headers of their own.
const TIFF_HEADERS = ['II*\0', 'MM\0*', 'IIRO', 'IIRS', 'MMOR', 'IIU\0'];
// Tag 0x8825 with a count of 1, as a LONG or an IFD in each byte order, and in BigTIFF.
const GPS_POINTER_SIGNATURES = [
  '\x25\x88\x04\0\x01\0\0\0',
  '\x25\x88\x0D\0\x01\0\0\0',
  '\x88\x25\0\x04\0\0\0\x01',
  '\x88\x25\0\x0D\0\0\0\x01',
  '\x25\x88\x10\0\x01\0\0\0',
  '\x25\x88\x12\0\x01\0\0\0',
];
const GPS_POINTER_TAG = 0x8825;
// GPSLatitude, GPSLongitude, GPSDestLatitude and GPSDestLongitude.
const COORDINATE_TAGS = [2, 4, 20, 22];
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_SIZE = 12;
const MAX_ENTRY_COUNT = 1000;
const MAX_DIRECTORY_COUNT = 1000;

/** Returns 0 beyond the end. */
function readInteger({ bytes, isLittleEndian }: Tiff, offset: number, size: 2 | 4): number {
  if (offset + size > bytes.length) return 0;
  return isLittleEndian ? bytes.readUIntLE(offset, size) : bytes.readUIntBE(offset, size);
}

/** Returns the offsets of a directory's entries; none if no directory fits at that offset. */
function listEntries(tiff: Tiff, directory: number): number[] {
  const count = directory === 0 ? 0 : readInteger(tiff, directory, 2);
  if (count > MAX_ENTRY_COUNT || directory + 2 + count * ENTRY_SIZE > tiff.bytes.length) return [];
  return Array.from({ length: count }, (_, index) => directory + 2 + index * ENTRY_SIZE);
}

function getValue(tiff: Tiff, entry: number): Buffer {
  const size = (TYPE_SIZES[readInteger(tiff, entry + 2, 2)] ?? 0) * readInteger(tiff, entry + 4, 4);
  const start = size <= 4 ? entry + 8 : readInteger(tiff, entry + 8, 4);
  return tiff.bytes.subarray(start, start + size);
}

/** A camera without a GPS fix writes three rationals whose numerators are 0. */
function isCoordinate(tiff: Tiff, entry: number): boolean {
  const value = { ...tiff, bytes: getValue(tiff, entry) };
  return (
    COORDINATE_TAGS.includes(readInteger(tiff, entry, 2)) &&
    [0, 8, 16].some((offset) => readInteger(value, offset, 4) !== 0)
  );
}

/** Returns false, and changes nothing, if the directory holds no coordinate. */
function eraseGpsDirectory(tiff: Tiff, directory: number): boolean {
  const entries = listEntries(tiff, directory);
  if (!entries.some((entry) => isCoordinate(tiff, entry))) return false;
  for (const entry of entries) getValue(tiff, entry).fill(0);
  tiff.bytes.fill(0, directory, directory + 2 + entries.length * ENTRY_SIZE);
  return true;
}

function removeEntry(tiff: Tiff, directory: number, entry: number): void {
  const count = readInteger(tiff, directory, 2);
  // The offset of the next directory follows the last entry and moves with it.
  const tail = tiff.bytes.subarray(entry, directory + 2 + count * ENTRY_SIZE + 4);
  tail.copyWithin(0, ENTRY_SIZE).subarray(-ENTRY_SIZE).fill(0);
  const view = new DataView(tiff.bytes.buffer, tiff.bytes.byteOffset);
  view.setUint16(directory, Math.max(count - 1, 0), tiff.isLittleEndian);
}

/** Returns the offsets of the GPS pointers that remain because they lead to no coordinate. */
function eraseTiffLocation(tiff: Tiff): number[] {
  const emptyPointers: number[] = [];
  const visited = new Set<number>();
  let directory = readInteger(tiff, 4, 4);
  while (!visited.has(directory) && visited.size < MAX_DIRECTORY_COUNT) {
    visited.add(directory);
    const entries = listEntries(tiff, directory);
    if (entries.length === 0) break;
    const nextDirectory = readInteger(tiff, directory + 2 + entries.length * ENTRY_SIZE, 4);
    const pointer = entries.find((entry) => readInteger(tiff, entry, 2) === GPS_POINTER_TAG);
    if (pointer !== undefined && readInteger(tiff, pointer + 4, 4) === 1) {
      if (eraseGpsDirectory(tiff, readInteger(tiff, pointer + 8, 4))) removeEntry(tiff, directory, pointer);
      else emptyPointers.push(pointer);
    }
    directory = nextDirectory;
  }
  return emptyPointers;
}

export function eraseExifLocation(file: Buffer): void {
  const emptyPointers = new Set<number>();
  for (const header of TIFF_HEADERS) {
    for (const start of findSignature(file, header)) {
      const tiff = { bytes: file.subarray(start), isLittleEndian: header.startsWith('II') };
      // In Canon's CR3, the GPS directory is the first one of a TIFF structure in the box CMT4.
      if (file.toString('latin1', start - 4, start) === 'CMT4')
        eraseGpsDirectory(tiff, readInteger(tiff, 4, 4));
      for (const pointer of eraseTiffLocation(tiff)) emptyPointers.add(start + pointer);
    }
  }
  for (const signature of GPS_POINTER_SIGNATURES) {
    for (const offset of findSignature(file, signature)) {
      if (!emptyPointers.has(offset))
        throw new UnerasableLocationError(`Unreachable GPS pointer at ${offset}`);
    }
  }
}

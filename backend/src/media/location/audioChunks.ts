// WAV, AIFF and CAF files are lists of chunks, and keep their tags as plain text in some of them.
import { eraseCoordinates } from './text';

interface ChunkLayout {
  fileHeaderSize: number;
  chunkHeaderSize: number;
  /** The size of the chunk at `offset`, without its header and with its padding. */
  readSize: (file: Buffer, offset: number) => number;
}

const SOUND_CHUNK_TYPES = ['data', 'SSND'];
const RF64_SIZE_MARKER = 0xffff_ffff;
const RF64_DATA_SIZE_OFFSET = 28;

const roundUpToEven = (size: number): number => size + (size % 2);

export const WAV_LAYOUT: ChunkLayout = {
  fileHeaderSize: 12,
  chunkHeaderSize: 8,
  readSize(file, offset) {
    const size = file.readUInt32LE(offset + 4);
    const isRf64 = size === RF64_SIZE_MARKER && offset > RF64_DATA_SIZE_OFFSET && file.indexOf('ds64') === 12;
    return roundUpToEven(isRf64 ? file.readUInt32LE(RF64_DATA_SIZE_OFFSET) : size);
  },
};

export const AIFF_LAYOUT: ChunkLayout = {
  fileHeaderSize: 12,
  chunkHeaderSize: 8,
  readSize: (file, offset) => roundUpToEven(file.readUInt32BE(offset + 4)),
};

export const CAF_LAYOUT: ChunkLayout = {
  fileHeaderSize: 8,
  chunkHeaderSize: 12,
  readSize: (file, offset) => Number(file.readBigUInt64BE(offset + 4)),
};

export function eraseChunkLocations(
  file: Buffer,
  { fileHeaderSize, chunkHeaderSize, readSize }: ChunkLayout,
): void {
  let offset = fileHeaderSize;
  while (offset + chunkHeaderSize <= file.length) {
    const type = file.toString('latin1', offset, offset + 4);
    const end = offset + chunkHeaderSize + readSize(file, offset);
    if (!SOUND_CHUNK_TYPES.includes(type)) eraseCoordinates(file.subarray(offset + chunkHeaderSize, end));
    offset = end;
  }
}

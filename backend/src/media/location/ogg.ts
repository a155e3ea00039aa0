import { applyEdit } from './bytes';
import { eraseVorbisCommentLocation } from './vorbisComments';

/** A packet is split into segments of up to 255 bytes, which may lie on several pages. */
interface Segment {
  page: Buffer;
  data: Buffer;
}

const SERIAL_OFFSET = 14;
const CHECKSUM_OFFSET = 22;
const HEADER_SIZE = 27;
const FULL_SEGMENT_SIZE = 255;
const FIRST_PAGE_FLAG = 0x02;

/** The start of each codec's first packet, and the size of what precedes the comments in its second. */
const COMMENT_PREFIX_SIZES: [string, number][] = [
  ['\x01vorbis', 7],
  ['\x80theora', 7],
  ['OpusHead', 8],
  ['\x7FFLAC', 4],
  ['Speex', 0],
];

// Ogg's CRC-32 is not bit-reflected, unlike zlib's.
const CHECKSUM_TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 24;
  for (let bit = 0; bit < 8; bit++)
    remainder = remainder < 0 ? (remainder << 1) ^ 0x04c11db7 : remainder << 1;
  return remainder;
});

function updateChecksum(page: Buffer): void {
  page.writeInt32LE(0, CHECKSUM_OFFSET);
  const checksum = page.reduce((sum, byte) => (sum << 8) ^ (CHECKSUM_TABLE[(sum >>> 24) ^ byte] ?? 0), 0);
  page.writeInt32LE(checksum, CHECKSUM_OFFSET);
}

function* readPages(file: Buffer): Generator<{ page: Buffer; segmentSizes: Buffer }> {
  let offset = file.indexOf('OggS');
  while (offset !== -1 && offset + HEADER_SIZE <= file.length) {
    const tableStart = offset + HEADER_SIZE;
    const segmentSizes = file.subarray(tableStart, tableStart + file.readUInt8(tableStart - 1));
    const end = segmentSizes.reduce((sum, size) => sum + size, tableStart + segmentSizes.length);
    yield { page: file.subarray(offset, end), segmentSizes };
    offset = file.indexOf('OggS', end);
  }
}

/** Returns the first two packets of each stream: its identification and its comments. */
function readHeaderPackets(file: Buffer): Segment[][][] {
  const streams: Segment[][][] = [];
  const openStreams = new Map<number, { packets: Segment[][]; packetIndex: number }>();
  for (const { page, segmentSizes } of readPages(file)) {
    const serial = page.readUInt32LE(SERIAL_OFFSET);
    let stream = openStreams.get(serial);
    if (!stream || page.readUInt8(5) & FIRST_PAGE_FLAG) {
      stream = { packets: [[], []], packetIndex: 0 };
      openStreams.set(serial, stream);
      streams.push(stream.packets);
    }
    let offset = HEADER_SIZE + segmentSizes.length;
    for (const size of segmentSizes) {
      stream.packets[stream.packetIndex]?.push({ page, data: page.subarray(offset, offset + size) });
      if (size < FULL_SEGMENT_SIZE) stream.packetIndex++;
      offset += size;
    }
  }
  return streams;
}

const joinSegments = (segments: Segment[]): Buffer => Buffer.concat(segments.map(({ data }) => data));

export function eraseOggLocation(file: Buffer): void {
  for (const [identification = [], comments = []] of readHeaderPackets(file)) {
    const codecName = joinSegments(identification).toString('latin1', 0, 8);
    const prefixSize = COMMENT_PREFIX_SIZES.find(([prefix]) => codecName.startsWith(prefix))?.[1];
    const packet = joinSegments(comments);
    if (prefixSize === undefined || !applyEdit(packet.subarray(prefixSize), eraseVorbisCommentLocation))
      continue;

    let offset = 0;
    for (const { data } of comments) offset += packet.copy(data, 0, offset);
    for (const page of new Set(comments.map((segment) => segment.page))) updateChecksum(page);
  }
}

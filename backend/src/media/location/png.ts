import { crc32, inflateSync } from 'node:zlib';
import { applyEdit } from './bytes';
import { eraseEmbeddedLocation, MAX_METADATA_BYTES } from './embedded';
import { isLocationName } from './text';

interface PngChunk {
  type: string;
  /** The length, type, data and checksum. */
  bytes: Buffer;
  data: Buffer;
}

const SIGNATURE_SIZE = 8;
const METADATA_TYPES = ['eXIf', 'tEXt', 'iTXt', 'zTXt'];
// Private and ancillary, so decoders skip it.
const PADDING_TYPE = 'paDd';

export function* readPngChunks(file: Buffer): Generator<PngChunk> {
  let offset = SIGNATURE_SIZE;
  while (offset + 12 <= file.length) {
    const end = offset + 12 + file.readUInt32BE(offset);
    if (end > file.length) return;
    const bytes = file.subarray(offset, end);
    yield { type: bytes.toString('latin1', 4, 8), bytes, data: bytes.subarray(8, -4) };
    offset = end;
  }
}

function inflateText(compressed: Buffer): Buffer {
  return inflateSync(compressed, { maxOutputLength: MAX_METADATA_BYTES });
}

/** `fields` is what follows the keyword of a text chunk. */
function decodeText(type: string, fields: Buffer): Buffer {
  if (type === 'zTXt') return inflateText(fields.subarray(1));
  if (type === 'tEXt' || fields[0] === 0) return fields;
  const languageEnd = fields.indexOf(0, 2);
  return inflateText(fields.subarray(fields.indexOf(0, languageEnd + 1) + 1));
}

function hasEncodedLocation({ type, data }: PngChunk): boolean {
  const keyword = data.toString('latin1', 0, data.indexOf(0));
  if (isLocationName(keyword)) return true;
  const text = decodeText(type, data.subarray(keyword.length + 1));
  // ImageMagick and GIMP write Exif and XMP as a name, a length and lines of hexadecimal digits.
  const metadata = keyword.startsWith('Raw profile type')
    ? Buffer.from(text.toString('latin1').trim().split(/\s+/).slice(2).join(''), 'hex')
    : text;
  return applyEdit(metadata, eraseEmbeddedLocation);
}

function eraseChunkLocation(chunk: PngChunk): void {
  eraseEmbeddedLocation(chunk.data);
  if (chunk.type === 'eXIf' || !hasEncodedLocation(chunk)) return;
  chunk.bytes.write(PADDING_TYPE, 4, 'latin1');
  chunk.data.fill(0);
}

export function erasePngLocation(file: Buffer): void {
  for (const chunk of readPngChunks(file)) {
    const { type, bytes } = chunk;
    if (METADATA_TYPES.includes(type) && applyEdit(bytes, () => eraseChunkLocation(chunk))) {
      bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
    }
  }
}

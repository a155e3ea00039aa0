// MP4, MOV, M4A and 3GP. The movie box is found by its name, because a motion photo appends a whole MP4 file.
import { findSignature, UnerasableLocationError } from './bytes';
import { eraseCoordinates, isLocationName } from './text';

export interface Box {
  type: string;
  header: Buffer;
  content: Buffer;
}

const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'udta'];
// 3GPP's location box, and GoPro's metadata.
const BINARY_LOCATION_TYPES = ['loci', 'GPMF'];
// The tracks in which GoPro, 360° and DJI cameras record their route.
const TELEMETRY_FORMATS = ['gpmd', 'camm', 'djmd'];
const TIMED_METADATA_FORMATS = ['mebx', 'mett', 'metx'];
const FULL_BOX_PREFIX_SIZE = 4;
const DATA_PREFIX_SIZE = 8;

/** Stops at the first box that does not fit. */
export function* readBoxes(bytes: Buffer): Generator<Box> {
  let offset = 0;
  while (offset + 8 <= bytes.length) {
    const shortSize = bytes.readUInt32BE(offset);
    const isLarge = shortSize === 1 && offset + 16 <= bytes.length;
    const contentStart = offset + (isLarge ? 16 : 8);
    const size = isLarge ? Number(bytes.readBigUInt64BE(offset + 8)) : shortSize;
    const end = size === 0 ? bytes.length : offset + size;
    if (end < contentStart || end > bytes.length) return;
    yield {
      type: bytes.toString('latin1', offset + 4, offset + 8),
      header: bytes.subarray(offset, contentStart),
      content: bytes.subarray(contentStart, end),
    };
    offset = end;
  }
}

/** Turns the box into padding of the same size, so every offset in the file stays valid. */
export function freeBox({ header, content }: Box): void {
  header.write('free', 4, 'latin1');
  content.fill(0);
}

const findBox = (boxes: Box[], type: string): Box | undefined => boxes.find((box) => box.type === type);

/** An item is named by its type, by a `name` box, or by the entry of `keys` that its type numbers. */
function eraseItemLocation(item: Box, keys: Box[]): void {
  const children = [...readBoxes(item.content)];
  const name =
    keys[item.header.readUInt32BE(4) - 1]?.content ??
    findBox(children, 'name')?.content.subarray(FULL_BOX_PREFIX_SIZE);
  if (isLocationName(item.type)) {
    freeBox(item);
  } else if (name && isLocationName(name.toString('latin1'))) {
    // QuickTime allows no padding among numbered items.
    for (const { type, content } of children)
      if (type === 'data') content.subarray(DATA_PREFIX_SIZE).fill(' ');
  } else if (item.type !== 'covr') {
    eraseCoordinates(item.content);
  }
}

function eraseMetaLocation(content: Buffer): void {
  // `meta` starts with a version and flags in MP4, but not in QuickTime.
  const isQuickTime = content.toString('latin1', 4, 8) === 'hdlr';
  const boxes = [...readBoxes(content.subarray(isQuickTime ? 0 : FULL_BOX_PREFIX_SIZE))];
  const keys = boxes.flatMap((box) => (box.type === 'keys' ? [...readBoxes(box.content.subarray(8))] : []));
  const items = boxes.flatMap((box) => (box.type === 'ilst' ? [...readBoxes(box.content)] : []));
  for (const item of items) eraseItemLocation(item, keys);
  for (const key of keys) if (isLocationName(key.content.toString('latin1'))) key.content.fill('_');
}

function assertNoLocationTrack(sampleDescriptions: Buffer): void {
  for (const { type, content } of readBoxes(sampleDescriptions.subarray(8))) {
    const hasLocationKey =
      TIMED_METADATA_FORMATS.includes(type) && isLocationName(content.toString('latin1'));
    if (hasLocationKey || TELEMETRY_FORMATS.includes(type)) {
      throw new UnerasableLocationError(`Location track of format ${type}`);
    }
  }
}

function eraseContainerLocation(container: Box): void {
  for (const box of readBoxes(container.content)) {
    // A dash camera's index of the GPS records that lie among the samples.
    if (box.type === 'gps ') throw new UnerasableLocationError('GPS index box');
    if (BINARY_LOCATION_TYPES.includes(box.type) || isLocationName(box.type)) freeBox(box);
    else if (CONTAINER_TYPES.includes(box.type)) eraseContainerLocation(box);
    else if (box.type === 'meta') eraseMetaLocation(box.content);
    else if (box.type === 'stsd') assertNoLocationTrack(box.content);
    else if (container.type === 'udta') eraseCoordinates(box.content);
  }
}

export function eraseMp4Location(file: Buffer): void {
  for (const typeOffset of findSignature(file, 'moov')) {
    const [movie] = readBoxes(file.subarray(typeOffset - 4));
    if (movie) eraseContainerLocation(movie);
  }
}

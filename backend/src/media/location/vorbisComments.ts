import { applyEdit } from './bytes';
import { eraseEmbeddedLocation } from './embedded';
import { hasCoordinates, isLocationName } from './text';

const PICTURE_NAMES = ['METADATA_BLOCK_PICTURE', 'COVERART'];
const FLAC_COMMENT_BLOCK_TYPE = 4;
const FLAC_LAST_BLOCK_FLAG = 0x80;

function eraseCommentLocation(comment: Buffer): void {
  const name = comment.toString('latin1', 0, comment.indexOf('='));
  const value = comment.subarray(name.length + 1);
  if (PICTURE_NAMES.includes(name.toUpperCase())) {
    const picture = Buffer.from(value.toString('latin1'), 'base64');
    if (applyEdit(picture, eraseEmbeddedLocation)) value.write(picture.toString('base64'));
  } else if (isLocationName(name) || hasCoordinates(value.toString('latin1'))) {
    comment.fill(' ').write('_=');
  }
}

/** `block` holds a vendor string, a count and that many comments, each after its 32-bit length. */
export function eraseVorbisCommentLocation(block: Buffer): void {
  const readInteger = (offset: number): number =>
    offset + 4 <= block.length ? block.readUInt32LE(offset) : 0;
  const countOffset = 4 + readInteger(0);
  let offset = countOffset + 4;
  for (let count = readInteger(countOffset); count > 0 && offset < block.length; count--) {
    const end = offset + 4 + readInteger(offset);
    eraseCommentLocation(block.subarray(offset + 4, end));
    offset = end;
  }
}

export function eraseFlacLocation(file: Buffer): void {
  // An ID3 tag may precede the signature.
  let offset = file.indexOf('fLaC') + 4;
  while (offset + 4 <= file.length) {
    const flags = file.readUInt8(offset);
    const end = offset + 4 + file.readUIntBE(offset + 1, 3);
    if ((flags & ~FLAC_LAST_BLOCK_FLAG) === FLAC_COMMENT_BLOCK_TYPE) {
      eraseVorbisCommentLocation(file.subarray(offset + 4, end));
    }
    if (flags & FLAC_LAST_BLOCK_FLAG) return;
    offset = end;
  }
}

import { IMAGE_SIZES, type Dimensions, type ImageDetails, type ImageSize } from '@crewfolk/contract/images';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export interface ReducedImage {
  image: ImageDetails;
  sizes: Map<ImageSize, Buffer>;
}

interface Encoding {
  crop?: Dimensions;
  quality: number;
  maxBytes?: number;
}

const THUMBNAIL_SHORT_SIDE = 480;
const COVER_WIDTH = 976;
/** A longer picture is a strip or a panorama, and its reduced sizes show only a part of it. */
const MAX_ASPECT_RATIO = 3;
const THUMB_HASH_INPUT_SIZE = 64;
const LIGHT_BACKGROUND = '#ffffff';
const DARK_BACKGROUND = '#1c1c1e';
const MAX_LUMA_ON_LIGHT_BACKGROUND = 190;

const QUALITY_STEP = 15;

/** `maxBytes` keeps a card's avatar and three tiles within 22 KB. */
const ENCODINGS: Record<ImageSize, Encoding> = {
  avatar: { crop: { width: 128, height: 128 }, quality: 65, maxBytes: 4000 },
  card: { crop: { width: 242, height: 176 }, quality: 55, maxBytes: 6000 },
  tile: { crop: { width: 320, height: 320 }, quality: 70 },
  thumbnail: { quality: 80 },
  cover: { crop: { width: COVER_WIDTH, height: 376 }, quality: 65 },
};

/** Returns a colour on which the visible pixels stand out, or `null` if all pixels are opaque. */
function chooseBackgroundColor(rgba: Buffer): string | null {
  let [lumaSum, alphaSum] = [0, 0];
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const alpha = rgba.readUInt8(offset + 3);
    const luma =
      0.299 * rgba.readUInt8(offset) +
      0.587 * rgba.readUInt8(offset + 1) +
      0.114 * rgba.readUInt8(offset + 2);
    lumaSum += luma * alpha;
    alphaSum += alpha;
  }
  if (alphaSum === (rgba.length / 4) * 255) return null;
  return lumaSum > MAX_LUMA_ON_LIGHT_BACKGROUND * alphaSum ? DARK_BACKGROUND : LIGHT_BACKGROUND;
}

function limitShortSide({ width, height }: Dimensions, maxShortSide: number): Dimensions {
  const shortSide = Math.min(width, height);
  const scale = Math.min(1, maxShortSide / shortSide);
  const scaleSide = (side: number): number =>
    Math.round(Math.min(side, shortSide * MAX_ASPECT_RATIO) * scale);
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Lowers the quality until the result fits `maxBytes`. */
async function encodeWebp(image: Sharp, { quality, maxBytes = Infinity }: Encoding): Promise<Buffer> {
  const content = await image.webp({ quality }).toBuffer();
  if (content.length <= maxBytes || quality <= QUALITY_STEP) return content;
  return encodeWebp(image, { quality: quality - QUALITY_STEP, maxBytes });
}

async function computeThumbHash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMB_HASH_INPUT_SIZE, THUMB_HASH_INPUT_SIZE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Encodes the reduced sizes of a stored picture, or of an animation's first frame. */
export async function reduceImage(content: Buffer): Promise<ReducedImage> {
  const source = sharp(content, { autoOrient: true, failOn: 'truncated' });
  const { width, height } = (await source.metadata()).autoOrient;
  // A comic strip is read from its top.
  const position = height > width * MAX_ASPECT_RATIO ? 'top' : 'centre';
  // Decoded once; every size derives from these pixels.
  const { data, info } = await source
    .resize({ ...limitShortSide({ width, height }, COVER_WIDTH), position })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const backgroundColor = chooseBackgroundColor(data);
  const openPixels = (): Sharp =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } }).flatten({
      background: backgroundColor ?? LIGHT_BACKGROUND,
    });

  const sizes = new Map<ImageSize, Buffer>();
  for (const size of IMAGE_SIZES) {
    const { crop = limitShortSide(info, THUMBNAIL_SHORT_SIDE) } = ENCODINGS[size];
    const resized = openPixels().resize({ ...crop, position, withoutEnlargement: true });
    sizes.set(size, await encodeWebp(resized, ENCODINGS[size]));
  }
  return {
    image: { width, height, thumbHash: await computeThumbHash(openPixels()), backgroundColor },
    sizes,
  };
}

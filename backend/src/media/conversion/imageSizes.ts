import { IMAGE_SIZES, type Dimensions, type ImageDetails, type ImageSize } from '@crewfolk/contract/images';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export interface ReducedImage {
  image: ImageDetails;
  sizes: [ImageSize, Buffer][];
}

interface Pixels extends Dimensions {
  data: Buffer;
  channels: OutputInfo['channels'];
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

const WEBP_EFFORT = 2;
const QUALITY_STEP = 15;

/** `maxBytes` keeps a card's avatar and three tiles within 19 KB. */
const ENCODINGS: Record<ImageSize, Encoding> = {
  avatar: { crop: { width: 128, height: 128 }, quality: 65, maxBytes: 4000 },
  card: { crop: { width: 204, height: 176 }, quality: 55, maxBytes: 5000 },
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
  const content = await image.webp({ quality, effort: WEBP_EFFORT }).toBuffer();
  if (content.length <= maxBytes || quality <= QUALITY_STEP) return content;
  return encodeWebp(image, { quality: quality - QUALITY_STEP, maxBytes });
}

async function decodePixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

function openPixels({ data, ...raw }: Pixels): Sharp {
  return sharp(data, { raw });
}

async function computeThumbHash(pixels: Pixels): Promise<string> {
  const { width, height, data } = await decodePixels(
    openPixels(pixels).resize(THUMB_HASH_INPUT_SIZE, THUMB_HASH_INPUT_SIZE, { fit: 'inside' }).ensureAlpha(),
  );
  return Buffer.from(rgbaToThumbHash(width, height, data)).toString('base64');
}

/** Encodes the reduced sizes of a stored picture, or of an animation's first frame. */
export async function reduceImage(content: Buffer): Promise<ReducedImage> {
  const source = sharp(content, { autoOrient: true, failOn: 'truncated' });
  const { width, height } = (await source.metadata()).autoOrient;
  // A comic strip is read from its top.
  const position = height > width * MAX_ASPECT_RATIO ? 'top' : 'centre';
  const cropImage = (image: Sharp, dimensions?: Dimensions): Sharp =>
    image.resize({ ...dimensions, position, withoutEnlargement: true });

  // The file is decoded once. The cover derives from `large`, and every other size from `small`.
  let large = await decodePixels(
    cropImage(source, limitShortSide({ width, height }, COVER_WIDTH)).toColourspace('srgb'),
  );
  const backgroundColor = large.channels === 4 ? chooseBackgroundColor(large.data) : null;
  if (backgroundColor) large = await decodePixels(openPixels(large).flatten({ background: backgroundColor }));
  const small = await decodePixels(
    cropImage(openPixels(large), limitShortSide(large, THUMBNAIL_SHORT_SIDE)).removeAlpha(),
  );

  const encodeSize = async (size: ImageSize): Promise<[ImageSize, Buffer]> => {
    const image = cropImage(openPixels(size === 'cover' ? large : small), ENCODINGS[size].crop);
    return [size, await encodeWebp(image, ENCODINGS[size])];
  };
  const [thumbHash, sizes] = await Promise.all([
    computeThumbHash(small),
    Promise.all(IMAGE_SIZES.map(encodeSize)),
  ]);
  return { image: { width, height, thumbHash, backgroundColor }, sizes };
}

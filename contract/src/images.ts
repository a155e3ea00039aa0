export interface Dimensions {
  width: number;
  height: number;
}

/**
 * The reduced copies of a picture: `avatar` for 48 points, `card` for a tile on a person's card, `tile` for
 * a square of up to about 120 points, `thumbnail` for a chat bubble, and `cover` for a profile's banner.
 */
export const IMAGE_SIZES = ['avatar', 'card', 'tile', 'thumbnail', 'cover'] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];

/** Describes a picture at full size. */
export interface ImageDetails extends Dimensions {
  /** Base64. */
  thumbHash: string;
  /** For a picture with transparency, a colour that contrasts with it. Reduced copies are flattened on it. */
  backgroundColor: string | null;
}

export const MAX_IMAGE_PIXEL_COUNT = 16_000_000;
const MAX_SHORT_SIDE = 2160;
// The largest bitmap side that Android decodes.
const MAX_LONG_SIDE = 32_767;

/** Returns the dimensions at which a picture is stored. A strip or a panorama keeps its short side. */
export function getStoredDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_IMAGE_PIXEL_COUNT / (width * height)),
    MAX_SHORT_SIDE / Math.min(width, height),
    MAX_LONG_SIDE / Math.max(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

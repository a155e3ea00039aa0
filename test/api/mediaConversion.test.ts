import { crc32 } from 'node:zlib';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeAll, describe, expect, test } from 'vitest';
import { createImage, hasExifLocation, readFixture } from '../support/fixtures';
import { downloadBytes } from '../support/media';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

const createCanvas = (width, height, background = '#fff') =>
  sharp({ create: { width, height, channels: 4, background } });
const transferFile = async (content, suffix = '') =>
  downloadBytes(user, (await user.uploadFile(content)).url + suffix);
const readFirstPixel = async (content) => [
  ...(await sharp(content).ensureAlpha().raw().toBuffer()).subarray(0, 4),
];
const addSample = async (owner, content) =>
  owner.call(sampleRoutes.addUpload, { url: (await owner.uploadFile(content)).url });

/** Creates a PNG whose header claims a square of `side` pixels. */
async function createPngHeader(side, options) {
  const png = await createCanvas(8, 8).toColourspace('rgb16').png(options).toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('dimensions', () => {
  test('a comic strip keeps its width', async () => {
    const stored = await transferFile(readFixture('long-strip.png'));
    expect(await sharp(stored).metadata()).toMatchObject({ width: 800, height: 10_000 });
  });

  test.each([
    ['a panorama keeps its height', [9000, 1200], [9000, 1200]],
    ['a photo is limited by its short side', [4000, 3000], [2880, 2160]],
    ['a large panorama is limited to 16 megapixels', [20_000, 1250], [16_000, 1000]],
  ])('%s', async (_description, [width, height], expected) => {
    const stored = await sharp(await transferFile(await createImage({ width, height }))).metadata();
    expect([stored.width, stored.height]).toEqual(expected);
  });

  test("a strip's tile shows its top", async () => {
    const strip = await createCanvas(100, 200, '#000')
      .extend({ bottom: 1800, background: '#fff' })
      .png()
      .toBuffer();
    const [red] = await readFirstPixel(await transferFile(strip, '/tile'));
    expect(red).toBeLessThan(5);
  });
});

describe('transparency', () => {
  const LOGOS = ['transparent-logo.webp', 'transparent-logo.tiff'];

  test.each(LOGOS)('%s stays transparent', async (name) => {
    expect((await readFirstPixel(await transferFile(readFixture(name))))[3]).toBe(0);
  });

  test.each(LOGOS)('the tile of %s has a white background', async (name) => {
    expect(await readFirstPixel(await transferFile(readFixture(name), '/tile'))).toEqual([
      255, 255, 255, 255,
    ]);
  });

  test('a white logo gets a dark background', async () => {
    const logo = await createCanvas(20, 20).extend({ top: 20, background: '#0000' }).png().toBuffer();
    expect((await addSample(user, logo)).image.backgroundColor).toBe('#1c1c1e');
  });

  test('an opaque picture with an alpha channel gets no background', async () => {
    const picture = await createCanvas(1500, 1100).png().toBuffer();
    expect((await addSample(user, picture)).image.backgroundColor).toBeNull();
  });
});

describe('formats', () => {
  test.each([
    ['four-seconds.gif', 'image/gif'],
    ['animated.png', 'image/png'],
    ['take.caf', 'audio/x-caf'],
    ['take-rf64.wav', 'audio/wav'],
  ])('%s is stored unchanged as %s', async (name, expectedMime) => {
    const { url, mime } = await user.uploadFile(readFixture(name));
    expect([mime, (await downloadBytes(user, url)).equals(readFixture(name))]).toEqual([expectedMime, true]);
  });

  test('an animated WebP keeps its frames and loses its location', async () => {
    const frames = await Promise.all(
      ['#000', '#fff'].map((color) => createCanvas(8, 8, color).png().toBuffer()),
    );
    const animation = await sharp(frames, { join: { animated: true } })
      .withExif({ IFD3: { GPSLatitude: '18/1 31/1 13/1' } })
      .webp()
      .toBuffer();
    const stored = await transferFile(animation);
    expect([animation, stored].map(hasExifLocation)).toEqual([true, false]);
    expect((await sharp(stored).metadata()).pages).toBe(2);
  });

  test.each(['fast-start.mp4', 'located.mp4', 'located.mov'])(
    '%s has its index before its samples',
    async (name) => {
      const stored = await transferFile(readFixture(name));
      expect(stored.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
    },
  );

  test('the refusal of an H.264 video with ALAC audio names the audio', async () => {
    await expect(user.uploadFile(readFixture('alac-audio.mov'))).rejects.toMatchObject({
      status: 415,
      message: "That video's audio is in a format we can't use. Export it with AAC audio.",
    });
  });

  test('the advice for an unreadable video names only formats that iPhones play', async () => {
    await expect(user.uploadFile(readFixture('located.mp4').subarray(0, 200))).rejects.toMatchObject({
      message: "That video couldn't be read. Use an MP4 or MOV in H.264 or HEVC.",
    });
  });
});

describe('limits', () => {
  test('a picture over the pixel limit is refused', async () => {
    await expect(user.uploadFile(await createPngHeader(11_000))).rejects.toThrow('over 110 megapixels');
  });

  test('an interlaced PNG over the limit on decoded bytes is refused', async () => {
    await expect(user.uploadFile(await createPngHeader(9000, { progressive: true }))).rejects.toThrow(
      'interlaced',
    );
  });

  test('an animation over the frame limit is refused', async () => {
    const header = Buffer.from('47494638396101000100800000000000ffffff', 'hex');
    const frame = Buffer.from('21f904000a0000002c0000000001000100000202440100', 'hex');
    const gif = Buffer.concat([header, ...Array(3001).fill(frame), Buffer.from(';')]);
    await expect(user.uploadFile(gif)).rejects.toThrow('3,000 frames');
  });

  test("a file that exceeds the converter's memory is refused, and the next upload succeeds", async () => {
    // A lossless WebP of one colour, whose decoder allocates 4 bytes for each of its 10,400 × 10,400 pixels.
    const webp = Buffer.from('5249464614000000574542505650384c080000002f00000000888808', 'hex');
    webp.writeUInt32LE(10_399 + (10_399 << 14), 21);
    await expect(user.uploadFile(webp)).rejects.toThrow('too large or complex');
    expect((await user.uploadFile(await createImage())).mime).toBe('image/jpeg');
  });
});

describe('reduced sizes', () => {
  let owner;
  let sample;

  beforeAll(async () => {
    owner = await server.createUser();
    sample = await addSample(owner, await createCanvas(2000, 1000, '#f00').jpeg().toBuffer());
    await owner.call(profileRoutes.updateMe, { avatarUrl: sample.url });
  });

  test.each([
    ['avatar', 128, 128],
    ['card', 204, 176],
    ['tile', 320, 320],
    ['thumbnail', 960, 480],
    ['cover', 976, 376],
  ])('%s is %i by %i pixels', async (size, width, height) => {
    const content = await downloadBytes(user, `${sample.url}/${size}`);
    expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width, height });
  });

  test("a card's avatar and three tiles of a detailed picture take at most 22 KB", async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 25 };
    const picture = await sharp({ create: { width: 204, height: 176, channels: 3, noise } })
      .png()
      .toBuffer();
    const { url } = await user.uploadFile(picture);
    const [avatar, tile] = await Promise.all(
      ['avatar', 'card'].map((size) => downloadBytes(user, `${url}/${size}`)),
    );
    expect(avatar.length + 3 * tile.length).toBeLessThanOrEqual(22_000);
  });

  test('an unknown size gets 422', async () => {
    expect((await user.downloadFile(`${sample.url}/huge`)).status).toBe(422);
  });

  test('a sample names its tile and its dimensions', () => {
    expect(sample).toMatchObject({
      thumbnailUrl: `${sample.url}/tile`,
      image: { width: 2000, height: 1000 },
    });
  });

  test("the ThumbHash has the picture's colour", () => {
    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(sample.image.thumbHash, 'base64'));
    expect([r, g, b].map(Math.round)).toEqual([1, 0, 0]);
  });

  test('a profile names the large avatar', async () => {
    expect((await user.call(profileRoutes.getProfile, { id: owner.id })).avatarUrl).toBe(
      `${sample.url}/tile`,
    );
  });

  test('a card names the small avatar and the card size', async () => {
    await owner.call(connectionRoutes.request, { id: user.id });
    expect(await user.listAll(connectionRoutes.listReceived)).toMatchObject([
      {
        avatarUrl: `${sample.url}/avatar`,
        thumbnails: [{ url: `${sample.url}/card`, thumbHash: sample.image.thumbHash }],
      },
    ]);
  });
});

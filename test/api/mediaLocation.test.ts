import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { hasLocation, readFixture } from '../support/fixtures';
import { downloadBytes } from '../support/media';
import { setUpServer } from '../support/testServer';

const SOUND_FILES = [
  'memo-with-location.m4a',
  'located-lossless.m4a',
  ...['mp3', 'flac', 'ogg', 'oga', 'opus', 'wav', 'aiff', 'caf'].map((extension) => `located.${extension}`),
];
const PICTURES = ['photo-with-location.jpg', 'located.heic', 'located.avif', 'located.tiff', 'located.png'];
const VIDEOS = ['located.mp4', 'located.mov', 'located.webm', 'located.mkv', 'located-track.mp4'];

const server = setUpServer();
let user;
let threadId;

beforeAll(async () => {
  user = await server.createUser();
  threadId = await connectUsers(user, await server.createUser());
});

const uploadDocument = (name) => user.uploadFile(readFixture(name), name, { threadId, as: 'document' });
const transferDocument = async (name) => downloadBytes(user, (await uploadDocument(name)).url);

test.each(SOUND_FILES)('the public upload %s is served as audio without its location', async (name) => {
  const { url, mime } = await user.uploadFile(readFixture(name));
  expect([mime.split('/')[0], hasLocation(await downloadBytes(user, url))]).toEqual(['audio', false]);
});

test.each([...PICTURES, ...VIDEOS, ...SOUND_FILES])('the document %s loses its location', async (name) => {
  expect([readFixture(name), await transferDocument(name)].map(hasLocation)).toEqual([true, false]);
});

test('a photo sent as a document keeps its pixels', async () => {
  const name = 'photo-with-location.jpg';
  const pixels = await sharp(await transferDocument(name))
    .raw()
    .toBuffer();
  expect(pixels.equals(await sharp(readFixture(name)).raw().toBuffer())).toBe(true);
});

test.each(['located.mov', 'located-lossless.m4a'])('the document %s keeps its samples', async (name) => {
  const original = readFixture(name);
  const start = original.indexOf('mdat') - 4;
  const samples = original.subarray(start, start + original.readUInt32BE(start));
  expect((await transferDocument(name)).indexOf(samples)).toBe(start);
});

test('a document whose location cannot be removed is refused with the reason', async () => {
  await expect(uploadDocument('located.flv')).rejects.toMatchObject({
    status: 415,
    message: expect.stringContaining('records where it was made'),
  });
});

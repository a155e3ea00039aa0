import { readdir, readlink } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES, parseMediaId } from '@crewfolk/contract/media';
import { profileRoutes } from '@crewfolk/contract/profiles';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createPdf } from '../support/chat';
import { createImage, readFixture, VIDEO_LATITUDE } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

const downloadBytes = async (url) => Buffer.from(await (await user.downloadFile(url)).arrayBuffer());

describe('uploads', () => {
  test.each(['jpeg', 'png', 'webp'])('a %s loses its EXIF data', async (format) => {
    const original = await createImage({ format });
    const stored = await downloadBytes((await user.uploadFile(original)).url);
    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  test('a photo is rotated upright', async () => {
    const { url } = await user.uploadFile(await createImage({ width: 64, height: 48, orientation: 6 }));
    expect(await sharp(await downloadBytes(url)).metadata()).toMatchObject({ width: 48, height: 64 });
  });

  test('an image gets a thumbnail', async () => {
    const { url } = await user.uploadFile(await createImage({ width: 2000, height: 1000 }));
    expect(await sharp(await downloadBytes(`${url}/thumbnail`)).metadata()).toMatchObject({ height: 480 });
  });

  test.each([
    ['located.mp4', 'video/mp4'],
    ['located.mov', 'video/quicktime'],
  ])('%s loses its location and keeps its tracks', async (name, mime) => {
    const upload = await user.uploadFile(readFixture(name), name);
    const stored = await downloadBytes(upload.url);
    expect(upload.mime).toBe(mime);
    expect([VIDEO_LATITUDE, 'avc1', 'mp4a'].map((text) => stored.includes(text))).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('a WebM file with Opus audio loses its location and keeps its tracks', async () => {
    const stored = await downloadBytes((await user.uploadFile(readFixture('located.webm'))).url);

    expect([VIDEO_LATITUDE, 'V_VP8', 'A_OPUS'].map((text) => stored.includes(text))).toEqual([
      false,
      true,
      true,
    ]);
  });

  test.runIf(process.platform === 'linux')('a rejected video leaks no file descriptor', async () => {
    await expect(user.uploadFile(readFixture('located.mp4').subarray(0, 200))).rejects.toThrow();

    const descriptors = await readdir('/proc/self/fd');
    const openPaths = await Promise.all(
      descriptors.map((fd) => readlink(`/proc/self/fd/${fd}`).catch(() => '')),
    );
    expect(openPaths.filter((path) => path.startsWith(server.storage.env.MEDIA_DIR))).toEqual([]);
  });

  test('the type comes from the bytes, not the name', async () => {
    expect(await user.uploadFile(readFixture('tone.mp3'), 'photo.jpg')).toMatchObject({ mime: 'audio/mpeg' });
  });

  test.each(['शूट योजना.pdf', encodeURIComponent('शूट योजना.pdf')])(
    'the name %s is kept readable',
    async (name) => {
      expect((await user.uploadFile(createPdf(100), name)).name).toBe('शूट योजना.pdf');
    },
  );

  test('a file of exactly 25 MB is accepted', async () => {
    expect((await user.uploadFile(createPdf(MAX_UPLOAD_BYTES))).sizeBytes).toBe(26_214_400);
  });

  test('one byte more gets 413', async () => {
    await expect(user.uploadFile(createPdf(MAX_UPLOAD_BYTES + 1))).rejects.toMatchObject({ status: 413 });
  });

  test.each([
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['an executable', 'MZ'.padEnd(200, '\0')],
    ['an empty file', ''],
    ['a corrupt JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3])],
    ['a truncated video', readFixture('located.mp4').subarray(0, 200)],
  ])('%s gets 415', async (_description, content) => {
    await expect(user.uploadFile(content)).rejects.toMatchObject({ status: 415 });
  });

  test('a file in another form field is rejected by name', async () => {
    const data = new FormData();
    data.append('photo', new Blob([await createImage()]));
    await expect(user.sendRequest({ method: 'post', url: '/media', data })).rejects.toMatchObject({
      status: 422,
      fields: { file: expect.any(String) },
    });
  });

  test('a download serves byte ranges', async () => {
    const { url } = await user.uploadFile(readFixture('located.mp4'));
    expect((await user.downloadFile(url, { Range: 'bytes=0-1' })).status).toBe(206);
  });
});

describe('avatars', () => {
  test('an avatar survives an edit of another field', async () => {
    const { url } = await user.uploadFile(await createImage());
    await user.call(profileRoutes.updateMe, { avatarUrl: url });
    const { avatarUrl } = await user.call(profileRoutes.updateMe, { bio: 'Edited' });
    expect((await user.downloadFile(avatarUrl)).status).toBe(200);
  });

  test("a removed avatar's files are deleted", async () => {
    const { url } = await user.uploadFile(await createImage());
    await user.call(profileRoutes.updateMe, { avatarUrl: url });
    await user.call(profileRoutes.updateMe, { avatarUrl: null });
    const listFiles = async () => (await readdir(server.storage.env.MEDIA_DIR, { recursive: true })).join();
    await expect.poll(listFiles).not.toContain(parseMediaId(url));
  });

  test("another user's upload cannot be used", async () => {
    const { url } = await user.uploadFile(await createImage());
    const other = await server.createUser();
    await expect(other.call(profileRoutes.updateMe, { avatarUrl: url })).rejects.toMatchObject({
      status: 422,
    });
  });
});

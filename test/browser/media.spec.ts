import { sampleRoutes } from '@crewfolk/contract/samples';
import sharp from 'sharp';
import { connectUsers } from '../support/apiClient';
import { createImage, readFixture } from '../support/fixtures';
import { listOwnSamples } from '../support/samples';
import { chooseFile, getButton, getVisibleText } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';
import { dragTouches } from './support/touch';

const PINCH_OUT = [
  { from: [170, 350], to: [120, 350] },
  { from: [220, 350], to: [270, 350] },
];
const SWIPE_LEFT = [{ from: [350, 350], to: [40, 350] }];
const SWIPE_UP = [{ from: [195, 600], to: [195, 200] }];

let user;

test.beforeEach(async () => {
  user = await createUser({ displayName: 'Mira Joshi' });
});

/** Draws a column of black rings on a transparent background. */
function createLineArt({ width = 800, height = 800, format = 'png' } = {}) {
  const ring = '<circle cx="400" cy="400" r="300" fill="none" stroke="black" stroke-width="24"/>';
  const svg = `<svg width="${width}" height="${height}">
    <pattern id="ring" width="800" height="800" patternUnits="userSpaceOnUse">${ring}</pattern>
    <rect width="100%" height="100%" fill="url(#ring)"/></svg>`;
  return sharp(Buffer.from(svg)).toFormat(format).toBuffer();
}

async function addSample(content, caption) {
  const { url } = await user.uploadFile(content);
  await user.call(sampleRoutes.addUpload, { url, caption });
}

async function openViewer(openApp, caption) {
  const page = await openApp(user, `/people/${user.id}`, { hasTouch: true });
  await getButton(page, caption).click();
  await page.getByRole('button', { name: 'Sample 1:' }).waitFor();
  return page;
}

const getImageBox = (page, name) => page.locator(`img[alt="${name}"][src*="/media/"]`).boundingBox();

/** Uploads through the app's gallery button, and returns the stored picture's metadata. */
async function uploadFromGallery(openApp, format, buffer) {
  const page = await openApp(user, '/me/work');
  await chooseFile(page, 'Photo or video', { name: `art.${format}`, mimeType: `image/${format}`, buffer });
  await getVisibleText(page, '1 of 30 samples').waitFor();
  const [{ imageUrl }] = await listOwnSamples(user);
  return sharp(await (await user.downloadFile(imageUrl)).arrayBuffer()).metadata();
}

test('a strip keeps its width through the app', async ({ openApp }) => {
  const size = { width: 800, height: 10_000 };
  expect(await uploadFromGallery(openApp, 'jpeg', await createImage(size))).toMatchObject(size);
});

test('a WebP keeps its alpha through the app', async ({ openApp }) => {
  const logo = await createLineArt({ format: 'webp' });
  expect(await uploadFromGallery(openApp, 'webp', logo)).toMatchObject({ hasAlpha: true });
});

test('an animation keeps its frames through the app', async ({ openApp }) => {
  const frames = [await createLineArt(), await createImage({ width: 800, height: 800 })];
  const animation = await sharp(frames, { join: { animated: true } })
    .webp()
    .toBuffer();
  expect(await uploadFromGallery(openApp, 'webp', animation)).toMatchObject({ pages: 2 });
});

test('dark line art has a light background in the dark theme', async ({ openApp }) => {
  await addSample(await createLineArt(), 'Logo');
  const page = await openViewer(openApp, 'Logo');
  const { dominant } = await sharp(await page.screenshot({ clip: await getImageBox(page, 'Logo') })).stats();
  expect(dominant.g).toBeGreaterThan(200);
});

test('a strip scrolls at full width', async ({ openApp }) => {
  await addSample(await createLineArt({ height: 10_000 }), 'Comic');
  const page = await openViewer(openApp, 'Comic');
  const { y, width } = await getImageBox(page, 'Comic');
  expect(width).toBe(390);
  await dragTouches(page, SWIPE_UP);
  await expect.poll(async () => (await getImageBox(page, 'Comic')).y).toBeLessThan(y - 300);
  await checkScreen(page, 'viewer-strip');
});

test.describe('with two pictures', () => {
  let page;

  test.beforeEach(async ({ openApp }) => {
    for (const caption of ['First', 'Second']) await addSample(await createLineArt(), caption);
    page = await openViewer(openApp, 'First');
    await getImageBox(page, 'First');
  });

  test('a swipe shows the next one', async () => {
    await dragTouches(page, SWIPE_LEFT);
    await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  });

  test('after a pinch, a swipe pans the zoomed picture', async () => {
    await dragTouches(page, PINCH_OUT);
    const { x, width } = await getImageBox(page, 'First');
    expect(width).toBeGreaterThan(600);
    await dragTouches(page, SWIPE_LEFT);
    await expect.poll(async () => (await getImageBox(page, 'First')).x).toBeLessThan(x - 50);
    await expect(getVisibleText(page, '1 of 2')).toBeVisible();
  });

  test('leaving a zoomed picture resets its zoom', async () => {
    await dragTouches(page, PINCH_OUT);
    await page.getByRole('button', { name: 'Sample 2:' }).click();
    await expect.poll(async () => (await getImageBox(page, 'First')).width).toBe(390);
  });
});

test('a long caption is not truncated', async ({ openApp }) => {
  const caption = 'MOODBOARD WORK FOR A WEDDING FILM. '.repeat(4).trim();
  await addSample(await createLineArt(), caption);
  const page = await openViewer(openApp, caption);
  const text = getVisibleText(page, caption);
  expect(await text.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);
  await checkScreen(page, 'viewer-caption');
});

test('an audio sample shows its duration and seeks', async ({ openApp }) => {
  await addSample(readFixture('silence-100s.flac'), 'Demo take');
  const page = await openViewer(openApp, 'Demo take');
  await expect(getVisibleText(page, '1:40')).toBeVisible();
  await getButton(page, 'Pause').click();
  await page.getByRole('slider', { name: 'Position' }).click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeCloseTo(50, -1);
  await checkScreen(page, 'viewer-audio');
});

test('an unplayable file offers another app', async ({ openApp }) => {
  // Chromium has no CAF demuxer.
  await addSample(readFixture('take.caf'), 'Voice memo');
  const page = await openViewer(openApp, 'Voice memo');
  await expect(getButton(page, 'Open in another app')).toBeVisible();
  await checkScreen(page, 'viewer-unplayable');
});

test('a chat video has a poster and plays', async ({ openApp }) => {
  const threadId = await connectUsers(user, await createUser());
  const page = await openApp(user, `/chats/${threadId}`);
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'Photo or video', {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: readFixture('located.mp4'),
  });
  await expect(getButton(page, 'Open clip.mp4').locator('img[src*="/media/"]')).toBeVisible();
  await checkScreen(page, 'thread-video');

  await getButton(page, 'Open clip.mp4').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await checkScreen(page, 'attachment-video');
});

test('a stalled upload is overtaken and can be cancelled', async ({ openApp }) => {
  const page = await openApp(user, '/me/work');
  await page.route('**/media', () => {}, { times: 1 });
  const buffer = await createLineArt();
  const files = ['first.png', 'second.png'].map((name) => ({ name, mimeType: 'image/png', buffer }));
  await chooseFile(page, 'Photo or video', files);
  await expect(getVisibleText(page, '1 of 30 samples')).toBeVisible();
  await checkScreen(page, 'portfolio-upload');

  const failedRequest = page.waitForEvent('requestfailed');
  await getButton(page, 'Cancel first.png').click();
  expect((await failedRequest).url()).toMatch(/\/media$/);
});

test('a tile shows its ThumbHash while its picture loads', async ({ openApp }) => {
  await addSample(await createImage(), 'Violet');
  const page = await openApp(user);
  await page.route('**/media/**', () => {});
  await page.goto(`/people/${user.id}`);
  await expect(getButton(page, 'Violet').locator('img[src^="data:"]')).toBeVisible();
});

test('a profile loads only the cover and tile sizes', async ({ openApp }) => {
  await addSample(await createImage(), 'Violet');
  const [{ imageUrl }] = await listOwnSamples(user);
  const page = await openApp(user, `/people/${user.id}`);
  const images = page.locator('img[src*="/media/"]');
  await expect
    .poll(() => images.evaluateAll((nodes) => nodes.map(({ src }) => new URL(src).pathname)))
    .toEqual([`${imageUrl}/cover`, `${imageUrl}/tile`]);
});

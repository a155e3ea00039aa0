import { createUniqueName } from '../support/apiClient';
import { createImage } from '../support/fixtures';
import { getPostUrl, pastePosts } from '../support/samples';
import {
  chooseFile,
  getButton,
  getCard,
  getOpenedUrl,
  getTextbox,
  getVisibleText,
  searchFor,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

let artist;

test.beforeEach(async () => {
  artist = await createUser({ displayName: 'Isha Kamat', disciplines: ['makeup_artist'] });
});

test('pasted links get previews, and another user finds the profile by one of them', async ({ openApp }) => {
  const [first, second] = [createUniqueName('A'), createUniqueName('B')];
  const page = await openApp(artist, `/people/${artist.id}`);
  await getButton(page, 'Add Instagram posts').click();
  await getTextbox(page, 'Instagram links').fill(
    `Bridal looks: ${getPostUrl(first)}?igsh=abc, instagram.com/reel/${second} instagram.com/reel/private_1 instagram.com/stories/isha/1`,
  );
  await expect(page.getByRole('article')).toHaveText([/Post by @/, /Reel by @/, /private or deleted/]);
  await checkScreen(page, 'instagram-add');
  await getButton(page, 'Done · 3 added').click();
  await checkScreen(page, 'profile-own');

  const seekerPage = await openApp(await createUser());
  await searchFor(seekerPage, `look at this https://m.instagram.com/p/${second}/?utm_source=ig`);
  const card = getCard(seekerPage, 'Isha Kamat');
  await expect(getButton(card, 'Connect')).toBeVisible();
  await expect(card.locator('img[src*="/media/"]').first()).toHaveJSProperty('naturalWidth', 204);
});

test('Paste from clipboard saves the copied link', async ({ openApp }) => {
  const page = await openApp(artist, '/me/instagram');
  await page.evaluate((url) => navigator.clipboard.writeText(url), getPostUrl(createUniqueName()));
  await getButton(page, 'Paste from clipboard').click();
  await expect(getButton(page, 'Done · 1 added')).toBeVisible();
});

test('a pasted profile link offers to set the handle', async ({ openApp }) => {
  const page = await openApp(artist, `/people/${artist.id}`);
  await getButton(page, 'Add Instagram posts').click();
  await getTextbox(page, 'Instagram links').fill('https://instagram.com/Isha.Faces?igsh=abc');
  await getButton(page, 'Use @isha.faces as my Instagram').click();
  await getButton(page, 'Done').click();
  expect(await getOpenedUrl(page, getButton(page, 'Open @isha.faces on Instagram'))).toBe(
    'https://www.instagram.com/isha.faces/',
  );
});

test('a failed save keeps the pasted text', async ({ openApp }) => {
  const page = await openApp(artist, '/me/instagram');
  await page.route('**/me/samples/instagram', (route) => route.abort());
  await getTextbox(page, 'Instagram links').fill(getPostUrl('Unsaved'));
  await expect(page.getByRole('alert')).toHaveText("Can't reach the server, try again");
  await expect(getTextbox(page, 'Instagram links')).toHaveValue(getPostUrl('Unsaved'));
});

test("a plain card takes its owner's cover and caption", async ({ openApp }) => {
  await pastePosts(artist, ['private_2']);
  const page = await openApp(artist, '/me/work');
  await page.getByRole('button', { name: /Add your own cover/ }).click();
  await checkScreen(page, 'sample-edit');
  await chooseFile(page, 'Add a cover', {
    name: 'cover.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(),
  });
  await getButton(page, 'Change cover').waitFor();
  await getTextbox(page, 'Caption').fill('Haldi morning');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('article').filter({ hasText: 'Haldi morning' }).locator('img[src*="/media/"]'),
  ).toBeVisible();
});

test('the viewer pages through the work and opens it on Instagram', async ({ openApp }) => {
  const meera = await signInAsDemoUser('meera');
  const page = await openApp(await signInAsDemoUser('rhea'), `/people/${meera.id}`);
  await page.getByRole('heading', { name: 'Work' }).waitFor();
  await checkScreen(page, 'profile');
  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .nth(1)
    .click();
  await getVisibleText(page, '2 of 10').waitFor();
  await page.getByRole('button', { name: 'Sample 3:' }).click();
  await expect(getVisibleText(page, '3 of 10')).toBeVisible();
  await expect(page.locator('img[alt="Tatkaar over a breakbeat"][src*="/media/"]')).toBeInViewport({
    ratio: 0.9,
  });
  await checkScreen(page, 'sample-viewer');

  expect(await getOpenedUrl(page, getButton(page, 'Open on Instagram'))).toMatch(
    /^https:\/\/www\.instagram\.com\/(reel|p)\/Demo-meera-/,
  );
});

import { writeFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@crewfolk/contract/media';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { createImage, readFixture } from '../support/fixtures';
import { getPostUrl, listOwnSamples, pastePosts } from '../support/samples';
import { chooseFile, getButton, getTextbox, getVisibleText } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';

let user;

test.beforeEach(async () => {
  user = await createUser({ displayName: 'सायली Venkataraman Subramaniam-Deshpande' });
});

const createPhoto = async () => ({ name: 'shoot.jpg', mimeType: 'image/jpeg', buffer: await createImage() });

test('an edit shows on the profile', async ({ openApp }) => {
  const page = await openApp(user, `/people/${user.id}`);
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Bio').fill('Murals and signboards');
  await checkScreen(page, 'profile-edit');
  await getTextbox(page, 'Hashtags').fill('#Mural, भित्तिचित्र');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['#mural', '#भित्तिचित्र']);
  await checkScreen(page, 'profile-empty');
});

test('"How people find you" drops a hint once it is followed', async ({ openApp }) => {
  const page = await openApp(user, '/me/edit');
  await expect(page.getByText('Add your Instagram')).toBeVisible();
  await getTextbox(page, 'Instagram (optional)').fill('instagram.com/Wall.Works');
  await expect(page.getByRole('article')).toContainText('@wall.works');
  await expect(page.getByText('Add your Instagram')).toBeHidden();
});

test('saving keeps a field that changed on another device', async ({ openApp }) => {
  const page = await openApp(user, '/me/edit');
  await getTextbox(page, 'Bio').fill('Typed here');
  await page.getByRole('checkbox', { name: 'Writer' }).click();
  await user.call(profileRoutes.updateMe, { instagramHandle: 'set.elsewhere' });
  await expect(getTextbox(page, 'Instagram (optional)')).toHaveValue('set.elsewhere');

  await getButton(page, 'Save').click();

  await expect
    .poll(() => user.call(profileRoutes.getMe))
    .toMatchObject({
      bio: 'Typed here',
      disciplines: ['artist', 'writer'],
      instagramHandle: 'set.elsewhere',
    });
});

test('leaving with unsaved changes asks first', async ({ openApp }) => {
  const page = await openApp(user, '/me/edit');
  await getTextbox(page, 'Bio').fill('Unsaved');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Bio')).toHaveValue('Unsaved');
});

test('an avatar is uploaded from the gallery', async ({ openApp }) => {
  const page = await openApp(user, '/me/edit');
  await chooseFile(page, 'Add a photo', await createPhoto());
  await expect(getButton(page, 'Change photo')).toBeVisible();
});

test('a failed upload can be retried', async ({ openApp }) => {
  const page = await openApp(user, '/me/work');
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await chooseFile(page, 'Photo or video', await createPhoto());
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, '1 of 30 samples')).toBeVisible();
});

for (const [description, content, expectedMessage] of [
  ['too large', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'over 25 MB'],
  ['of a disallowed type', Buffer.from('plain text'), "isn't allowed"],
]) {
  test(`a file that is ${description} shows the reason`, async ({ openApp }, testInfo) => {
    const path = testInfo.outputPath('script.pdf');
    await writeFile(path, content);
    const page = await openApp(user, '/me/work');
    await chooseFile(page, 'PDF or audio', path);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('denied photo access shows an explanation and a Settings button', async ({ openApp }) => {
  const page = await openApp(user, '/me/work');
  await page.evaluate(() => localStorage.setItem('dev:photoAccess', 'denied'));
  await getButton(page, 'Photo or video').click();
  await expect(
    getButton(page.getByRole('dialog', { name: 'Photo access is off' }), 'Open Settings'),
  ).toBeVisible();
});

test('an uploaded video plays inline in the grid', async ({ openApp }) => {
  const page = await openApp(user, `/people/${user.id}`);
  await getButton(page, 'Add or edit').click();
  await chooseFile(page, 'Photo or video', {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: readFixture('located.mp4'),
  });
  await getVisibleText(page, '1 of 30 samples').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Video').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test('samples can be reordered', async ({ openApp }) => {
  await pastePosts(user, ['OrderA', 'OrderB', 'OrderC']);
  const page = await openApp(user, '/me/work');
  await page.getByRole('article').first().waitFor();
  await checkScreen(page, 'portfolio');
  await page
    .getByRole('button', { name: /^Move or remove/ })
    .last()
    .click();
  await getButton(page, 'Move to the top').click();
  await expect.poll(async () => (await listOwnSamples(user))[0].url).toBe(getPostUrl('OrderC'));
});

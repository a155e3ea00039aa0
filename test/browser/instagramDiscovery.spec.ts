import { connectionRoutes } from '@crewfolk/contract/connections';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { DEMO_REEL_URL, devRoutes } from '../../dev/devRoutes';
import { connectUsers, createUniqueName } from '../support/apiClient';
import { listMessages, sendChatMessage } from '../support/chat';
import { createImage } from '../support/fixtures';
import { createGroup } from '../support/groups';
import { getPostUrl, listOwnSamples, pastePosts } from '../support/samples';
import {
  chooseFile,
  getButton,
  getCard,
  getOpenedUrl,
  getTextbox,
  getVisibleText,
  pressButtons,
  searchFor,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

let user;
let instagramHandle;

test.beforeEach(async () => {
  instagramHandle = createUniqueName('mitali.');
  user = await createUser({ displayName: 'Mitali Rane', disciplines: ['dancer'], instagramHandle });
});

async function publishPost(caption) {
  const code = createUniqueName('Post');
  await user.call(devRoutes.setInstagramPost, { code, author: instagramHandle, caption });
  return getPostUrl(code);
}

async function signInAsRhea(page) {
  await getButton(page, 'rhea@crewfolk.test').click();
}

test.describe('a pasted reel', () => {
  test('shows its preview, author, credits and those who show it', async ({ openApp }) => {
    const page = await openApp(user);
    await searchFor(page, `${DEMO_REEL_URL}?igsh=tracker`);
    await expect(page.getByText('Reel by @meera.tatkaar.x108')).toBeVisible();
    await expect(page.getByRole('heading')).toHaveText([
      'Posted by',
      'Credited in the caption',
      'Also shows this post',
      'Not found on Crewfolk',
    ]);
    await checkScreen(page, 'post-lookup');
  });

  test('fills in live, and its author can be asked on the spot', async ({ openApp }) => {
    const page = await openApp(await createUser());
    await searchFor(page, await publishPost('First light'));
    await getButton(getCard(page, 'Mitali Rane'), 'Connect').click();
    await expect
      .poll(() => user.listAll(connectionRoutes.listReceived))
      .toMatchObject([{ foundUnder: 'Instagram' }]);
  });

  test("invites someone who is not a member with the searcher's link", async ({ openApp }) => {
    const page = await openApp(user);
    await searchFor(page, DEMO_REEL_URL);
    await page.getByRole('button', { name: /^Invite @/ }).click();
    await expect(page.getByRole('status')).toContainText(`/@${user.handle}`);
  });
});

test.describe('confirming a handle', () => {
  let page;

  test.beforeEach(async ({ openApp }) => {
    await createUser({ instagramHandle });
    page = await openApp(user, '/notifications');
    await page.getByText('Another member lists').click();
  });

  async function submitPost(caption) {
    await getTextbox(page, 'Post link').fill(await publishPost(caption));
    await getButton(page, 'Confirm').click();
  }

  test('succeeds with the line in a caption', async () => {
    await getButton(page, 'Copy the line').click();
    await submitPost(await page.evaluate(() => navigator.clipboard.readText()));
    await expect(page.getByText(`@${instagramHandle} is confirmed as yours`)).toBeVisible();
  });

  test('says what a post lacks', async () => {
    await submitPost('No line here');
    await expect(page.getByRole('alert')).toContainText("doesn't have your line");
    await checkScreen(page, 'confirm-handle');
  });
});

test.describe('a shared link', () => {
  async function launchWithShare(openApp, signedInUser) {
    const page = await openApp(signedInUser);
    await page.getByText('Crewfolk', { exact: true }).waitFor();
    await page.evaluate(
      (text) => localStorage.setItem('dev:sharedText', text),
      `Look ${DEMO_REEL_URL}?igsh=tracker`,
    );
    await page.reload();
    return page;
  }

  test('survives a restart and signing in, and finds who made it', async ({ openApp }) => {
    const page = await launchWithShare(openApp);
    await getButton(page, 'Send code').waitFor();
    await page.reload();
    await signInAsRhea(page);
    await getVisibleText(page, 'Reel by').waitFor();
    await checkScreen(page, 'shared-link');
    await getButton(page, 'Find who made it').click();
    await expect(page.getByRole('heading', { name: 'Posted by' })).toBeVisible();
  });

  test('is added to the work', async ({ openApp }) => {
    await getButton(await launchWithShare(openApp, user), 'Add to my work').click();
    await expect.poll(() => listOwnSamples(user)).toMatchObject([{ url: DEMO_REEL_URL }]);
  });

  test('is sent in a chat without its tracker', async ({ openApp }) => {
    const threadId = await connectUsers(user, await createUser({ displayName: 'Omkar Sawant' }));
    const page = await openApp(user, '/', { viewport: { width: 1200, height: 800 } });
    await pressButtons(page, ['Play a share from Instagram', 'Send in a chat']);
    await page.getByRole('dialog').getByText('Omkar Sawant').click();
    await expect.poll(() => listMessages(user, threadId)).toMatchObject([{ body: DEMO_REEL_URL }]);
  });
});

test.describe('a profile link', () => {
  test('is copied from Share profile', async ({ openApp }) => {
    const meera = await signInAsDemoUser('meera');
    const page = await openApp(meera, `/people/${meera.id}`);
    await getButton(page, 'Share profile').click();
    await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
    await checkScreen(page, 'share-profile');
    await getButton(page, 'Copy link').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${process.env.API_URL}/@meera`);
  });

  test('leads to the profile with Connect in view after signing in', async ({ openApp }) => {
    const page = await openApp(undefined, `/@${user.handle}`);
    await signInAsRhea(page);
    await expect(page.getByRole('heading', { name: 'Mitali Rane' })).toBeVisible();
    await expect(getButton(page, 'Connect')).toBeInViewport();
  });

  test('shows the profile in a browser once its owner turns that on', async ({ openApp }) => {
    const page = await openApp(user, `/people/${user.id}/share`);
    await page.getByRole('switch').click();
    await expect.poll(() => user.call(profileRoutes.getMe)).toMatchObject({ isPublic: true });
    await page.goto(`${process.env.API_URL}/@${user.handle}`);
    await expect(page.getByRole('heading', { name: 'Mitali Rane' })).toBeVisible();
  });

  for (const [name, handle] of Object.entries({ 'web-profile': 'meera', 'web-closed': 'tara' })) {
    test(`offers the app on the page ${name}`, async ({ page }) => {
      await page.goto(`${process.env.API_URL}/@${handle}`);
      await expect(page.getByRole('link', { name: 'Open in Crewfolk' })).toBeVisible();
      await checkScreen(page, name);
    });
  }
});

test('posts without previews get their titles and covers in one step', async ({ openApp }) => {
  const page = await openApp(user, '/me/instagram');
  await getTextbox(page, 'Instagram links').fill(
    ['notFound_a', 'notFound_b', 'notFound_c'].map(getPostUrl).join(' '),
  );
  await expect(page.getByText('This post is private or deleted')).toHaveCount(3);
  await getButton(page, 'Done · 3 added').click();
  await getTextbox(page, 'Title 3').fill('Night drive');
  const buffer = await createImage();
  await chooseFile(
    page,
    'Choose 3 covers, in order',
    ['a.jpg', 'b.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer })),
  );
  await getButton(page, 'Choose a cover').waitFor();
  await checkScreen(page, 'titles-and-covers');
  await getButton(page, 'Save').click();

  const withCover = { coverUrl: expect.any(String) };
  await expect
    .poll(() => listOwnSamples(user))
    .toMatchObject([withCover, withCover, { coverUrl: null, caption: 'Night drive' }]);
});

test('the editor says that a deleted post is gone', async ({ openApp }) => {
  const [{ sample }] = await pastePosts(user, ['notFound_d']);
  const page = await openApp(user, `/me/work/${sample.id}`);
  await expect(page.getByText('This post is private or deleted.')).toBeVisible();
});

test.describe('in a message', () => {
  let page;

  test.beforeEach(async ({ openApp }) => {
    const friend = await createUser({ displayName: 'Omkar Sawant' });
    const threadId = await connectUsers(friend, user);
    await sendChatMessage(friend, threadId, { body: `Ask @kabir about ${DEMO_REEL_URL}` });
    page = await openApp(user, `/chats/${threadId}`);
  });

  test('a post shows its preview card, which leads to its makers', async () => {
    await expect(page.getByText('Rooftop cypher, one take')).toBeVisible();
    await checkScreen(page, 'chat-links');
    await getButton(page, 'Who made it').click();
    await expect(page.getByRole('heading', { name: 'Posted by' })).toBeVisible();
  });

  test('an @handle finds its member', async () => {
    await page.getByRole('link', { name: '@kabir' }).click();
    await expect(getCard(page, 'Kabir Deshmukh')).toBeVisible();
  });
});

test('a link in an idea opens', async ({ openApp }) => {
  const { id } = await createGroup(user);
  await user.call(ideaRoutes.create, { id, text: `Like this (${DEMO_REEL_URL}).` });
  const page = await openApp(user, `/groups/${id}`);
  await page.getByRole('tab', { name: 'Ideas' }).click();
  expect(await getOpenedUrl(page, page.getByRole('link', { name: DEMO_REEL_URL }))).toBe(DEMO_REEL_URL);
});

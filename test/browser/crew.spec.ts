import { connectionRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import { DEMO_REEL_URL } from '../../dev/devRoutes';
import { connectUsers } from '../support/apiClient';
import { sendChatMessage } from '../support/chat';
import { listInviteNotifications } from '../support/groups';
import { listOwnSamples } from '../support/samples';
import {
  getButton,
  getCard,
  getSearchBox,
  getTextbox,
  getVisibleText,
  pressButtons,
  scrollList,
  searchFor,
  selectTab,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

let director;

test.beforeEach(async () => {
  director = await createUser({ displayName: 'Asha Desai', disciplines: ['filmmaker'], city: 'Thane' });
});

async function createSavedUsers(names) {
  const users = await Promise.all(names.map((displayName) => createUser({ displayName })));
  const [shortlist] = await Promise.all(
    users.map(({ id }) => director.call(shortlistRoutes.savePerson, { id })),
  );
  return { users, shortlist };
}

test.describe('a result', () => {
  let page;
  let card;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp(director);
    await searchFor(page, 'DOP near me for a music video');
    card = page.getByRole('article').first();
  });

  test('shows the craft, the confirmed handle and three samples', async () => {
    await expect(card).toContainText('Cinematographer · Filmmaker · Naupada, Thane');
    await expect(card.getByRole('img', { name: 'Confirmed as theirs' })).toBeVisible();
    await expect(card.getByRole('button', { name: / by Sagar/ })).toHaveCount(3);
    await checkScreen(page, 'search-cards');
  });

  test('opens the viewer, which steps to the next person and connects', async () => {
    const secondName = await page.getByRole('article').nth(1).getAttribute('aria-label');
    await card.getByRole('button', { name: 'See work' }).click();
    await getButton(page, 'Next person').click();
    await getButton(page, 'Open on Instagram').waitFor();
    await checkScreen(page, 'viewer');
    await pressButtons(page, ['Connect', 'Close']);
    await expect(getButton(getCard(page, secondName), 'Requested')).toBeVisible();
  });

  test('is saved in one tap, and can be moved to a new shortlist', async () => {
    await card.getByRole('button', { name: /^Save/ }).click();
    await pressButtons(page, ['Change', 'New shortlist']);
    await getTextbox(page, 'Name').fill('Monsoon video');
    await getButton(page, 'Create').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Monsoon video/]);
    await checkScreen(page, 'shortlist-chooser');
  });

  test('leads to more like it', async () => {
    await card.getByRole('button', { name: 'More options' }).click();
    await getButton(page, 'More like this').click();
    await expect(getButton(page, 'Remove Like @sagar.rolls')).toBeVisible();
  });

  test('keeps a long prompt in view', async () => {
    await searchFor(
      page,
      'mujhe ek cameraman chahiye thane mein, for a music video that we shoot in February',
    );
    await expect(getButton(page, 'Remove Thane')).toBeVisible();
    expect(await getSearchBox(page).evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
    await checkScreen(page, 'search-long-prompt');
  });
});

test('plain tiles count as work on a card', async ({ openApp }) => {
  const page = await openApp(director);
  await searchFor(page, '@kevin.cuts');
  await expect(page.getByRole('article')).toContainText('Night drive, one take');
  await checkScreen(page, 'search-plain-tiles');
});

test("the viewer marks another account's post and names the others on it", async ({ openApp }) => {
  const yash = await signInAsDemoUser('bboy_yash');
  const sample = (await listOwnSamples(yash)).find(({ url }) => url === DEMO_REEL_URL);
  const page = await openApp(director, `/people/${yash.id}/work/${sample.id}`);
  await expect(page.getByText("Not Yash's account")).toBeVisible();
  await expect(page.getByText(/Also on this post: Meera.* and \d+ more/)).toBeVisible();
});

test('five saved people are asked and grouped in six taps and one note', async ({ openApp }) => {
  const { users } = await createSavedUsers(['Omkar', 'Farah', 'Veer', 'Zoya', 'Kabir']);
  const page = await openApp(director);
  await getCard(page, 'My crew').click();
  await getButton(page, 'Ask 5 people').click();
  await page.getByRole('textbox').fill('Monsoon video, 12 to 14 February');
  await checkScreen(page, 'shortlist-ask');
  await getButton(page, 'Send 5 requests').click();
  await expect(page.getByText('5 requests sent')).toBeVisible();
  for (const user of users) await user.call(connectionRoutes.accept, { id: director.id });
  await pressButtons(page, ['Start group with 5', 'Start group']);

  await expect(page.getByRole('tab', { name: 'Ideas' })).toBeVisible();
  expect((await Promise.all(users.map(listInviteNotifications))).flat()).toHaveLength(5);
});

test('a shortlist says who could not be asked', async ({ openApp }) => {
  const { users, shortlist } = await createSavedUsers(['Omkar', 'Farah']);
  const page = await openApp(director, `/shortlists/${shortlist.id}/ask`);
  await getButton(page, 'Send 2 requests').waitFor();
  await director.call(connectionRoutes.request, { id: users[0].id });
  await users[0].call(connectionRoutes.decline, { id: director.id });
  await getButton(page, 'Send 2 requests').click();
  await expect(page.getByRole('alert')).toHaveText("1 request sent. 1 person couldn't be asked.");
});

test('someone who accepts later is invited in one tap', async ({ openApp }) => {
  const { users, shortlist } = await createSavedUsers(['Omkar', 'Farah']);
  await connectUsers(director, users[0]);
  await director.call(shortlistRoutes.startGroup, { id: shortlist.id });
  const page = await openApp(director, `/shortlists/${shortlist.id}`);
  await connectUsers(director, users[1]);
  await getButton(getCard(page, 'Farah'), 'Invite').click();
  await expect(getCard(page, 'Farah')).toContainText('Invited to the group');
});

test('a shortlist groups people by craft, with their notes', async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser('rhea'));
  await getCard(page, 'Monsoon video').click();
  await expect(page.getByRole('heading', { name: 'Cinematographers' })).toBeVisible();
  await expect(page.getByText('Free 12 to 14 Feb, has own kit')).toBeVisible();
  await checkScreen(page, 'shortlist');
});

test('the note dialog offers the last note', async ({ openApp }) => {
  const [first, second] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(director, `/people/${first.id}`);
  await pressButtons(page, ['Connect', 'Add a note']);
  await getTextbox(page, 'Note').fill('Free in May?');
  await getButton(page, 'Save note').click();
  await page.getByText('Note added').waitFor();
  await page.goto(`/people/${second.id}`);
  await pressButtons(page, ['Connect', 'Add a note']);
  await page.getByText('Use your last note').click();
  await expect(getTextbox(page, 'Note')).toHaveValue('Free in May?');
});

test('Invite to group offers a new group', async ({ openApp }) => {
  const friend = await createUser();
  await connectUsers(director, friend);
  const page = await openApp(director, `/people/${friend.id}`);
  await pressButtons(page, ['Invite to group', 'New group']);
  await getTextbox(page, 'Group name').fill('Short film');
  await getButton(page, 'Create and invite').click();
  await expect.poll(() => listInviteNotifications(friend)).toMatchObject([{ subject: 'Short film' }]);
});

test('Search offers members nearby, with Connect at hand', async ({ openApp }) => {
  const page = await openApp(director);
  await expect(page.getByRole('heading', { name: 'Near Thane' })).toBeVisible();
  await getButton(page, 'Connect').first().click();
  await expect.poll(() => director.listAll(connectionRoutes.listSent)).toHaveLength(1);
});

test('Finish your card stays dismissed after a restart', async ({ openApp }) => {
  const page = await openApp(director);
  await getButton(page, 'Dismiss Finish your card').click();
  await page.reload();
  await page.getByRole('heading', { name: 'Near Thane' }).waitFor();
  await expect(page.getByText('Finish your card')).toHaveCount(0);
});

test.describe('a request from a new account', () => {
  const sendRequest = async (note) =>
    (await createUser({ displayName: 'Veer Patil' })).call(connectionRoutes.request, {
      id: director.id,
      note,
    });

  test('says what its sender lacks', async ({ openApp }) => {
    await sendRequest();
    await expect(getCard(await openApp(director, '/connections'), 'Veer Patil')).toContainText(
      'Joined this week · No work yet · No mutual connections',
    );
  });

  test('fits the screen with 100 line breaks in its note', async ({ openApp }) => {
    await sendRequest('a\n'.repeat(100));
    await expect(getButton(await openApp(director, '/connections'), 'Accept')).toBeInViewport();
  });

  test('opens from its toast on another tab', async ({ openApp }) => {
    const page = await openApp(director, '/connections');
    await selectTab(page, 'Connected');
    await page.getByText('No connections yet').waitFor();
    await sendRequest();
    await getButton(page, 'View').click();
    await expect(getCard(page, 'Veer Patil')).toBeVisible();
  });
});

test('a new chat offers Block and Report until the user replies', async ({ openApp }) => {
  const sender = await createUser();
  const threadId = await connectUsers(sender, director);
  await sendChatMessage(sender, threadId);
  const page = await openApp(director, `/chats/${threadId}`);
  await expect(getButton(page, 'Block')).toBeVisible();
  await getTextbox(page, 'Message').fill('Hi');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Report')).toHaveCount(0);
});

test('a toast stays clear of the newest message', async ({ openApp }) => {
  const threadId = await connectUsers(await createUser(), director);
  const page = await openApp(director, `/chats/${threadId}`);
  await getTextbox(page, 'Message').waitFor();
  await sendChatMessage(director, threadId, { body: 'Newest' });
  const messageBox = await getVisibleText(page, 'Newest').boundingBox();
  await (await createUser()).call(connectionRoutes.request, { id: director.id });
  const toastBox = await page.getByRole('status').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(messageBox.y);
});

test('Settings limits who can ask to connect', async ({ openApp }) => {
  const page = await openApp(director, '/settings');
  await page.getByRole('radio', { name: /^People you follow/ }).click();
  await expect.poll(() => director.call(profileRoutes.getMe)).toMatchObject({ requestAudience: 'network' });
});

test("a scrolled profile's header becomes a bar with the name", async ({ openApp }) => {
  const kabir = await signInAsDemoUser('kabir');
  const page = await openApp(director, `/people/${kabir.id}`, { viewport: { width: 320, height: 640 } });
  await page.getByRole('heading', { name: 'Work' }).waitFor();
  await scrollList(page, 200);
  await expect(page.getByRole('heading', { name: 'Kabir Deshmukh' })).toHaveCount(2);
});

import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { connectUsers, createUniqueName } from '../support/apiClient';
import { buildEventTimes, createEvent, createListing } from '../support/catalog';
import { sendAttachment, sendChatMessage } from '../support/chat';
import { createImage } from '../support/fixtures';
import { createGroup, inviteUsers, removeMember, updateGroup } from '../support/groups';
import {
  getButton,
  getSearchBox,
  getVisibleText,
  pressButtons,
  searchFor,
  selectTab,
} from './support/actions';
import { createUser, expect, test } from './support/fixtures';
import { holdNextRequest } from './support/network';

let viewer;
let other;

test.beforeEach(async () => {
  viewer = await createUser();
  other = await createUser({ displayName: 'Kabir Rao' });
});

async function openResults(openApp) {
  const page = await openApp(viewer);
  await searchFor(page, 'drummer in Pune');
  await expect(getButton(page, 'Remove Pune')).toBeVisible();
  return page;
}

test('a slow search shows that it is loading, and nothing of the previous one', async ({ openApp }) => {
  const page = await openResults(openApp);
  await holdNextRequest(page, 'GET', '/search/people');
  await getSearchBox(page).fill('dancer');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect(getButton(page, 'Remove Pune')).toHaveCount(0);
});

test('an offline search says so in place of the previous results', async ({ openApp }) => {
  const page = await openResults(openApp);
  await page.context().setOffline(true);
  await searchFor(page, 'dancer');

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a closed listing is gone after a tab switch', async ({ openApp }) => {
  const { id, title } = await createListing(other, { title: createUniqueName('Gig ') });
  const page = await openApp(viewer, '/market');
  await expect(getVisibleText(page, title)).toBeVisible();
  await other.call(listingRoutes.close, { id });

  for (const name of [/Groups/, /Market/]) await page.getByRole('tab', { name }).click();
  await expect(page.getByText(title)).toHaveCount(0);
});

test('a cancelled event is gone after Back', async ({ openApp }) => {
  const { id, title } = await createEvent(other, { title: createUniqueName('Jam '), ...buildEventTimes(1) });
  const page = await openApp(viewer, '/events');
  await expect(getVisibleText(page, title)).toBeVisible();
  await other.call(eventRoutes.cancel, { id });

  await pressButtons(page, ['Connections', 'Back']);
  await expect(page.getByText(title)).toHaveCount(0);
});

test('an open invitation follows its group', async ({ openApp }) => {
  const group = await createGroup(other);
  await inviteUsers(other, group, [viewer]);
  const page = await openApp(viewer, `/groups/${group.id}/invitation`);
  await expect(getVisibleText(page, 'Music video')).toBeVisible();

  await updateGroup(other, group, { name: 'Short film' });
  await expect(getVisibleText(page, 'Short film')).toBeVisible();
  await removeMember(other, group, viewer);
  await expect(getButton(page, 'Accept')).toHaveCount(0);
});

async function expectNameAfterUnblock(page) {
  await expect(getVisibleText(page, 'Kabir Rao')).toBeVisible();
  await other.call(blockRoutes.block, { id: viewer.id });
  await expect(getVisibleText(page, 'Deleted user')).toBeVisible();
  await other.call(blockRoutes.unblock, { id: viewer.id });
  await expect(getVisibleText(page, 'Kabir Rao')).toBeVisible();
}

test('Chats names a person again after they unblock', async ({ openApp }) => {
  await sendChatMessage(viewer, await connectUsers(viewer, other));
  await expectNameAfterUnblock(await openApp(viewer, '/chats'));
});

test('Tasks names a person again after they unblock', async ({ openApp }) => {
  const { id } = await createGroup(viewer, [other]);
  await viewer.call(taskRoutes.create, { id, title: 'Book the studio', assigneeId: other.id });
  const page = await openApp(viewer, `/groups/${id}`);
  await selectTab(page, 'Tasks');
  await expectNameAfterUnblock(page);
});

for (const [cause, removePhoto] of [
  ['it is deleted', ({ message }) => other.call(chatRoutes.deleteMessage, { id: message.id })],
  ['access ends', ({ group }) => removeMember(other, group, viewer)],
]) {
  test(`an open photo closes when ${cause}`, async ({ openApp }) => {
    const group = await createGroup(other, [viewer]);
    const message = await sendAttachment(other, group.threadId, {
      content: await createImage(),
      name: 'set.jpg',
      as: 'media',
    });
    const page = await openApp(viewer, `/groups/${group.id}`);
    await page.getByRole('button', { name: 'Open set' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await removePhoto({ group, message });
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

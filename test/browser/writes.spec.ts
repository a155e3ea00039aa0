import { connectionRoutes } from '@crewfolk/contract/connections';
import { eventRoutes } from '@crewfolk/contract/events';
import { groupRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { createEvent, createListing, listTitles } from '../support/catalog';
import { createGroup, inviteUsers } from '../support/groups';
import {
  getButton,
  getSearchBox,
  getTextbox,
  getVisibleText,
  pressButtons,
  selectTab,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';
import { dropNextResponse, holdNextRequest } from './support/network';

const UNREACHABLE = "Can't reach the server";
const FIRST_LINK = 'https://www.instagram.com/p/WritesOne01/';
const SECOND_LINK = 'https://www.instagram.com/p/WritesTwo02/';

let user;

test.beforeEach(async () => {
  user = await createUser({ displayName: 'Rhea Kulkarni' });
});

async function submitAndLoseResponse(page, buttonName, path) {
  await dropNextResponse(page, 'POST', path);
  await getButton(page, buttonName).click();
  await expect(getVisibleText(page, UNREACHABLE)).toBeVisible();
}

async function openIdeaDialog(openApp, group) {
  const page = await openApp(user, `/groups/${group.id}`);
  await selectTab(page, 'Ideas');
  await getButton(page, 'Add an idea').click();
  await getTextbox(page, 'Idea').fill('Shoot at dawn');
  return page;
}

test('a listing that is posted again after a lost response is stored once', async ({ openApp }) => {
  const page = await openApp(user, '/market/new/gig');
  await getTextbox(page, 'Title').fill('Tabla for a jingle');
  await page.getByRole('checkbox', { name: 'Musician' }).click();
  await submitAndLoseResponse(page, 'Post listing', '/listings');
  await getButton(page, 'Post listing').click();

  await expect(getButton(page, 'Enquiries')).toBeVisible();
  expect(await listTitles(user, listingRoutes.listOwn)).toEqual(['Tabla for a jingle']);
});

test('an edit after a lost response changes the first group', async ({ openApp }) => {
  const page = await openApp(user, '/groups');
  await getButton(page, 'New group').click();
  await getTextbox(page, 'Group name').fill('Musci video');
  await submitAndLoseResponse(page, 'Create', '/groups');
  await getTextbox(page, 'Group name').fill('Music video');
  await getButton(page, 'Create').click();

  await expect(page.getByRole('heading', { name: 'Music video' })).toBeVisible();
  expect(await user.listAll(groupRoutes.list)).toMatchObject([{ name: 'Music video' }]);
});

test('an idea that is shared again after a lost response is stored once', async ({ openApp }) => {
  const group = await createGroup(user);
  const page = await openIdeaDialog(openApp, group);
  await submitAndLoseResponse(page, 'Share', '/ideas');
  await getButton(page, 'Share').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await user.listAll(ideaRoutes.list, { id: group.id })).toHaveLength(1);
});

test('Cancel is disabled while a dialog saves', async ({ openApp }) => {
  const page = await openIdeaDialog(openApp, await createGroup(user));
  await holdNextRequest(page, 'POST', '/ideas');
  await getButton(page, 'Share').click();
  await expect(getButton(page, 'Cancel')).toBeDisabled();
});

test('links that fail to save after Done can be reopened', async ({ openApp }) => {
  const page = await openApp(user, '/me/instagram');
  const request = await holdNextRequest(page, 'POST', '/samples/instagram');
  await getTextbox(page, 'Instagram links').fill(FIRST_LINK);
  await getButton(page, 'Done').click();
  await expect(getTextbox(page, 'Instagram links')).toHaveCount(0);
  request.abort();

  await expect(page.getByRole('status')).toContainText('Your links may not have been saved');
  await checkScreen(page, 'failed-save');
  await getButton(page, 'Reopen').click();
  await expect(getTextbox(page, 'Instagram links')).toHaveValue(FIRST_LINK);
});

async function saveBioAndGoBack(openApp) {
  const page = await openApp(user, `/people/${user.id}`);
  const request = await holdNextRequest(page, 'PATCH', '/me');
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Bio').fill('Session drummer');
  await pressButtons(page, ['Save', 'Back']);
  await expect(getTextbox(page, 'Bio')).toHaveCount(0);
  return { page, request };
}

test('a form that fails to save after Back can be reopened', async ({ openApp }) => {
  const { page, request } = await saveBioAndGoBack(openApp);
  request.abort();
  await getButton(page, 'Reopen').click();
  await expect(getTextbox(page, 'Bio')).toHaveValue('Session drummer');
});

test('a late success leaves the open screen and its draft alone', async ({ openApp }) => {
  const { page, request } = await saveBioAndGoBack(openApp);
  await getButton(page, 'Add Instagram posts').click();
  await getTextbox(page, 'Instagram links').fill('my reel');
  request.forward();

  await expect(page.getByText('Profile saved')).toBeVisible();
  await expect(getTextbox(page, 'Instagram links')).toHaveValue('my reel');
});

test('a double tap does not press the confirmation that it opens', async ({ openApp }) => {
  const group = await createGroup(user);
  const page = await openApp(user, `/groups/${group.id}/settings`);
  const { x, y, width, height } = await getButton(page, 'Delete group').boundingBox();
  // The dialog's buttons are about 50 points above the bottom edge.
  await page.setViewportSize({ width: 390, height: Math.round(y + height / 2 + 50) });
  await page.mouse.dblclick(x + width * 0.75, y + height / 2, { delay: 20 });

  await expect(page.getByRole('dialog', { name: 'Delete Music video?' })).toBeVisible();
  expect(await user.listAll(groupRoutes.list)).toHaveLength(1);
});

test('a double tap completes one task', async ({ openApp }) => {
  const { id } = await createGroup(user);
  for (const title of ['Book the studio', 'Call the dancers'])
    await user.call(taskRoutes.create, { id, title });
  const page = await openApp(user, `/groups/${id}`);
  await selectTab(page, 'Tasks');
  await page.getByRole('checkbox').first().dblclick({ delay: 20 });

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await expect
    .poll(async () => (await user.listAll(taskRoutes.list, { id })).map(({ status }) => status))
    .toEqual(['todo', 'done']);
});

test.describe('a stalled connection request', () => {
  let addressee;
  let page;
  let request;

  test.beforeEach(async ({ openApp }) => {
    addressee = await createUser({ displayName: 'Kabir Rao' });
    page = await openApp(user, `/people/${addressee.id}`);
    request = await holdNextRequest(page, 'POST', '/connection/request');
    await getButton(page, 'Connect').click();
  });

  test('is not reported as sent', async () => {
    await expect(page.getByRole('status')).toContainText('Sending your request to Kabir');
  });

  test('is sent with its note if it fails while the note is typed', async () => {
    await getButton(page, 'Add a note').click();
    await getTextbox(page, 'Note').fill('For a video in May');
    await getButton(page, 'Save note').click();
    request.abort();
    await expect
      .poll(() => addressee.listAll(connectionRoutes.listReceived))
      .toMatchObject([{ note: 'For a video in May' }]);
  });

  test('offers the chat and no Undo if it crosses the other request', async () => {
    await addressee.call(connectionRoutes.request, { id: user.id });
    request.forward();
    await expect(page.getByRole('status')).toHaveText("You're connected with KabirOpen chat");
  });
});

test('a second paste during a save adds its own link only', async ({ openApp }) => {
  const page = await openApp(user, '/me/instagram');
  const request = await holdNextRequest(page, 'POST', '/samples/instagram');
  await getTextbox(page, 'Instagram links').focus();
  for (const link of [FIRST_LINK, SECOND_LINK]) await page.keyboard.insertText(` ${link}`);
  request.forward();

  await expect(getButton(page, 'Done · 2 added')).toBeVisible();
  await expect(getTextbox(page, 'Instagram links')).toHaveValue('');
  await expect(page.getByText('already in your work')).toHaveCount(0);
});

test('removing a sample with an edited caption closes its editor', async ({ openApp }) => {
  const { results } = await user.call(sampleRoutes.addInstagramPosts, { text: FIRST_LINK });
  const page = await openApp(user, `/me/work/${results[0].sample.id}`);
  await page.getByRole('textbox').fill('Unsaved');
  await pressButtons(page, ['Remove from my work', 'Remove']);

  await expect(getSearchBox(page)).toBeVisible();
  expect((await user.call(profileRoutes.getProfile, { id: user.id })).samples).toEqual([]);
});

test('Save scrolls to an error that is off screen', async ({ openApp }) => {
  const { id } = await createListing(user);
  const page = await openApp(user, `/listings/${id}/edit`, { viewport: { width: 320, height: 480 } });
  await page.getByRole('checkbox', { name: 'Musician' }).click();
  await page.getByText('What are you posting?').scrollIntoViewIfNeeded();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('an invitation that is accepted with a lost response opens its group', async ({ openApp }) => {
  const owner = await createUser();
  const group = await createGroup(owner);
  await inviteUsers(owner, group, [user]);
  const page = await openApp(user, `/groups/${group.id}/invitation`);
  await dropNextResponse(page, 'POST', '/accept');
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('tab', { name: 'Ideas' })).toBeVisible();
});

test('links that are refused after Done are reported', async ({ openApp }) => {
  const page = await openApp(user, '/me/instagram');
  const request = await holdNextRequest(page, 'POST', '/samples/instagram');
  await getTextbox(page, 'Instagram links').fill('https://www.instagram.com/stories/rhea/1/');
  await getButton(page, 'Done').click();
  await expect(getTextbox(page, 'Instagram links')).toHaveCount(0);
  request.forward();
  await expect(page.getByRole('status')).toContainText('That link is a story');
});

test('an edit that is undone after a lost response is sent too', async ({ openApp }) => {
  const { id } = await createGroup(user);
  await user.call(taskRoutes.create, { id, title: 'Book studio' });
  const page = await openApp(user, `/groups/${id}`);
  await selectTab(page, 'Tasks');
  await page.getByText('Book studio').click();
  await getTextbox(page, 'Title').fill('Cancel studio');
  await dropNextResponse(page, 'PATCH', '');
  await getButton(page, 'Save').click();
  await getVisibleText(page, UNREACHABLE).waitFor();
  await getTextbox(page, 'Title').fill('Book studio');
  await getButton(page, 'Save').click();
  await expect.poll(() => listTitles(user, taskRoutes.list, { id })).toEqual(['Book studio']);
});

test('an edit form follows a change made elsewhere', async ({ openApp }) => {
  const event = await createEvent(user);
  const page = await openApp(user, `/events/${event.id}`);
  await getButton(page, 'Edit').waitFor();
  await user.call(eventRoutes.update, { ...event, venue: 'The Loft' });
  await getButton(page, 'Edit').click();
  await expect(getTextbox(page, 'Venue')).toHaveValue('The Loft');
});

test('a confirmation stays open when its write fails', async ({ openApp }) => {
  const page = await openApp(user, `/events/${(await createEvent(user)).id}`);
  await pressButtons(page, ['More options', 'Cancel event']);
  await page.context().setOffline(true);
  await getButton(page, 'Cancel event').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
});

test('an enquiry is refused if the title changed while it was typed', async ({ openApp }) => {
  const poster = await createUser();
  const listing = await createListing(poster);
  const page = await openApp(user, `/listings/${listing.id}/chat`);
  const request = await holdNextRequest(page, 'POST', '/connection/request');
  await getButton(page, 'Send enquiry').click();
  await poster.call(listingRoutes.update, { ...listing, title: 'A different gig' });
  request.forward();
  await expect(page.getByRole('alert')).toContainText('This listing has just changed');
});

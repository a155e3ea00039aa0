import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { connectUsers } from '../support/apiClient';
import { getButton, getCard, getTextbox, getVisibleText, searchFor } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

let anya;
let bodhi;

test.beforeEach(async () => {
  anya = await createUser({ displayName: 'Anya Sen' });
  bodhi = await createUser({ displayName: 'Bodhi Roy' });
});

async function chooseMenuItem(page, personName, itemLabel, confirmLabel = itemLabel) {
  await getButton(page, `More options for ${personName}`).click();
  await getButton(page, itemLabel).click();
  await getButton(page.getByRole('dialog', { name: /\?$/ }), confirmLabel).click();
}

test('Acceptance 11: Block', async ({ openApp }) => {
  const threadId = await connectUsers(anya, bodhi);
  const anyaPage = await openApp(anya, `/people/${bodhi.id}`);
  const bodhiPage = await openApp(bodhi, `/chats/${threadId}`);
  await getTextbox(bodhiPage, 'Message').waitFor();

  await chooseMenuItem(anyaPage, 'Bodhi Roy', 'Block');

  await expect(bodhiPage.getByText('This chat is read-only')).toBeVisible();
  await expect(getTextbox(bodhiPage, 'Message')).toHaveCount(0);
  await getButton(bodhiPage, 'Back').click();
  await searchFor(bodhiPage, `@${anya.handle}`);
  await expect(bodhiPage.getByText(`Nobody on Crewfolk lists @${anya.handle}`)).toBeVisible();
});

test('a request shows its context, note and work', async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser('rhea'), '/connections');
  const request = page
    .getByRole('article')
    .filter({ hasText: 'Found you under Director · Pune · #musicvideo' });
  await expect(request).toContainText('Would you direct the video?');
  await expect(request.getByRole('button', { name: /^See work by/ })).toBeVisible();
  for (const tab of ['Requests', 'Sent', 'Connected', 'Followers']) {
    await page.getByRole('tab', { name: tab }).click();
    await checkScreen(page, `connections-${tab.toLowerCase()}`);
  }
});

test('a double tap on Accept does not accept the next request too', async ({ openApp }) => {
  for (const requester of [bodhi, await createUser()])
    await requester.call(connectionRoutes.request, { id: anya.id });
  const page = await openApp(anya, '/connections');
  const { x, y } = await getButton(page, 'Accept').first().boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(x + 10, y + 10);
  await expect(async () => {
    await page.clock.runFor(10);
    expect((await getButton(getCard(page, 'Bodhi Roy'), 'Accept').boundingBox()).y).toBe(y);
  }).toPass({ intervals: [200] });
  await page.mouse.click(x + 10, y + 10);
  await page.clock.resume();

  await expect(getButton(getCard(page, 'Bodhi Roy'), 'Accept')).toBeEnabled();
  expect(await anya.listAll(connectionRoutes.listConnected)).toHaveLength(1);
});

test('a request is answered in place in Notifications', async ({ openApp }) => {
  const page = await openApp(anya);
  await bodhi.call(followRoutes.follow, { id: anya.id });
  await bodhi.call(connectionRoutes.request, { id: anya.id, q: 'artist' });
  await getButton(page, 'Notifications, 2 new').click();
  await checkScreen(page, 'notifications');

  await getButton(page, 'Accept').click();

  await expect(getButton(page, 'Message')).toBeEnabled();
});

test('opening Notifications clears its badge', async ({ openApp }) => {
  await bodhi.call(followRoutes.follow, { id: anya.id });
  const page = await openApp(anya);
  await getButton(page, 'Notifications, 1 new').click();
  await page.getByRole('article').waitFor();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a connection can be ended', async ({ openApp }) => {
  await connectUsers(anya, bodhi);
  const page = await openApp(anya, '/connections');
  await page.getByRole('tab', { name: 'Connected' }).click();
  await chooseMenuItem(page, 'Bodhi Roy', 'End connection');
  await expect(page.getByText('No connections yet')).toBeVisible();
});

test('a follower can be removed', async ({ openApp }) => {
  await bodhi.call(followRoutes.follow, { id: anya.id });
  const page = await openApp(anya, '/connections');
  await page.getByRole('tab', { name: 'Followers' }).click();
  await chooseMenuItem(page, 'Bodhi Roy', 'Remove follower', 'Remove');
  await expect(page.getByText('No followers yet')).toBeVisible();
});

test('a blocked user can be unblocked', async ({ openApp }) => {
  await anya.call(blockRoutes.block, { id: bodhi.id });
  const page = await openApp(anya, '/settings/blocked');
  await getCard(page, 'Bodhi Roy').waitFor();
  await checkScreen(page, 'blocked-users');
  await getButton(page, 'Unblock').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('a message arrives in the open chat', async ({ openApp }) => {
  const threadId = await connectUsers(anya, bodhi);
  const anyaPage = await openApp(anya, '/chats');
  const bodhiPage = await openApp(bodhi, `/chats/${threadId}`);
  await anyaPage.getByRole('button', { name: /^Bodhi Roy/ }).click();
  await getTextbox(anyaPage, 'Message').fill('Call time is 7');
  await getButton(anyaPage, 'Send').click();
  await expect(getVisibleText(bodhiPage, 'Call time is 7')).toBeVisible();
});

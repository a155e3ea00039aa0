import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { groupRoutes } from '@crewfolk/contract/groups';
import { connectUsers } from '../support/apiClient';
import { getThread, sendChatMessage } from '../support/chat';
import { createImage } from '../support/fixtures';
import { createGroup } from '../support/groups';
import { chooseFile, getButton, getTextbox, getVisibleText, scrollList } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';

let anya;
let bodhi;
let bodhiSocket;
let threadId;

test.beforeEach(async () => {
  anya = await createUser({ displayName: 'Anya Sen' });
  bodhi = await createUser({ displayName: 'Bodhi Roy' });
  threadId = await connectUsers(anya, bodhi);
  bodhiSocket = await bodhi.connectSocket();
});

test.afterEach(() => bodhiSocket.disconnect());

function sendAsBodhi(body) {
  return bodhiSocket.emitWithAck('message:send', { threadId, body, clientId: randomUUID() });
}

async function sendFromApp(page, body) {
  await getTextbox(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}

async function listStoredBodies() {
  return (await bodhi.listAll(chatRoutes.listMessages, { id: threadId })).map(({ body }) => body).reverse();
}

const listReceivedBodies = () => bodhiSocket.getEvents('message:new').map(({ body }) => body);

/** A stored message's bubble is a button named by its text and time. */
const getBubble = (page, body) => page.getByRole('button', { name: new RegExp(`^${body} \\d+:`) });

async function scrollBackTo(page, body) {
  await expect(async () => {
    await scrollList(page, -1500);
    await expect(getBubble(page, body)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

/** A phone has the app's own files without a network, so only those are served. */
async function restartOffline(page) {
  // Chromium treats a fulfilled page as a public site, which needs this permission to reach the test's API.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${process.env.APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

test('Acceptance 10: Offline send', async ({ openApp }) => {
  const page = await openApp(anya, `/chats/${threadId}`);
  await getTextbox(page, 'Message').waitFor();
  await page.context().setOffline(true);

  await sendFromApp(page, 'Running late');
  await expect(page.getByText('Pending')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getBubble(page, 'Running late')).toHaveCount(1);
  await expect(page.getByText('Pending')).toHaveCount(0);
  await expect.poll(listReceivedBodies).toEqual(['Running late']);
  expect(await listStoredBodies()).toEqual(['Running late']);
});

test('Acceptance 10: Offline send, with a restart while the messages are pending', async ({ openApp }) => {
  await sendAsBodhi('Where are you');
  const page = await openApp(anya, `/chats/${threadId}`);
  await getBubble(page, 'Where are you').waitFor();
  await page.context().setOffline(true);
  await sendFromApp(page, 'In the metro');
  await sendFromApp(page, 'Ten minutes');

  await restartOffline(page);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(getBubble(page, 'Where are you')).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await checkScreen(page, 'thread-offline');
  await page.context().setOffline(false);

  const expectedBodies = ['Where are you', 'In the metro', 'Ten minutes'];
  await expect(page.getByText('Pending')).toHaveCount(0);
  await expect.poll(listReceivedBodies).toEqual(expectedBodies);
  expect(await listStoredBodies()).toEqual(expectedBodies);
});

test('a photo attached offline survives a restart and arrives before the text after it', async ({
  openApp,
}) => {
  const page = await openApp(anya, `/chats/${threadId}`);
  await page.getByText('No messages yet').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'Photo or video', {
    name: 'still.jpeg',
    mimeType: 'image/jpeg',
    buffer: await createImage(),
  });
  await sendFromApp(page, 'What do you think');
  await expect(page.getByText('Pending')).toHaveCount(2);

  await restartOffline(page);
  await getButton(page, 'Cancel still.jpeg').waitFor();
  await checkScreen(page, 'thread-queued-file');
  await page.context().setOffline(false);

  await expect(getButton(page, 'Open still.jpeg')).toBeVisible();
  await expect.poll(listStoredBodies).toEqual(['', 'What do you think']);
});

test('a message queued for a group that is then deleted stays in Chats', async ({ openApp }) => {
  const group = await createGroup(bodhi, [anya]);
  const page = await openApp(anya, '/chats');
  await getVisibleText(page, group.name).click();
  await getTextbox(page, 'Message').waitFor();
  await page.context().setOffline(true);
  await sendFromApp(page, 'I can bring two lights and a reflector');
  await getButton(page, 'Back').click();

  await bodhi.call(groupRoutes.delete, { id: group.id });
  await page.context().setOffline(false);

  await expect(getVisibleText(page, "Not sent. You're no longer in that chat.")).toBeVisible();
  await expect(getVisibleText(page, 'I can bring two lights and a reflector')).toBeVisible();
  await checkScreen(page, 'chats-undeliverable');
});

test('a message that arrives while scrolled back is read after the jump to it', async ({ openApp }) => {
  for (let index = 0; index < 30; index += 1) await sendAsBodhi(`Take ${index}`);
  const page = await openApp(anya, `/chats/${threadId}`);
  await scrollBackTo(page, 'Take 0');

  await sendAsBodhi('Call time moved');
  await getButton(page, 'Jump to newest, 1 new').waitFor();
  await checkScreen(page, 'thread-scrolled-back');
  expect(await getThread(anya, threadId)).toMatchObject({ unreadCount: 1 });
  await getButton(page, 'Jump to newest, 1 new').click();

  await expect(getBubble(page, 'Call time moved')).toBeInViewport();
  await expect.poll(() => getThread(anya, threadId)).toMatchObject({ unreadCount: 0 });
  await checkScreen(page, 'thread-new-messages');
});

test("a block keeps the reader's place", async ({ openApp }) => {
  for (let index = 0; index < 60; index += 1) await sendAsBodhi(`Take ${index}`);
  const page = await openApp(anya, `/chats/${threadId}`);
  await scrollBackTo(page, 'Take 0');

  const olderPageReload = page.waitForResponse(/messages\?cursor/);
  await anya.call(blockRoutes.block, { id: bodhi.id });
  await olderPageReload;
  await getVisibleText(page, 'This chat is read-only').waitFor();

  await expect(getBubble(page, 'Take 2')).toBeInViewport();
});

test('a cached profile opens after an offline restart', async ({ openApp }) => {
  const page = await openApp(anya, `/people/${bodhi.id}`);
  await getButton(page, 'Message').waitFor();
  await page.context().setOffline(true);

  await restartOffline(page);

  await expect(getVisibleText(page, 'Bodhi Roy')).toBeVisible();
});

test('reconnecting catches up on new and deleted messages', async ({ openApp }) => {
  const { id } = await sendAsBodhi('Call time is six');
  const page = await openApp(anya, `/chats/${threadId}`);
  await getBubble(page, 'Call time is six').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();

  await bodhi.call(chatRoutes.deleteMessage, { id });
  await sendAsBodhi('Call time is seven');
  await page.context().setOffline(false);

  await expect(getBubble(page, 'Call time is seven')).toBeVisible();
  await expect(getVisibleText(page, 'Message deleted')).toBeVisible();
});

test('a new message raises a notification and a badge, which clears when it is read', async ({ openApp }) => {
  const page = await openApp(anya, '/chats');
  const chatsTab = page.getByRole('tab', { name: /Chats/ });
  await page.getByText('No messages yet').waitFor();
  // The list changes only once the app's socket is connected.
  await sendChatMessage(anya, threadId);
  await page.getByText('You: Hello').waitFor();

  await sendAsBodhi('Found a rooftop');
  await sendAsBodhi('It faces west');
  await expect(page.getByRole('status')).toContainText('Bodhi Roy sent you a message.');
  await expect(chatsTab).toHaveAccessibleName('Chats, 2 unread');
  await checkScreen(page, 'chats');

  await page.getByRole('button', { name: 'Bodhi Roy, 2 unread' }).click();
  await getBubble(page, 'It faces west').waitFor();
  await getButton(page, 'Back').click();
  await expect(chatsTab).not.toHaveAccessibleName(/unread/);
});

test('history pages back to the first message', async ({ openApp }) => {
  for (let index = 0; index < 60; index += 1) await sendAsBodhi(`Take ${index}`);
  const page = await openApp(anya, `/chats/${threadId}`);
  await scrollBackTo(page, 'Take 0');
  await expect(getBubble(page, 'Take 0')).toBeInViewport();
});

test('a photo and a file reach the chat, and a failed upload is retried', async ({ openApp }) => {
  await sendAsBodhi('Send me the still and the plan');
  const page = await openApp(anya, `/chats/${threadId}`);
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'Photo or video', {
    name: 'still.jpeg',
    mimeType: 'image/jpeg',
    buffer: await createImage(),
  });
  await expect(getButton(page, 'Open still.jpeg').locator('img[src*="/media/"]')).toHaveJSProperty(
    'naturalWidth',
    64,
  );

  await page.route(/\/media\?/, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'File', {
    name: 'शूट योजना.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7\n'),
  });

  await expect(getButton(page, 'Open शूट योजना.pdf')).toBeVisible();
  await checkScreen(page, 'thread');
  await getButton(page, 'Open still.jpeg').click();
  await checkScreen(page, 'attachment');
});

test('a sender deletes their own message', async ({ openApp }) => {
  const page = await openApp(anya, `/chats/${threadId}`);
  await sendFromApp(page, 'Wrong chat');

  await getBubble(page, 'Wrong chat').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();

  await expect(getVisibleText(page, 'Message deleted')).toBeVisible();
  expect(await listStoredBodies()).toEqual(['']);
});

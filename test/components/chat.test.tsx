import { randomUUID } from 'node:crypto';
import { boundedStorage } from '@/api/boundedStorage';
import { getQueryKey, queryClient } from '@/api/queryClient';
import { signOut } from '@/auth/session';
import { goBack, navigationRef } from '@/navigation/actions';
import { ThreadFiles } from '@/screens/Chat/ThreadFiles';
import { openDialog } from '@/store/dialogStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';
import { groupRoutes } from '@crewfolk/contract/groups';
import { MAX_UPLOAD_BYTES, mediaRoutes } from '@crewfolk/contract/media';
import { pushRoutes } from '@crewfolk/contract/push';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { server } from './support/memoryServer';
import { buildPerson, TIMESTAMP } from './support/records';
import { currentUser, renderScreen } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const RETRY_LABEL = 'Not sent – tap to retry';
const threadId = randomUUID();
const peer = buildPerson();
let messageCount = 0;

/** Each message is a second later than the one built before it. */
function buildMessage(overrides) {
  messageCount += 1;
  const createdAt = new Date(Date.parse(TIMESTAMP) + messageCount * 1000).toISOString();
  const content = { body: 'First take', attachment: null, listing: null };
  const ids = { id: randomUUID(), threadId, clientId: randomUUID(), senderId: peer.id };
  return { ...ids, ...content, sender: peer, createdAt, changedAt: createdAt, deletedAt: null, ...overrides };
}

const firstMessage = buildMessage();
const thread = {
  id: threadId,
  type: 'direct',
  peer,
  group: null,
  canSend: true,
  unreadCount: 0,
  lastMessage: firstMessage,
  lastMessageAt: TIMESTAMP,
};

const buildAcknowledgement = ({ body, clientId }) =>
  buildMessage({ body, clientId, senderId: currentUser.id });
const listSentMessages = () => server.acknowledgeMessage.mock.calls.map(([message]) => message);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const renderThread = () => renderScreen('Thread', { threadId });

const buildMessagePage = () => Array.from({ length: 50 }, () => buildMessage({ body: 'Recent' })).reverse();
const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));
const emitEvent = (name, payload) => act(async () => server.emitEvent(name, payload));

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function sendText(body) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

beforeEach(() => {
  onlineManager.setOnline(true);
  server.setResponse(chatRoutes.getThread, thread);
  server.setItems(chatRoutes.listMessages, [firstMessage]);
});

describe('screens', () => {
  test("Chats shows a thread's unread count", async () => {
    server.setItems(chatRoutes.listThreads, [{ ...thread, unreadCount: 3 }]);
    await renderScreen('Tabs', { screen: 'Chats' });
    expect(await screen.findByLabelText(/Kabir Deshmukh, 3 unread, First take/)).toBeOnTheScreen();
  });

  test('a group thread names its senders', async () => {
    server.setResponse(chatRoutes.getThread, {
      ...thread,
      type: 'group',
      group: { id: threadId, name: 'Crew' },
    });
    server.setItems(chatRoutes.listMessages, [buildMessage({ senderId: null, sender: null }), firstMessage]);
    await renderThread();
    expect(await screen.findAllByText(/^(Kabir Deshmukh|Deleted user)$/)).toHaveLength(2);
  });

  test('the file list shows size and sender', async () => {
    const attachment = { url: '/media/1', name: 'plan.pdf', mime: 'application/pdf', sizeBytes: 1_572_864 };
    server.setItems(chatRoutes.listFiles, [buildMessage({ attachment })]);
    await renderThread();
    act(() => openDialog(<ThreadFiles threadId={threadId} />));
    expect(await screen.findByText(/1.5 MB · Kabir Deshmukh/)).toBeOnTheScreen();
  });

  test('a message over the limit stays in the box with its error', async () => {
    await renderThread();
    await sendText('x'.repeat(4001));
    expect(screen.getByText('A message can be up to 4,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(4001));
  });

  test('a file over 25 MB is refused before the upload starts', async () => {
    server.setResponse(mediaRoutes.upload, {});
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///a', name: 'a.zip', size: MAX_UPLOAD_BYTES + 1 }],
    });
    await renderThread();

    fireEvent.press(await screen.findByLabelText('Attach'));
    fireEvent.press(screen.getByText('File'));

    await screen.findByText(/over 25 MB/);
    expect(server.getInputs(mediaRoutes.upload)).toEqual([]);
  });
});

describe('outbox', () => {
  test('a message is on the device when it is sent', async () => {
    let storedOutbox;
    server.acknowledgeMessage.mockImplementation(async (message) => {
      storedOutbox = await AsyncStorage.getItem('user:outbox');
      return buildAcknowledgement(message);
    });
    await renderThread();
    await sendText('On my way');
    expect(storedOutbox).toContain('On my way');
  });

  test('a message fails after three attempts with the same clientId', async () => {
    server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
    await renderThread();
    await sendText('On my way');
    await advanceTime(10_000);

    const [firstAttempt] = listSentMessages();
    expect(listSentMessages()).toEqual([firstAttempt, firstAttempt, firstAttempt]);
    expect(screen.getByText(RETRY_LABEL)).toBeOnTheScreen();
  });

  test('a retry sends the failed messages in order', async () => {
    server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
    await renderThread();
    await sendText('One');
    await sendText('Two');
    await advanceTime(10_000);
    server.acknowledgeMessage.mockReset().mockImplementation(buildAcknowledgement);

    fireEvent.press(screen.getByText('Two'));

    await waitFor(() => expect(listSentMessages()).toMatchObject([{ body: 'One' }, { body: 'Two' }]));
  });

  test('time offline uses no attempts', async () => {
    await renderThread();
    await screen.findByText('First take');
    act(() => onlineManager.setOnline(false));
    await sendText('On my way');
    await advanceTime(60_000);
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('a refusal fails at once and shows its reason', async () => {
    server.acknowledgeMessage.mockReturnValue({
      error: { code: 'not_connected', message: 'Connect first.' },
    });
    await renderThread();
    await sendText('On my way');
    expect(screen.getByText('Not sent. Connect first.')).toBeOnTheScreen();
  });

  test('removal from the thread drops its queued messages', async () => {
    server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
    await renderThread();
    await sendText('On my way');
    await emitEvent('thread:removed', { threadId });
    expect(await AsyncStorage.getItem('user:outbox')).toBeNull();
  });
});

describe('cache', () => {
  test('returning to the foreground fetches a missed message that precedes a received one', async () => {
    const missed = buildMessage({ body: 'Missed' });
    const received = buildMessage({ body: 'Received' });
    await renderThread();
    await screen.findByText('First take');
    await emitEvent('message:new', received);
    server.setResponse(chatRoutes.listMessages, ({ since }) => ({
      items: [missed, received].filter(({ changedAt }) => changedAt > since),
      next: null,
    }));

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  test('a full cache drops its oldest entry', async () => {
    const keys = ['user:first', 'user:second', 'user:third'];
    await renderThread();
    for (const key of keys) await boundedStorage.setItem(key, 'x'.repeat(450_000));
    expect((await AsyncStorage.getAllKeys()).filter((key) => keys.includes(key))).toEqual(keys.slice(1));
  });

  test('signing out removes the cache and the outbox from the device', async () => {
    server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
    await renderThread();
    await sendText('On my way');

    await act(signOut);
    await advanceTime(10_000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('a closed thread', () => {
  const historyKey = getQueryKey(chatRoutes.listMessages, { id: threadId });
  const listCachedBodies = () => queryClient.getQueryData(historyKey).items.map(({ body }) => body);

  beforeEach(async () => {
    await renderThread();
    await screen.findByText('First take');
    await act(async () => goBack());
  });

  test('catches up on missed messages and deletions on reconnect', async () => {
    const deleted = { ...firstMessage, body: '', deletedAt: TIMESTAMP };
    server.setItems(chatRoutes.listMessages, [buildMessage({ body: 'Missed' }), deleted]);

    await emitEvent('connect');

    await waitFor(() => expect(listCachedBodies()).toEqual(['Missed', '']));
  });

  test('has no gap between its stale history and a new message', async () => {
    const missed = buildMessage({ body: 'Missed' });
    const received = buildMessage({ body: 'Received' });
    server.setResponse(chatRoutes.listMessages, new ApiError(500, 'internal_error', 'Something went wrong.'));
    await emitEvent('connect');
    server.setItems(chatRoutes.listMessages, [received, missed, firstMessage]);

    await emitEvent('message:new', received);

    await waitFor(() => expect(listCachedBodies()).toEqual(['Received', 'Missed', 'First take']));
  });

  test("drops a blocked member's messages", async () => {
    server.setItems(chatRoutes.listMessages, []);

    await emitEvent('thread:changed', { threadId });

    await waitFor(() => expect(listCachedBodies()).toEqual([]));
  });

  test('keeps only its newest 50 messages', async () => {
    await act(async () => buildMessagePage().forEach((message) => server.emitEvent('message:new', message)));

    expect(listCachedBodies()).toEqual(Array(50).fill('Recent'));
  });
});

describe("a group's thread", () => {
  const groupId = randomUUID();
  const group = { id: groupId, name: 'Music video', threadId, memberCount: 2, members: [], invitees: [] };
  const groupThread = { ...thread, type: 'group', peer: null, groupId, group };

  async function openGroupFromLists() {
    await renderScreen('Tabs', { screen: 'Chats' });
    await screen.findByText('Kabir: First take');
    await navigateTo('Tabs', { screen: 'Groups' });
    fireEvent.press(await screen.findByText('2 members'));
    await screen.findByText('First take');
  }

  function revokeMembership() {
    for (const route of [groupRoutes.get, chatRoutes.getThread, chatRoutes.listMessages]) {
      server.setResponse(route, new ApiError(404, 'not_found', 'Not found.'));
    }
    server.setItems(groupRoutes.list, []);
    server.setItems(chatRoutes.listThreads, []);
  }

  beforeEach(() => {
    server.setResponse(groupRoutes.get, group);
    server.setItems(groupRoutes.list, [group]);
    server.setResponse(chatRoutes.getThread, groupThread);
    server.setItems(chatRoutes.listThreads, [groupThread]);
  });

  test('still pages back after Group home was opened over it and closed', async () => {
    const newestPage = { items: buildMessagePage(), next: 'older' };
    server.setResponse(chatRoutes.listMessages, ({ cursor }) =>
      cursor ? { items: [firstMessage], next: null } : newestPage,
    );
    await renderThread();
    await navigateTo('Group', { groupId });
    await screen.findByText('Ideas');
    await act(async () => goBack());
    await advanceTime(100);

    fireEvent(screen.getAllByText('Recent')[0], 'endReached');

    await waitFor(() => expect(server.getInputs(chatRoutes.listMessages).at(-1).cursor).toBe('older'));
  });

  test('opens from the Groups list offline, from the copy on the device', async () => {
    await openGroupFromLists();
    screen.unmount();
    queryClient.clear();
    onlineManager.setOnline(false);

    await renderScreen('Tabs', { screen: 'Groups' });
    fireEvent.press(await screen.findByText('Music video'));

    expect(await screen.findByText('First take')).toBeOnTheScreen();
  });

  test('drops its queued messages after a removal that the device missed', async () => {
    server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
    await openGroupFromLists();
    await sendText('On my way');
    revokeMembership();

    await emitEvent('connect');

    await waitFor(async () => expect(await AsyncStorage.getItem('user:outbox')).toBeNull());
  });

  test('leaves the stored lists on removal, without a refetch', async () => {
    await openGroupFromLists();
    act(() => onlineManager.setOnline(false));

    await emitEvent('thread:removed', { threadId });
    await emitEvent('group:removed', { groupId });

    await waitFor(async () => expect(await readDeviceStorage()).not.toMatch(/Music video|First take/));
  });
});

describe('cached images', () => {
  test.each([
    ['signing out', () => act(signOut)],
    ['removal from a thread', () => emitEvent('thread:removed', { threadId })],
  ])('%s deletes them from the device', async (_description, endAccess) => {
    await renderThread();
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await endAccess();

    expect(clearDiskCache).toHaveBeenCalled();
  });
});

describe('push', () => {
  test.each([
    ['a granted permission registers the token', 'device-token', [{ token: 'device-token' }]],
    ['a denied permission registers nothing', null, []],
  ])('%s', async (_description, token, expectedInputs) => {
    server.setResponse(pushRoutes.registerToken, {});
    const push = { register: async () => token, onReceive: () => jest.fn() };
    await renderScreen('Thread', { threadId }, { services: { push } });
    await screen.findByText('First take');
    expect(server.getInputs(pushRoutes.registerToken)).toMatchObject(expectedInputs);
  });
});

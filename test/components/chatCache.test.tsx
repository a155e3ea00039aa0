import { randomUUID } from 'node:crypto';
import { boundedStorage } from '@/api/boundedStorage';
import { getQueryKey, queryClient } from '@/api/queryClient';
import { goBack, navigationRef } from '@/navigation/actions';
import { signOut } from '@/queries/session/session';
import { chatRoutes } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';
import { groupRoutes } from '@crewfolk/contract/groups';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  advanceTime,
  buildMessage,
  buildMessagePage,
  emitEvent,
  firstMessage,
  renderThread,
  sendText,
  setUpThread,
  thread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';
import { TIMESTAMP } from './support/records';
import { renderScreen } from './support/renderApp';

const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

setUpThread();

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

  test('shows its queued message in Chats after a removal that the device missed', async () => {
    server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
    await openGroupFromLists();
    await sendText('On my way');
    revokeMembership();

    await emitEvent('connect');
    await navigateTo('Tabs', { screen: 'Chats' });

    expect(await screen.findByText("Not sent. You're no longer in that chat.")).toBeOnTheScreen();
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

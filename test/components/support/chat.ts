import { randomUUID } from 'node:crypto';
import { queryClient } from '@/api/queryClient';
import { useDraftStore } from '@/store/draftStore';
import { useOutboxStore } from '@/store/outboxStore';
import { useReadMarkStore } from '@/store/readMarkStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { server } from './memoryServer';
import { buildPerson, TIMESTAMP } from './records';
import { currentUser, renderScreen } from './renderApp';

export const threadId = randomUUID();
const peer = buildPerson();
let messageCount = 0;

/** Each message is a second later than the one built before it. */
export function buildMessage(overrides) {
  messageCount += 1;
  const createdAt = new Date(Date.parse(TIMESTAMP) + messageCount * 1000).toISOString();
  const content = { body: 'First take', attachment: null, listing: null };
  const ids = { id: randomUUID(), threadId, clientId: randomUUID(), senderId: peer.id };
  return { ...ids, ...content, sender: peer, createdAt, changedAt: createdAt, deletedAt: null, ...overrides };
}

export const firstMessage = buildMessage();
export const thread = {
  id: threadId,
  type: 'direct',
  peer,
  group: null,
  canSend: true,
  unreadCount: 0,
  lastMessage: firstMessage,
  lastMessageAt: TIMESTAMP,
};

export const SERVER_ERROR = new ApiError(500, 'internal_error', 'Something went wrong.');

export const buildMessagePage = (body = 'Recent') =>
  Array.from({ length: 50 }, () => buildMessage({ body })).reverse();
export const buildAcknowledgement = ({ body, clientId }) =>
  buildMessage({ body, clientId, senderId: currentUser.id });
export const listSentMessages = () => server.acknowledgeMessage.mock.calls.map(([message]) => message);

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const renderThread = () => renderScreen('Thread', { threadId });
export const emitEvent = (name, payload) => act(async () => server.emitEvent(name, payload));

export async function sendText(body) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

/** Ends the app's process: its memory is lost and its storage stays. */
export async function closeApp() {
  screen.unmount();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  for (const store of [useOutboxStore, useDraftStore, useReadMarkStore])
    store.setState(store.getInitialState(), true);
  await AsyncStorage.multiSet(storedItems);
}

/** Returns a promise for a response, and the function that resolves it. */
export function holdResponse() {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  return { response, release: (body) => act(async () => resolveResponse(body)) };
}

/** Serves `thread`, holding `firstMessage`, to each test of the calling file. */
export function setUpThread() {
  beforeEach(() => {
    onlineManager.setOnline(true);
    server.setResponse(chatRoutes.getThread, thread);
    server.setItems(chatRoutes.listMessages, [firstMessage]);
  });
}

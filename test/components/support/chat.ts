import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@crewfolk/contract/chat';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { server } from './memoryServer';
import { buildPerson, TIMESTAMP } from './records';
import { renderScreen } from './renderApp';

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

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const renderThread = () => renderScreen('Thread', { threadId });
export const emitEvent = (name, payload) => act(async () => server.emitEvent(name, payload));

export async function sendText(body) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

/** Serves `thread`, holding `firstMessage`, to each test of the calling file. */
export function setUpThread() {
  beforeEach(() => {
    onlineManager.setOnline(true);
    server.setResponse(chatRoutes.getThread, thread);
    server.setItems(chatRoutes.listMessages, [firstMessage]);
  });
}

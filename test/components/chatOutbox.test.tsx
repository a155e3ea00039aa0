import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  advanceTime,
  buildMessage,
  emitEvent,
  renderThread,
  sendText,
  setUpThread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';
import { currentUser } from './support/renderApp';

const RETRY_LABEL = 'Not sent – tap to retry';

const buildAcknowledgement = ({ body, clientId }) =>
  buildMessage({ body, clientId, senderId: currentUser.id });
const listSentMessages = () => server.acknowledgeMessage.mock.calls.map(([message]) => message);

setUpThread();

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

import { navigationRef } from '@/navigation/actions';
import { chatRoutes } from '@crewfolk/contract/chat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  advanceTime,
  buildAcknowledgement,
  closeApp,
  emitEvent,
  holdResponse,
  listSentMessages,
  renderThread,
  sendText,
  setUpThread,
  thread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';

const RETRY_LABEL = 'Not sent – tap to retry';
const UNDELIVERABLE_LABEL = "Not sent. You're no longer in that chat.";

async function failMessages(...bodies) {
  server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
  await renderThread();
  for (const body of bodies) await sendText(body);
  await advanceTime(10_000);
  server.acknowledgeMessage.mockReset().mockImplementation(buildAcknowledgement);
}

async function openChats(threads) {
  server.setItems(chatRoutes.listThreads, threads);
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Chats' }));
}

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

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
  await failMessages('One', 'Two');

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

test('a new message follows the failed ones', async () => {
  await failMessages('One', 'Two');
  await sendText('Three');
  expect(listSentMessages()).toMatchObject([{ body: 'One' }, { body: 'Two' }, { body: 'Three' }]);
});

test.each([
  ['when the socket reconnects', () => emitEvent('connect')],
  ['after a delay, if the socket stayed connected', () => advanceTime(30_000)],
])('failed messages are sent again %s', async (_description, triggerRetry) => {
  await failMessages('One', 'Two');
  await triggerRetry();
  expect(listSentMessages()).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
});

test('the delay between automatic retries doubles', async () => {
  await failMessages('One');
  server.acknowledgeMessage.mockRejectedValue(new Error('timeout'));
  await advanceTime(30_000 + 60_000 + 120_000);
  expect(listSentMessages()).toHaveLength(3);
});

test('a refused message is not sent again on reconnect', async () => {
  server.acknowledgeMessage.mockReturnValue({ error: { code: 'not_connected', message: 'Connect first.' } });
  await renderThread();
  await sendText('On my way');
  await emitEvent('connect');
  expect(listSentMessages()).toHaveLength(1);
});

test('an outbox stored by release 1.1.0 is sent whole and in order', async () => {
  const attachment = { url: '/media/1', name: 'plan.pdf', mime: 'application/pdf', sizeBytes: 100 };
  const entries = [
    { threadId, body: 'One', clientId: 'first', status: 'failed', failedAttemptCount: 2 },
    { threadId, body: '', attachment, clientId: 'second', status: 'failed', failedAttemptCount: 0 },
    { threadId, body: 'Three', clientId: 'third', status: 'pending', failedAttemptCount: 0 },
  ];
  await renderThread();
  await closeApp();
  await AsyncStorage.setItem('user:outbox', JSON.stringify(entries));
  server.acknowledgeMessage.mockImplementation(buildAcknowledgement);

  await renderThread();

  expect(listSentMessages()).toMatchObject([{ body: 'One' }, { attachment }, { body: 'Three' }]);
});

test('a draft survives a restart', async () => {
  await renderThread();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');
  await closeApp();
  await renderThread();
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a Chats row shows its pending message', async () => {
  const acknowledgement = holdResponse();
  server.acknowledgeMessage.mockReturnValue(acknowledgement.response);
  await renderThread();
  await sendText('On my way');
  await openChats([thread]);
  expect(await screen.findByText('Pending: On my way')).toBeOnTheScreen();
  await acknowledgement.release(buildAcknowledgement(listSentMessages()[0]));
});

describe('after removal from a thread', () => {
  test('a toast says that its queued message was not sent', async () => {
    await failMessages('On my way');
    await emitEvent('thread:removed', { threadId });
    expect(screen.getByText(/wasn't sent, because you're no longer in its chat/)).toBeOnTheScreen();
  });

  test('its queued text can be copied from Chats after a restart', async () => {
    await failMessages('On my way');
    await emitEvent('thread:removed', { threadId });
    await closeApp();
    await renderThread();
    await openChats([]);

    fireEvent.press(await screen.findByLabelText('Options for the unsent message'));
    await act(async () => fireEvent.press(screen.getByText('Copy text')));

    expect(setStringAsync).toHaveBeenCalledWith('On my way');
  });

  test('its draft stays in Chats', async () => {
    await renderThread();
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');
    await emitEvent('thread:removed', { threadId });
    await openChats([]);
    expect(await screen.findByText('Half a thought')).toBeOnTheScreen();
  });

  test('a message that the server refuses first stays in Chats', async () => {
    server.acknowledgeMessage.mockReturnValue({ error: { code: 'not_found', message: 'Not found.' } });
    await renderThread();
    await sendText('On my way');
    await openChats([]);
    expect(await screen.findByText(UNDELIVERABLE_LABEL)).toBeOnTheScreen();
  });
});

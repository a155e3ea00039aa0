import { ThreadFiles } from '@/screens/Chat/ThreadFiles';
import { openDialog } from '@/store/dialogStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { MAX_UPLOAD_BYTES, mediaRoutes } from '@crewfolk/contract/media';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  advanceTime,
  buildMessage,
  firstMessage,
  renderThread,
  sendText,
  setUpThread,
  thread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';
import { renderScreen } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

setUpThread();

test("Chats shows a thread's unread count", async () => {
  server.setItems(chatRoutes.listThreads, [{ ...thread, unreadCount: 3 }]);
  await renderScreen('Tabs', { screen: 'Chats' });
  expect(await screen.findByLabelText(/Kabir Deshmukh, 3 unread, First take/)).toBeOnTheScreen();
});

test("a Chats row's time advances", async () => {
  server.setItems(chatRoutes.listThreads, [{ ...thread, lastMessageAt: new Date().toISOString() }]);
  await renderScreen('Tabs', { screen: 'Chats' });
  await screen.findByText('now');
  await advanceTime(150_000);
  expect(screen.getByText('2m')).toBeOnTheScreen();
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

import { goBack, navigationRef } from '@/navigation/actions';
import { chatRoutes } from '@crewfolk/contract/chat';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildMessage,
  closeApp,
  emitEvent,
  firstMessage,
  renderThread,
  SERVER_ERROR,
  setUpThread,
  thread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';
import { renderScreen } from './support/renderApp';

const newMessage = buildMessage({ body: 'Second take' });

const listReadMarks = () => server.getInputs(chatRoutes.markRead).map(({ newestId }) => newestId);

async function visitThread() {
  await act(async () => navigationRef.navigate('Thread', { threadId }));
  await screen.findByText('First take');
  await act(async () => goBack());
}

function scrollTo(y) {
  const sizes = { contentSize: { width: 400, height: 5000 }, layoutMeasurement: { width: 400, height: 600 } };
  return act(async () =>
    fireEvent.scroll(screen.getByText('First take'), {
      nativeEvent: { contentOffset: { x: 0, y }, ...sizes },
    }),
  );
}

setUpThread();
beforeEach(() => server.setResponse(chatRoutes.markRead, {}));

describe('a message read offline', () => {
  beforeEach(async () => {
    const unreadThread = { ...thread, unreadCount: 1, lastMessage: newMessage };
    server.setItems(chatRoutes.listThreads, [unreadThread]);
    server.setResponse(chatRoutes.countUnread, { count: 1 });
    await renderScreen('Tabs', { screen: 'Chats' });
    await visitThread();
    await emitEvent('message:new', newMessage);
    await screen.findByLabelText('Chats, 1 unread');
    await act(async () => onlineManager.setOnline(false));
    await visitThread();
  });

  test('clears its badges at once', async () => {
    await advanceTime(100);
    expect(screen.queryAllByLabelText(/unread/)).toEqual([]);
  });

  test('is marked read on the first connection after a restart', async () => {
    await closeApp();
    server.calls = [];
    onlineManager.setOnline(true);
    await renderScreen('Tabs', { screen: 'Chats' });
    await emitEvent('connect');
    expect(listReadMarks()).toEqual([newMessage.id]);
  });
});

test('a failed read call is repeated until it succeeds', async () => {
  server.setResponse(chatRoutes.getThread, { ...thread, unreadCount: 1 });
  server.setResponse(chatRoutes.markRead, jest.fn().mockReturnValueOnce(SERVER_ERROR).mockReturnValue({}));
  await renderThread();
  await screen.findByText('First take');
  await act(async () => goBack());
  await advanceTime(60_000);
  expect(listReadMarks()).toEqual([firstMessage.id, firstMessage.id]);
});

describe('a message that arrives while the list is scrolled back', () => {
  beforeEach(async () => {
    await renderThread();
    await screen.findByText('First take');
    await scrollTo(800);
    server.setResponse(chatRoutes.getThread, { ...thread, unreadCount: 1, lastMessage: newMessage });
    await emitEvent('message:new', newMessage);
    await advanceTime(100);
  });

  test('stays unread', () => {
    expect(listReadMarks()).not.toContain(newMessage.id);
  });

  test('is counted on the jump button', () => {
    expect(screen.getByLabelText('Jump to newest, 1 new')).toBeOnTheScreen();
  });

  test('is marked read at the newest end', async () => {
    await scrollTo(0);
    expect(listReadMarks()).toContain(newMessage.id);
  });

  test('keeps its marker at the newest end', async () => {
    await scrollTo(0);
    expect(screen.getByText('New messages')).toBeOnTheScreen();
  });
});

import { getQueryKey, queryClient } from '@/api/queryClient';
import { goBack, navigationRef } from '@/navigation/actions';
import { chatRoutes } from '@crewfolk/contract/chat';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildMessage,
  buildMessagePage,
  emitEvent,
  firstMessage,
  holdResponse,
  renderThread,
  SERVER_ERROR,
  setUpThread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';

const RETRY_LABEL = "Couldn't load more. Retry";

const oldMessage = buildMessage({ body: 'Old' });
const olderPage = { items: [oldMessage, firstMessage], next: null };
const olderPageAfterBlock = { items: [firstMessage], next: null };
const newestPage = { items: buildMessagePage(), next: 'older' };

const listOlderRequests = () => server.getInputs(chatRoutes.listMessages).filter(({ cursor }) => cursor);

function listOlderBodies() {
  const { items } = queryClient.getQueryData(getQueryKey(chatRoutes.listMessages, { id: threadId }));
  return items.slice(newestPage.items.length).map(({ body }) => body);
}

function setPages({ newest = newestPage, older = olderPage } = {}) {
  server.setResponse(chatRoutes.listMessages, ({ cursor }) => (cursor ? older : newest));
}

async function scrollToOldest() {
  fireEvent(screen.getAllByText('Recent')[0], 'endReached');
  await advanceTime(100);
}

async function reopenThread() {
  await act(async () => goBack());
  await act(async () => navigationRef.navigate('Thread', { threadId }));
}

setUpThread();

beforeEach(async () => {
  setPages();
  await renderThread();
  await screen.findAllByText('Recent');
});

describe('scrolling up in a reopened thread before its newest page arrives', () => {
  let newest;

  beforeEach(async () => {
    newest = holdResponse();
    setPages({ newest: newest.response });
    await reopenThread();
    await scrollToOldest();
  });

  test('shows that more is loading', () => {
    expect(screen.getByLabelText('Loading more')).toBeOnTheScreen();
  });

  test('loads the older page afterwards', async () => {
    await newest.release(newestPage);
    await advanceTime(100);
    expect(listOlderBodies()).toEqual(['Old', 'First take']);
  });
});

test('scrolling up in a thread reopened offline offers Retry', async () => {
  await act(async () => onlineManager.setOnline(false));
  await reopenThread();
  await scrollToOldest();
  expect(screen.getByText(RETRY_LABEL)).toBeOnTheScreen();
});

describe('an older page that failed', () => {
  beforeEach(async () => {
    setPages({ older: SERVER_ERROR });
    await scrollToOldest();
  });

  test('is not requested again by scrolling', async () => {
    await scrollToOldest();
    expect(listOlderRequests()).toHaveLength(1);
  });

  test('loads on Retry', async () => {
    setPages();
    fireEvent.press(screen.getByText(RETRY_LABEL));
    await advanceTime(100);
    expect(listOlderBodies()).toEqual(['Old', 'First take']);
  });
});

describe('an older page in flight', () => {
  let older;

  beforeEach(async () => {
    older = holdResponse();
    setPages({ older: older.response });
    await scrollToOldest();
  });

  test('blanks a message that is deleted meanwhile', async () => {
    const { changedAt } = buildMessage();
    await emitEvent('message:deleted', { ...oldMessage, body: '', changedAt, deletedAt: changedAt });
    await older.release(olderPage);
    expect(listOlderBodies()).toEqual(['', 'First take']);
  });

  test('omits the messages of a member who is blocked meanwhile', async () => {
    setPages({ older: olderPageAfterBlock });
    await emitEvent('thread:changed', { threadId });
    await older.release(olderPage);
    expect(listOlderBodies()).toEqual(['First take']);
  });
});

test('a block reloads the older pages that were loaded', async () => {
  await scrollToOldest();
  setPages({ older: olderPageAfterBlock });
  await emitEvent('thread:changed', { threadId });
  await advanceTime(100);
  expect(listOlderBodies()).toEqual(['First take']);
});

import { randomUUID } from 'node:crypto';
import { navigationRef } from '@/navigation/actions';
import { showToast } from '@/store/toastStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, buildMessage, emitEvent, renderThread, setUpThread } from './support/chat';
import { emitConnectivity } from './support/device';
import { server } from './support/memoryServer';
import { currentUser, renderScreen } from './support/renderApp';

setUpThread();

async function recordAnnouncements(action) {
  await advanceTime(500);
  AccessibilityInfo.announceForAccessibility.mockClear();
  await action();
  await advanceTime(500);
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test("a form's errors are announced together", async () => {
  await renderScreen('NewEvent');

  const announcements = await recordAnnouncements(() =>
    act(async () => fireEvent.press(screen.getByText('Create event'))),
  );

  expect(announcements).toEqual([expect.stringMatching(/^Title is required.*End time is required\.$/s)]);
});

test("a field's error is its accessibility hint", async () => {
  await renderScreen('NewEvent');
  await act(async () => fireEvent.press(screen.getByText('Create event')));
  expect(screen.getByLabelText('Title')).toHaveProp('accessibilityHint', 'Title is required.');
});

test('going offline is announced once, however many screens show the banner', async () => {
  await renderThread();

  const announcements = await recordAnnouncements(async () => {
    await emitConnectivity(false);
    await advanceTime(500);
    await act(async () => navigationRef.navigate('NewEvent'));
  });

  expect(announcements).toEqual(["You're offline. Showing what's saved."]);
});

test('a failed load is announced', async () => {
  server.setResponse(chatRoutes.getThread, new ApiError(404, 'not_found', 'This chat is gone.'));

  const announcements = await recordAnnouncements(async () => {
    await renderThread();
    await screen.findByText('This chat is gone.');
  });

  expect(announcements).toContainEqual(expect.stringContaining('This chat is gone.'));
});

test("a dialog's title is announced", async () => {
  await renderScreen('NewEvent');
  const openCalendar = () => fireEvent.press(screen.getByLabelText('Date: Choose a date'));
  expect(await recordAnnouncements(openCalendar)).toEqual(['Date']);
});

test('a repeated toast is announced again', async () => {
  await renderThread();
  await act(async () => showToast('Saved'));
  expect(await recordAnnouncements(() => act(async () => showToast('Saved')))).toEqual(['Saved']);
});

test.each([
  ['an incoming message in the open thread is announced', {}, ['Second take']],
  ["the user's own message is not announced", { senderId: currentUser.id }, []],
  ['a message in another thread is not announced', { threadId: randomUUID() }, []],
])('%s', async (_title, overrides, expected) => {
  await renderThread();
  await screen.findByText('First take');
  const message = buildMessage({ body: 'Second take', ...overrides });
  expect(await recordAnnouncements(() => emitEvent('message:new', message))).toEqual(expected);
});

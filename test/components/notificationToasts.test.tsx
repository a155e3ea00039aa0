import { randomUUID } from 'node:crypto';
import { hideToast } from '@/store/toastStore';
import { act, screen } from '@testing-library/react-native';
import { emitEvent } from './support/chat';
import { buildPerson, TIMESTAMP } from './support/records';
import { renderScreen } from './support/renderApp';

const TOAST_TEXT = 'Kabir Deshmukh sent you a message.';
const notification = {
  id: randomUUID(),
  type: 'message',
  refId: randomUUID(),
  actor: buildPerson(),
  createdAt: TIMESTAMP,
};
const push = { register: async () => null, onReceive: jest.fn(() => jest.fn()) };

const emitPush = (payload) => act(async () => push.onReceive.mock.lastCall[0](payload));

test('a notification shows a toast in a build without a push service', async () => {
  await renderScreen('Search');
  await emitEvent('notification:new', notification);
  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

test('a notification that only the push service delivers shows a toast', async () => {
  await renderScreen('Search', undefined, { services: { push } });
  await emitPush(notification);
  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

test('a notification that the socket and the push service both deliver shows once', async () => {
  await renderScreen('Search', undefined, { services: { push } });
  await emitEvent('notification:new', notification);
  await act(async () => hideToast());

  await emitPush({ ...notification });

  expect(screen.queryByText(TOAST_TEXT)).toBeNull();
});

test('a notification that the server raises again shows again', async () => {
  await renderScreen('Search');
  await emitEvent('notification:new', notification);
  await act(async () => hideToast());

  await emitEvent('notification:new', { ...notification, createdAt: '2027-01-05T11:00:00.000Z' });

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

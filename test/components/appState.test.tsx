import { chatRoutes } from '@crewfolk/contract/chat';
import { healthRoutes } from '@crewfolk/contract/health';
import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { advanceTime, buildMessage, renderThread, sendText, setUpThread, thread } from './support/chat';
import { emitConnectivity, setAppState } from './support/device';
import { server } from './support/memoryServer';

const OFFLINE_TEXT = /^You're offline/;

setUpThread();
beforeEach(async () => {
  await renderThread();
  await screen.findByText('First take');
});

async function backgroundAndResume() {
  await setAppState('background');
  await advanceTime(20_000);
  await setAppState('active');
}

test('a stale offline state is cleared on returning to the foreground', async () => {
  await emitConnectivity(false);
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  await backgroundAndResume();

  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test('a message queued offline is sent on returning to the foreground', async () => {
  server.acknowledgeMessage.mockImplementation(buildMessage);
  await emitConnectivity(false);
  await sendText('On my way');

  await backgroundAndResume();

  await waitFor(() => expect(server.acknowledgeMessage).toHaveBeenCalledTimes(1));
});

test("the server's response overrides a stale native offline state", async () => {
  server.setResponse(healthRoutes.getHealth, { status: 'ok' });
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false });
  await emitConnectivity(false);

  await backgroundAndResume();

  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test.each([
  ['fails', () => Promise.reject(new AxiosError('Network Error'))],
  ['hangs', () => new Promise(() => {})],
])('the app stays offline when the health check %s', async (_outcome, response) => {
  server.setResponse(healthRoutes.getHealth, response);
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false });
  await emitConnectivity(false);

  await backgroundAndResume();

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
});

test('an online device makes no health check', async () => {
  server.setResponse(healthRoutes.getHealth, { status: 'ok' });

  await backgroundAndResume();

  expect(server.getInputs(healthRoutes.getHealth)).toEqual([]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('the socket reconnects on returning to the foreground', async () => {
  await setAppState('background');
  server.socket.connect.mockClear();

  await setAppState('active');

  expect(server.socket.connect).toHaveBeenCalled();
});

test('a change made while in the background is fetched on returning', async () => {
  server.setResponse(chatRoutes.getThread, { ...thread, canSend: false });

  await backgroundAndResume();

  expect(await screen.findByText(/^This chat is read-only/)).toBeOnTheScreen();
});

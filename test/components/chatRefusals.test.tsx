import { screen } from '@testing-library/react-native';
import { advanceTime, buildAcknowledgement, renderThread, sendText, setUpThread } from './support/chat';
import { server } from './support/memoryServer';

setUpThread();

test.each([
  { code: 'busy', retryAfterSeconds: 5 },
  { code: 'rate_limited', retryAfterSeconds: 1 },
])('a message refused briefly with $code is sent again', async (error) => {
  server.acknowledgeMessage
    .mockReturnValueOnce({ error: { ...error, message: 'Try again.' } })
    .mockImplementation(buildAcknowledgement);
  await renderThread();
  await sendText('On my way');
  await advanceTime(10_000);
  expect(server.acknowledgeMessage).toHaveBeenCalledTimes(2);
});

test('a message beyond the hourly limit fails at once and says when to try again', async () => {
  server.acknowledgeMessage.mockReturnValue({
    error: { code: 'rate_limited', message: 'Try again in 10 minutes.', retryAfterSeconds: 600 },
  });
  await renderThread();
  await sendText('On my way');
  expect(screen.getByText('Not sent. Try again in 10 minutes.')).toBeOnTheScreen();
});

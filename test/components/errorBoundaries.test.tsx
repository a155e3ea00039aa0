import { queryClient } from '@/api/queryClient';
import { chatRoutes } from '@crewfolk/contract/chat';
import { eventRoutes } from '@crewfolk/contract/events';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMessage, firstMessage, renderThread, setUpThread } from './support/chat';
import { server } from './support/memoryServer';
import { buildEvent } from './support/records';
import { renderScreen } from './support/renderApp';

const ROW_FALLBACK_TEXT = "Crewfolk couldn't show this item.";
const invalidEvent = buildEvent({ startsAt: 'invalid' });

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});
setUpThread();

async function renderEventList(options) {
  server.setItems(eventRoutes.list, [invalidEvent, buildEvent({ title: 'Open studio' })]);
  await renderScreen('Events', undefined, options);
  await screen.findByText(ROW_FALLBACK_TEXT);
}

test('a row that throws leaves the other rows on screen', async () => {
  await renderEventList();
  expect(screen.getByText('Open studio')).toBeOnTheScreen();
});

test("a row's error is reported", async () => {
  const reportError = jest.fn();
  await renderEventList({ services: { reportError } });
  expect(reportError).toHaveBeenCalledWith(expect.objectContaining({ name: 'RangeError' }));
});

test('a row that threw renders again when its data changes', async () => {
  await renderEventList();
  server.setItems(eventRoutes.list, [buildEvent({ id: invalidEvent.id })]);

  await act(async () => void queryClient.invalidateQueries());

  expect(await screen.findByText('Rooftop jam')).toBeOnTheScreen();
});

test('a message that throws leaves the other messages on screen', async () => {
  server.setItems(chatRoutes.listMessages, [buildMessage({ body: { invalid: true } }), firstMessage]);

  await renderThread();

  await screen.findByText(ROW_FALLBACK_TEXT);
  expect(screen.getByText('First take')).toBeOnTheScreen();
});

test('a screen whose content throws keeps its Back button', async () => {
  server.setResponse(eventRoutes.get, invalidEvent);
  await renderScreen('Event', { eventId: invalidEvent.id });
  await screen.findByText('Something went wrong');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

import { queryClient } from '@/api/queryClient';
import * as relationshipCache from '@/queries/connections/relationships';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { ApiError } from '@crewfolk/contract/errors';
import { searchRoutes } from '@crewfolk/contract/search';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { server } from './support/memoryServer';
import { buildPerson, buildRelationship } from './support/records';
import { renderApp } from './support/renderApp';

const people = Array.from({ length: 200 }, (_, index) => buildPerson({ displayName: `Drummer${index}` }));
const sent = buildRelationship({ connection: 'sent' });

beforeEach(async () => {
  server.setItems(searchRoutes.searchPeople, people, { chips: [] });
  renderApp();
  fireEvent.changeText(await screen.findByRole('searchbox'), 'drummer in Pune');
  await screen.findByText('Drummer2');
});

async function connectWithFirstResult(requestsLeft = 49) {
  server.setResponse(connectionRoutes.request, { ...sent, requestsLeft });
  await act(async () => fireEvent.press(screen.getAllByText('Connect')[0]));
  await screen.findByText('Requested');
}

test('Connect sends the search that found the person', async () => {
  await connectWithFirstResult();
  expect(server.getInputs(connectionRoutes.request)).toEqual([{ id: people[0].id, q: 'drummer in Pune' }]);
});

test('Connect gives a haptic', async () => {
  impactAsync.mockClear();
  await connectWithFirstResult();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('Connect on the first of 200 results re-renders only that card', async () => {
  const otherNames = screen.getAllByLabelText(/^Drummer[1-9]/).map((card) => card.props['aria-label']);
  // Every card calls this hook whenever it renders.
  const hookSpy = jest.spyOn(relationshipCache, 'useRelationship');

  await connectWithFirstResult();
  await act(async () =>
    server.emitEvent('relationship:changed', { userId: people[0].id, relationship: sent }),
  );

  const renderedNames = hookSpy.mock.calls.map(([person]) => person.displayName);
  expect(otherNames).toContain('Drummer1');
  expect(renderedNames).toContain('Drummer0');
  expect(renderedNames.filter((name) => otherNames.includes(name))).toEqual([]);
});

test.each([
  [11, 'Request sent to Drummer0'],
  [10, 'Request sent to Drummer0. 10 requests left today.'],
])('with %i requests left the toast reads %j', async (requestsLeft, expectedText) => {
  await connectWithFirstResult(requestsLeft);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a list that was requested before the tap does not undo it', async () => {
  let sendStaleList;
  server.setResponse(searchRoutes.searchPeople, () => new Promise((resolve) => (sendStaleList = resolve)));
  await act(async () => void queryClient.invalidateQueries());
  await connectWithFirstResult();

  await act(async () => sendStaleList({ items: [{ ...people[0], bio: 'Stale' }], next: null, chips: [] }));

  await screen.findByText('Stale');
  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

test("a late response does not replace a later tap's toast", async () => {
  const resolvers = [];
  server.setResponse(connectionRoutes.request, () => new Promise((resolve) => resolvers.push(resolve)));
  for (const button of screen.getAllByText('Connect').slice(0, 2))
    await act(async () => fireEvent.press(button));

  await act(async () => resolvers[0]({ ...sent, requestsLeft: 49 }));

  expect(screen.getByText('Sending your request to Drummer1…')).toBeOnTheScreen();
});

test.each([
  ['sent', sent, 'Request sent to Drummer0'],
  [
    'accepted',
    buildRelationship({ connection: 'connected', threadId: people[1].id }),
    "You're connected with Drummer0",
  ],
])(
  'a request whose response is lost is reported as %s if a socket event says so',
  async (_name, relationship, expectedText) => {
    server.setResponse(connectionRoutes.getRelationship, relationship);
    server.setResponse(connectionRoutes.request, () => {
      server.emitEvent('relationship:changed', { userId: people[0].id, relationship });
      throw new ApiError(502, 'bad_gateway', 'Bad gateway');
    });

    await act(async () => fireEvent.press(screen.getAllByText('Connect')[0]));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  [500, 0],
  [1500, 1],
])('after %i ms without a response, %i cards say that a request is being sent', async (delayMs, count) => {
  server.setResponse(
    connectionRoutes.request,
    () => new Promise((resolve) => setTimeout(resolve, 5000, sent)),
  );
  await act(async () => fireEvent.press(screen.getAllByText('Connect')[0]));
  await screen.findByText('Requested');

  await act(async () => jest.advanceTimersByTime(delayMs));

  expect(screen.queryAllByText('Sending your request…')).toHaveLength(count);
});

test("a post's link that is typed by hand shows loading until the typing pauses", async () => {
  for (const text of ['instagram.com/p/Abcdef12', 'instagram.com/p/Abcdef123'])
    fireEvent.changeText(screen.getByRole('searchbox'), text);
  await act(async () => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

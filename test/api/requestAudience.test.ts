import { connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { beforeEach, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { listNotificationsOfType } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let addressee;
let sender;

beforeEach(async () => {
  [addressee, sender] = await server.createUsers(2);
  await addressee.call(profileRoutes.updateMe, { requestAudience: 'network' });
});

const sendRequest = (from = sender, to = addressee) =>
  from.call(connectionRoutes.request, { id: to.id, note: 'Hello' });
const listReceived = () => addressee.listAll(connectionRoutes.listReceived);

async function shareConnection() {
  const mutual = await server.createUser();
  for (const user of [addressee, sender]) await connectUsers(user, mutual);
}

test("a stranger's request is unseen by its addressee", async () => {
  await sendRequest();
  expect({
    requests: await listReceived(),
    badge: await addressee.call(connectionRoutes.countReceived),
    notifications: await listNotificationsOfType(addressee, 'connection_request'),
    relationship: await addressee.call(connectionRoutes.getRelationship, { id: sender.id }),
  }).toMatchObject({
    requests: [],
    badge: { count: 0 },
    notifications: [],
    relationship: { connection: 'none' },
  });
});

test('a held request looks like any other to its sender', async () => {
  expect(await sendRequest()).toEqual(await sendRequest(...(await server.createUsers(2))));
});

test('a request from a mutual connection is shown', async () => {
  await shareConnection();
  await sendRequest();
  expect(await listReceived()).toMatchObject([{ id: sender.id, hasJoinedThisWeek: true, sampleCount: 0 }]);
});

test.each([
  ['its sender is followed', () => addressee.call(followRoutes.follow, { id: sender.id })],
  ['the two share a connection', shareConnection],
  ['everyone may ask again', () => addressee.call(profileRoutes.updateMe, { requestAudience: 'everyone' })],
])('a held request appears once %s', async (_name, widenAudience) => {
  await sendRequest();
  await widenAudience();
  await expect.poll(listReceived).toMatchObject([{ id: sender.id, note: 'Hello' }]);
});

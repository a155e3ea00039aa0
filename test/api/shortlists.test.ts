import { accountRoutes } from '@crewfolk/contract/account';
import { blockRoutes, connectionRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let person;
let id;

const addPerson = (user, note) => owner.call(shortlistRoutes.addPerson, { id, userId: user.id, note });
const listPeople = () => owner.listAll(shortlistRoutes.listPeople, { id });

async function createSavedUser(profile) {
  const user = await server.createUser(profile);
  await addPerson(user);
  return user;
}

beforeEach(async () => {
  owner = await server.createUser();
  ({ id } = await owner.call(shortlistRoutes.create, { name: 'Monsoon video', clientId: 'first' }));
  person = await createSavedUser();
});

test('a repeated clientId returns the first shortlist', async () => {
  expect(
    await owner.call(shortlistRoutes.create, { name: 'Monsoon video', clientId: 'first' }),
  ).toMatchObject({ id });
});

test('a save goes to the shortlist used last', async () => {
  await owner.call(shortlistRoutes.create, { name: 'Newer' });
  await addPerson(person);
  expect(await owner.call(shortlistRoutes.savePerson, { id: (await server.createUser()).id })).toMatchObject({
    id,
    personCount: 2,
  });
});

test('concurrent first saves create one shortlist', async () => {
  const others = await server.createUsers(3);
  await Promise.all(others.map((other) => person.call(shortlistRoutes.savePerson, { id: other.id })));
  expect(await person.listAll(shortlistRoutes.list)).toMatchObject([{ personCount: 3 }]);
});

test('a saved person is not told', async () => {
  expect(await person.listAll(notificationRoutes.list)).toEqual([]);
  expect((await person.call(connectionRoutes.getRelationship, { id: owner.id })).isSaved).toBe(false);
});

test('saving again keeps the note', async () => {
  await addPerson(person, 'Has own kit');
  await addPerson(person);
  expect(await listPeople()).toMatchObject([{ note: 'Has own kit', relationship: { isSaved: true } }]);
});

test('people are grouped by craft', async () => {
  for (const bio of ['DOP', 'Gaffer', 'Cinematographer'])
    await createSavedUser({ disciplines: ['filmmaker'], bio });
  expect((await listPeople()).map(({ craft }) => craft.label)).toEqual([
    'Cinematographer',
    'Cinematographer',
    'Gaffer',
    'Artist',
  ]);
});

test.each([
  ['blocks the owner', () => person.call(blockRoutes.block, { id: owner.id })],
  ['is blocked', () => owner.call(blockRoutes.block, { id: person.id })],
  ['requests deletion', () => person.call(accountRoutes.requestDeletion)],
])('someone who %s is neither listed nor counted', async (_name, hidePerson) => {
  await hidePerson();
  expect([await listPeople(), await owner.call(shortlistRoutes.get, { id })]).toMatchObject([
    [],
    { personCount: 0 },
  ]);
});

test('a page runs as many queries for ten people as for one', async () => {
  async function countQueries() {
    const spy = vi.spyOn(server.context.db, 'query');
    await listPeople();
    const { length } = spy.mock.calls.filter((call) => JSON.stringify(call).includes(owner.id));
    spy.mockRestore();
    return length;
  }
  const countForOne = await countQueries();
  await Promise.all(Array.from({ length: 9 }, () => createSavedUser()));
  expect([countForOne, await countQueries()]).toEqual([2, 2]);
});

describe('asking several people', () => {
  const askPeople = async (users) =>
    (
      await owner.call(shortlistRoutes.sendRequests, {
        id,
        userIds: users.map((user) => user.id),
        note: 'Free in May?',
      })
    ).results;

  test('sends an ordinary request with the note', async () => {
    await askPeople([person]);
    expect(await person.listAll(connectionRoutes.listReceived)).toMatchObject([
      { id: owner.id, note: 'Free in May?' },
    ]);
  });

  test('hides the note from a minor', async () => {
    const minor = await createSavedUser({ dob: getDobForAge(15) });
    await askPeople([minor]);
    expect(await minor.listAll(connectionRoutes.listReceived)).toMatchObject([{ note: null }]);
  });

  test('does not accept a request from one of them', async () => {
    await person.call(connectionRoutes.request, { id: owner.id });
    expect(await askPeople([person])).toMatchObject([{ refused: 'request_received' }]);
  });

  test('counts only those who can be asked', async () => {
    await (await createSavedUser()).call(connectionRoutes.request, { id: owner.id });
    await owner.call(connectionRoutes.request, { id: person.id });
    await person.call(connectionRoutes.decline, { id: owner.id });
    await createSavedUser();
    expect(await owner.call(shortlistRoutes.get, { id })).toMatchObject({ personCount: 3, askableCount: 1 });
  });

  test('gives the reason for a refusal, and goes on', async () => {
    await owner.call(connectionRoutes.request, { id: person.id });
    await person.call(connectionRoutes.decline, { id: owner.id });
    expect(await askPeople([person, await createSavedUser()])).toMatchObject([
      { message: expect.stringMatching(/again/) },
      { relationship: { connection: 'sent' } },
    ]);
  });
});

describe('starting a group', () => {
  beforeEach(() => connectUsers(owner, person));

  test('invites only those who have accepted', async () => {
    await createSavedUser();
    await owner.call(shortlistRoutes.startGroup, { id });
    expect((await listPeople()).map(({ inviteState }) => inviteState)).toEqual(['invited', 'invitable']);
  });

  test('twice at once makes one group', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => owner.call(shortlistRoutes.startGroup, { id })),
    );
    expect(first.id).toBe(second.id);
  });
});

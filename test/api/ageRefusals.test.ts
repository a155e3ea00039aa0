import { connectionRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { expect, test } from 'vitest';
import { getDobForAge } from '../support/apiClient';
import { acceptInvitation, createGroup, inviteUsers } from '../support/groups';
import { runJob, searchTables } from '../support/retention';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const CHILD_DOB = getDobForAge(12);
const ADULT_DOB = getDobForAge(25);

async function createRefusedSession() {
  const session = await server.createSession();
  await expect(session.call(profileRoutes.checkAge, { dob: CHILD_DOB })).rejects.toThrow(/at least 13/);
  return session;
}

const createUnconfirmedUser = async () => (await createRefusedSession()).createProfile({ dob: ADULT_DOB });
const listTickets = ({ handle }) =>
  server.queryRows('SELECT * FROM waiting_tickets WHERE handle = $1', [handle]);

async function receiveNote(user) {
  const stranger = await server.createUser();
  await stranger.call(connectionRoutes.request, { id: user.id, note: 'Hello' });
  return (await user.listAll(connectionRoutes.listReceived))[0].note;
}

test('the refused date is not stored', async () => {
  await createUnconfirmedUser();
  expect(await searchTables(server, [CHILD_DOB])).toEqual([]);
});

test('a second date is accepted and shown to its owner', async () => {
  const user = await createUnconfirmedUser();
  expect(await user.call(profileRoutes.getMe)).toMatchObject({ dob: ADULT_DOB });
});

test("the account does not see a stranger's note", async () => {
  expect(await receiveNote(await createUnconfirmedUser())).toBeNull();
});

test("the account cannot accept a stranger's invitation", async () => {
  const [user, owner] = [await createUnconfirmedUser(), await server.createUser()];
  const group = await createGroup(owner);
  await inviteUsers(owner, group, [user]);
  await expect(acceptInvitation(user, group)).rejects.toMatchObject({ status: 404 });
});

test("the account waits in support's queue, also after a reply", async () => {
  const user = await createUnconfirmedUser();
  await server.queryRows("SELECT reply_to_ticket($1, 'When were you born?')", [user.handle]);
  expect(await listTickets(user)).toMatchObject([
    { is_minor: true, messages: expect.stringContaining(ADULT_DOB) },
  ]);
});

test('a refusal by POST /me counts too', async () => {
  const session = await server.createSession();
  await session.createProfile({ dob: CHILD_DOB }).catch(() => null);
  expect(await listTickets(await session.createProfile())).toHaveLength(1);
});

test('the refusal outlives the unfinished account and covers its aliases', async () => {
  const { email } = await createRefusedSession();
  await server.queryRows("UPDATE accounts SET created_at = now() - interval '2 days'");
  await runJob(server, 'delete_expired_data');
  const session = await server.createSession(email.replace('@', '+again@'));
  expect(await listTickets(await session.createProfile())).toHaveLength(1);
});

test('the refusal is deleted after 180 days', async () => {
  await createRefusedSession();
  await server.queryRows("UPDATE age_refusals SET expires_at = expires_at - interval '180 days'");
  await runJob(server, 'delete_expired_data');
  expect(await server.queryRows('SELECT FROM age_refusals')).toEqual([]);
});

test('a date that passes the check needs no confirmation', async () => {
  const session = await server.createSession();
  await session.call(profileRoutes.checkAge, { dob: ADULT_DOB });
  expect(await listTickets(await session.createProfile())).toEqual([]);
});

test.each(['confirm_date_of_birth($1)', "correct_date_of_birth($1, '1999-05-04')"])(
  '%s lifts the protections and closes the ticket',
  async (call) => {
    const user = await createUnconfirmedUser();
    await server.queryRows(`SELECT ${call}`, [user.handle]);
    expect([await receiveNote(user), await listTickets(user)]).toEqual(['Hello', []]);
  },
);

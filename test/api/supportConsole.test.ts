import { accountRoutes, getPurgeTime } from '@crewfolk/contract/account';
import { supportRoutes } from '@crewfolk/contract/support';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDobForAge } from '../support/apiClient';
import { listMessages } from '../support/chat';
import { sendReport, sendSupportMessage } from '../support/support';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

beforeEach(async () => {
  await server.queryRows('DELETE FROM accounts');
  user = await server.createUser();
});

const listTickets = () => server.queryRows('SELECT * FROM waiting_tickets');
const listReports = () => server.queryRows('SELECT * FROM open_reports');
const sendReply = (body, userKey = user.handle) =>
  server.queryRows('SELECT reply_to_ticket($1, $2)', [userKey, body]);
const answerMessage = ({ id }) =>
  server.queryRows(`SELECT reply_to_ticket($1, 'Answer', $2)`, [user.handle, id]);
const closeTicket = ({ id }) => server.queryRows('SELECT close_ticket($1, $2)', [user.handle, id]);
const createMinor = () => server.createUser({ dob: getDobForAge(15) });

describe('the support thread', () => {
  test('is created once, however many devices open it', async () => {
    const threads = await Promise.all([1, 2, 3, 4].map(() => user.call(supportRoutes.openThread)));
    expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
  });

  test('is private to its user', async () => {
    const { threadId } = await sendSupportMessage(user);
    await expect(listMessages(await server.createUser(), threadId)).rejects.toMatchObject({ status: 404 });
  });

  test('delivers a reply live', async () => {
    const { threadId } = await sendSupportMessage(user);
    const socket = await user.connectSocket();
    await sendReply('We are on it');
    await expect
      .poll(() => socket.getEvents('message:new').at(-1))
      .toMatchObject({ threadId, senderId: null, body: 'We are on it' });
  });

  test.each([
    ['a pasted handle', () => ` @${user.handle.toUpperCase()} `],
    ['an e-mail address', () => user.email],
  ])('can be started by an agent from %s', async (_description, getUserKey) => {
    await sendReply('Hello', getUserKey());
    const thread = await user.call(supportRoutes.openThread);
    expect(await listMessages(user, thread.id)).toMatchObject([{ body: 'Hello' }]);
  });

  test('refuses a blank reply', async () => {
    await expect(sendReply(' \n')).rejects.toThrow('body must have 1 to 4000 characters, got 0');
  });

  test('is listed in order in ticket_messages', async () => {
    await sendSupportMessage(user, 'Question');
    await sendReply('Answer');
    expect(await server.queryRows('SELECT author, body FROM ticket_messages')).toEqual([
      { author: 'user', body: 'Question' },
      { author: 'support', body: 'Answer' },
    ]);
  });
});

describe('waiting_tickets', () => {
  test('shows the messages since the last reply', async () => {
    await answerMessage(await sendSupportMessage(user, 'First'));
    await sendSupportMessage(user, 'Second');
    await sendSupportMessage(user, 'Third');
    expect(await listTickets()).toMatchObject([{ handle: user.handle, messages: 'Second\nThird' }]);
  });

  test('omits a thread without messages', async () => {
    await user.call(supportRoutes.openThread);
    expect(await listTickets()).toEqual([]);
  });

  test('omits an answered ticket', async () => {
    await answerMessage(await sendSupportMessage(user));
    expect(await listTickets()).toEqual([]);
  });

  test('omits a ticket that was closed without a reply', async () => {
    await closeTicket(await sendSupportMessage(user, 'Thanks'));
    expect(await listTickets()).toEqual([]);
  });

  test.each([
    ['reply_to_ticket', answerMessage],
    ['close_ticket', closeTicket],
  ])('keeps a message that arrived between reading the ticket and %s', async (_name, finishTicket) => {
    await sendSupportMessage(user, 'Hello');
    await sendSupportMessage(user, 'How do I change my city?');
    const [ticket] = await listTickets();
    await sendSupportMessage(user, 'Also someone is threatening me');
    await finishTicket({ id: ticket.last_message_id });
    expect(await listTickets()).toMatchObject([{ messages: 'Also someone is threatening me' }]);
  });

  test('keeps a ticket after a reply that names no message', async () => {
    await sendSupportMessage(user, 'Question');
    await sendReply('We are on it');
    expect(await listTickets()).toMatchObject([{ messages: 'Question' }]);
  });

  test('omits a closed ticket after a second agent closes an earlier message', async () => {
    const firstMessage = await sendSupportMessage(user);
    await closeTicket(await sendSupportMessage(user));
    await closeTicket(firstMessage);
    expect(await listTickets()).toEqual([]);
  });

  test("refuses a reply that names another user's message", async () => {
    const message = await sendSupportMessage(await server.createUser());
    await expect(answerMessage(message)).rejects.toThrow('has no message with the id');
  });

  test('lists minors and accounts awaiting their purge first', async () => {
    const [minor, deletedUser] = [await createMinor(), await server.createUser()];
    for (const sender of [user, minor, deletedUser]) await sendSupportMessage(sender);
    await deletedUser.call(accountRoutes.requestDeletion);
    expect((await listTickets()).map(({ handle }) => handle)).toEqual([
      minor.handle,
      deletedUser.handle,
      user.handle,
    ]);
  });
});

describe('open_reports', () => {
  test('lists reports that involve minors or accounts awaiting their purge first', async () => {
    const [adult, deletedUser] = await server.createUsers(2);
    const minor = await createMinor();
    await sendReport(user, 'user', adult, { details: 'between adults' });
    await sendReport(minor, 'user', adult, { details: 'by a minor' });
    await sendReport(user, 'user', minor, { details: 'about a minor' });
    await sendReport(user, 'user', adult, { details: 'child safety', reason: 'child_safety' });
    await sendReport(user, 'user', deletedUser, { details: 'awaiting purge' });
    await deletedUser.call(accountRoutes.requestDeletion);

    expect((await listReports()).map(({ details }) => details)).toEqual([
      'by a minor',
      'about a minor',
      'child safety',
      'awaiting purge',
      'between adults',
    ]);
  });

  test('shows the same purge time as the app', async () => {
    await sendReport(await server.createUser(), 'user', user);
    const { deletionRequestedAt } = await user.call(accountRoutes.requestDeletion);
    expect(await listReports()).toMatchObject([{ purge_at: getPurgeTime(deletionRequestedAt) }]);
  });

  test('omits a resolved report', async () => {
    await sendReport(await server.createUser(), 'user', user);
    await server.queryRows(`SELECT resolve_report(id, 'No violation') FROM open_reports`);
    expect(await listReports()).toEqual([]);
  });
});

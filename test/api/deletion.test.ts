import { accountRoutes } from '@crewfolk/contract/account';
import { chatRoutes } from '@crewfolk/contract/chat';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { groupRoutes } from '@crewfolk/contract/groups';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createEvent, createListing, listNotificationsOfType } from '../support/catalog';
import { getThread, listMessages, sendChatMessage } from '../support/chat';
import { createGroup, getGroup, inviteUsers, listInviteNotifications } from '../support/groups';
import { backdateDeletion, runJob } from '../support/retention';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;
let other;

beforeEach(async () => {
  [user, other] = await server.createUsers(2);
});

const requestDeletion = () => user.call(accountRoutes.requestDeletion);

async function isUserSearchable() {
  const { items } = await other.call(searchRoutes.searchPeople, { q: `@${user.handle}` });
  return items.some(({ id }) => id === user.id);
}

/** Returns the new session. Whatever the request only hid, as opposed to ended, is visible again. */
async function keepAccount() {
  const session = await server.createSession(user.email);
  await session.call(accountRoutes.cancelDeletion);
  return session;
}

describe('a deletion request', () => {
  test('removes the user from search', async () => {
    await requestDeletion();
    expect(await isUserSearchable()).toBe(false);
  });

  test('hides the profile', async () => {
    await requestDeletion();
    await expect(other.call(profileRoutes.getProfile, { id: user.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('ends the sessions of other devices', async () => {
    const otherDevice = await server.createSession(user.email);
    await requestDeletion();
    await expect(otherDevice.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('closes open sockets', async () => {
    const socket = await user.connectSocket();
    await requestDeletion();
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("removes the user's name from their group messages", async () => {
    const { threadId } = await createGroup(other, [user]);
    await sendChatMessage(user, threadId);
    await requestDeletion();
    expect(await listMessages(other, threadId)).toMatchObject([{ sender: null }]);
  });

  test('withdraws connection requests', async () => {
    await user.call(connectionRoutes.request, { id: other.id });
    await requestDeletion();
    await keepAccount();
    expect(await other.listAll(connectionRoutes.listReceived)).toEqual([]);
  });

  test('withdraws group invitations', async () => {
    await inviteUsers(user, await createGroup(user, [await server.createUser()]), [other]);
    await requestDeletion();
    await keepAccount();
    expect(await listInviteNotifications(other)).toEqual([]);
  });

  test('closes listings', async () => {
    await createListing(user);
    await requestDeletion();
    const session = await keepAccount();
    expect(await session.listAll(listingRoutes.listOwn)).toMatchObject([{ status: 'closed' }]);
  });

  test('tells attendees that a hosted event is cancelled', async () => {
    const { id, title } = await createEvent(user);
    await other.call(bookingRoutes.book, { id });
    await requestDeletion();
    expect(await listNotificationsOfType(other, 'event_cancelled')).toMatchObject([{ subject: title }]);
  });

  test('frees a booked seat', async () => {
    const { id } = await createEvent(other);
    await user.call(bookingRoutes.book, { id });
    await requestDeletion();
    expect(await other.call(eventRoutes.get, { id })).toMatchObject({ bookedCount: 0 });
  });

  test('passes a group to its longest-standing member', async () => {
    const group = await createGroup(user, [other, await server.createUser()]);
    await requestDeletion();
    expect(await getGroup(other, group)).toMatchObject({ ownerId: other.id });
  });

  test('deletes a group with nobody else', async () => {
    await createGroup(user);
    await requestDeletion();
    const session = await keepAccount();
    expect(await session.listAll(groupRoutes.list)).toEqual([]);
  });
});

describe('a session started before the purge', () => {
  test('reads when the deletion was requested', async () => {
    const { deletionRequestedAt } = await requestDeletion();
    const session = await server.createSession(user.email);
    expect(deletionRequestedAt).not.toBeNull();
    expect(await session.call(profileRoutes.getMe)).toMatchObject({ deletionRequestedAt });
  });

  test('cannot use the rest of the API', async () => {
    await requestDeletion();
    const session = await server.createSession(user.email);
    await expect(session.call(chatRoutes.listThreads)).rejects.toMatchObject({ code: 'deletion_pending' });
  });
});

describe('keeping the account', () => {
  test('returns the user to search', async () => {
    await requestDeletion();
    await keepAccount();
    expect(await isUserSearchable()).toBe(true);
  });

  test('reopens direct chats', async () => {
    const threadId = await connectUsers(user, other);
    await requestDeletion();
    await keepAccount();
    expect(await getThread(other, threadId)).toMatchObject({ canSend: true });
  });

  test('cancels a purge that was due', async () => {
    await backdateDeletion(server, user);
    const session = await keepAccount();
    await runJob(server, 'purge_accounts');
    expect(await session.call(profileRoutes.getMe)).toMatchObject({ id: user.id, deletionRequestedAt: null });
  });
});

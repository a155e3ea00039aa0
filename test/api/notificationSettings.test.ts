import { connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { NOTIFICATION_CATEGORIES, notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createEvent, createListing, listNotificationsOfType, sendEnquiry } from '../support/catalog';
import { sendChatMessage } from '../support/chat';
import { acceptInvitation, createGroup, inviteUsers } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let actor;
let recipient;

beforeEach(async () => {
  [actor, recipient] = await server.createUsers(2);
});

const setToggle = (category, enabled) => recipient.call(notificationRoutes.setToggle, { category, enabled });
const muteEverything = () =>
  Promise.all(NOTIFICATION_CATEGORIES.map((category) => setToggle(category, false)));
const followRecipient = () => actor.call(followRoutes.follow, { id: recipient.id });
const inviteRecipient = async () => inviteUsers(actor, await createGroup(actor), [recipient]);

test('nothing is muted at first', async () => {
  expect(await recipient.call(notificationRoutes.getSettings)).toEqual({ mutedCategories: [] });
});

test('a toggle changes only its own category', async () => {
  await setToggle('follows', false);
  await setToggle('messages', false);
  expect(await setToggle('messages', true)).toEqual({ mutedCategories: ['follows'] });
});

test('an unknown category is refused', async () => {
  await expect(setToggle('support_reply', false)).rejects.toMatchObject({ status: 422 });
});

test.each([
  ['follows', 'follow', followRecipient],
  ['connections', 'connection_request', () => actor.call(connectionRoutes.request, { id: recipient.id })],
  ['messages', 'message', async () => sendChatMessage(actor, await connectUsers(actor, recipient))],
  ['invites', 'group_invite', inviteRecipient],
  ['enquiries', 'enquiry', async () => sendEnquiry(actor, await createListing(recipient))],
  [
    'bookings',
    'booking',
    async () => actor.call(bookingRoutes.book, { id: (await createEvent(recipient)).id }),
  ],
])('with %s muted, a %s notification is listed as read', async (category, type, notifyRecipient) => {
  await setToggle(category, false);
  await notifyRecipient();
  expect(await listNotificationsOfType(recipient, type)).toMatchObject([{ read: true }]);
});

test('a muted notification adds nothing to the badge', async () => {
  await setToggle('follows', false);
  await followRecipient();
  expect(await recipient.call(notificationRoutes.countUnread)).toEqual({ count: 0 });
});

test('muted messages refresh the list without an alert', async () => {
  const threadId = await connectUsers(actor, recipient);
  await setToggle('messages', false);
  const socket = await recipient.connectSocket();

  await sendChatMessage(actor, threadId);
  await sendChatMessage(actor, threadId);
  // A user's events arrive in order, so this alert follows any that the messages raised.
  await followRecipient();

  await expect.poll(() => socket.getEvents('notification:new')).toMatchObject([{ type: 'follow' }]);
  expect(socket.getEvents('notifications:changed')).not.toEqual([]);
});

test('unmuting makes the next notification unread', async () => {
  await setToggle('follows', false);
  await setToggle('follows', true);
  await followRecipient();
  expect(await recipient.call(notificationRoutes.countUnread)).toEqual({ count: 1 });
});

test('a muted invitation can be accepted', async () => {
  await setToggle('invites', false);
  expect(await acceptInvitation(recipient, await inviteRecipient())).toMatchObject({ memberCount: 2 });
});

test('a cancelled event cannot be muted', async () => {
  await muteEverything();
  const { id } = await createEvent(actor);
  await recipient.call(bookingRoutes.book, { id });
  await actor.call(eventRoutes.cancel, { id });
  expect(await listNotificationsOfType(recipient, 'event_cancelled')).toMatchObject([{ read: false }]);
});

test('a support reply cannot be muted', async () => {
  await muteEverything();
  await server.queryRows(`SELECT reply_to_ticket($1, 'Hello')`, [recipient.handle]);
  expect(await listNotificationsOfType(recipient, 'support_reply')).toMatchObject([{ read: false }]);
});

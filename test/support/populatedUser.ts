// Gives one user something of every kind. Everything that they write or upload contains MARKER.
import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes } from '@crewfolk/contract/events';
import { groupRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { instagramRoutes } from '@crewfolk/contract/instagram';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { pushRoutes } from '@crewfolk/contract/push';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { vi } from 'vitest';
import { connectUsers } from './apiClient';
import { createEvent, createListing, sendEnquiry } from './catalog';
import { sendAttachment, sendChatMessage } from './chat';
import { createImage } from './fixtures';
import { createGroup, inviteUsers, updateGroup } from './groups';
import { listOwnSamples, pastePosts } from './samples';
import { sendReport, sendSupportMessage } from './support';

export const MARKER = 'zyzzyva';

const MARKED_FILE = { name: `${MARKER}.pdf`, content: Buffer.from(`%PDF-1.7\n${MARKER}\n`.repeat(10)) };

async function uploadImage(user) {
  return (await user.uploadFile(await createImage(), `${MARKER}.jpg`)).url;
}

async function sendMarkedMessages(user, threadId) {
  await sendChatMessage(user, threadId, { body: MARKER, clientId: MARKER });
  return sendAttachment(user, threadId, MARKED_FILE);
}

async function populateProfile({ user, friend }) {
  await user.call(profileRoutes.updateMe, { avatarUrl: await uploadImage(user) });
  const { url } = await user.uploadFile(MARKED_FILE.content, MARKED_FILE.name);
  await user.call(sampleRoutes.addUpload, { url, caption: MARKER, coverUrl: await uploadImage(user) });
  await uploadImage(user);
  await pastePosts(friend, ['SharedPost']);
  await pastePosts(user, ['SharedPost', MARKER]);
  await vi.waitUntil(async () => (await listOwnSamples(user)).every(({ thumbnailUrl }) => thumbnailUrl), {
    timeout: 30_000,
  });
  await user.call(pushRoutes.registerToken, { token: MARKER, platform: 'ios' });
  await user.call(notificationRoutes.setToggle, { category: 'follows', enabled: false });
}

async function populateDiscovery(server, { user, friend }) {
  await server.queryRows(`SELECT remove_profile_field($1, 'instagram_handle')`, [user.handle]);
  await user.call(profileRoutes.updateMe, {
    handle: `${MARKER}.${user.handle}`,
    instagramHandle: `${MARKER}.new`,
  });
  await user.call(profileRoutes.updateMe, { handle: user.handle, isPublic: true });
  await user.call(instagramRoutes.startConfirmation);

  const { id } = await user.call(shortlistRoutes.create, { name: MARKER });
  await user.call(shortlistRoutes.addPerson, { id, userId: friend.id, note: MARKER });
  const friendShortlist = await friend.call(shortlistRoutes.create, { name: 'Crew' });
  await friend.call(shortlistRoutes.addPerson, { id: friendShortlist.id, userId: user.id, note: MARKER });
}

async function populateRelationships({ user, friend, stranger, blocker }) {
  await user.call(followRoutes.follow, { id: friend.id });
  await friend.call(followRoutes.follow, { id: user.id });
  await stranger.call(followRoutes.follow, { id: friend.id });
  await connectUsers(stranger, friend);
  await user.call(connectionRoutes.request, { id: stranger.id, note: MARKER });
  await user.call(blockRoutes.block, { id: blocker.id });
  await blocker.call(blockRoutes.block, { id: user.id });

  const directThreadId = await connectUsers(user, friend);
  await sendAttachment(friend, directThreadId, { name: 'treatment.pdf' });
  await sendReport(friend, 'message', await sendMarkedMessages(user, directThreadId));
  return { directThreadId };
}

async function populateGroups({ user, friend, stranger }) {
  const group = await createGroup(user, [friend]);
  await updateGroup(user, group, { coverUrl: await uploadImage(user) });
  await inviteUsers(user, group, [stranger]);
  await sendChatMessage(friend, group.threadId, { body: 'Call time is 6' });
  await sendMarkedMessages(user, group.threadId);
  await user.call(ideaRoutes.create, { id: group.id, text: MARKER, clientId: MARKER });
  await friend.call(ideaRoutes.create, { id: group.id, text: 'One take' });
  await friend.call(taskRoutes.create, { id: group.id, title: 'Book the roof', assigneeId: user.id });

  const soloGroup = await user.call(groupRoutes.create, { name: MARKER });
  await user.call(taskRoutes.create, { id: soloGroup.id, title: MARKER });
  await sendMarkedMessages(user, soloGroup.threadId);
  await inviteUsers(friend, await createGroup(friend), [user]);
  return { group };
}

async function populateCatalog({ user, friend, stranger }) {
  const listing = await createListing(user, { title: MARKER, description: MARKER, hashtags: [MARKER] });
  await sendEnquiry(friend, listing, 'Still open?');
  await sendEnquiry(user, await createListing(stranger), MARKER);
  for (const [poster, enquirer, title] of [
    [user, friend, 'Editor for a short'],
    [friend, user, 'Drummer for a tour'],
  ]) {
    const gig = await createListing(poster, { title });
    await sendEnquiry(enquirer, gig);
    await poster.call(listingRoutes.hire, { id: gig.id, userId: enquirer.id });
  }

  const hostedEvent = await createEvent(user, { title: MARKER, venue: MARKER });
  await friend.call(bookingRoutes.book, { id: hostedEvent.id });
  const friendEvent = await createEvent(friend);
  await user.call(bookingRoutes.book, { id: friendEvent.id });
  await stranger.call(bookingRoutes.book, { id: friendEvent.id });

  await sendReport(stranger, 'listing', listing);
  await sendReport(stranger, 'event', hostedEvent);
  return { friendEvent };
}

async function populateSupport(server, { user, friend, stranger }) {
  const { threadId } = await sendSupportMessage(user);
  await sendMarkedMessages(user, threadId);
  await server.queryRows('SELECT reply_to_ticket($1, $2)', [user.handle, `Hello ${user.displayName}`]);
  await sendReport(user, 'user', friend, { details: MARKER });
  await sendReport(stranger, 'user', user);
}

export async function createPopulatedUser(server) {
  const user = await server.createUser({
    displayName: `Ada ${MARKER}`,
    bio: MARKER,
    city: MARKER,
    hashtags: [MARKER],
    instagramHandle: MARKER,
  });
  const [friend, stranger, blocker] = await server.createUsers(3);
  const users = { user, friend, stranger, blocker };
  await populateProfile(users);
  await populateDiscovery(server, users);
  const records = {
    ...(await populateRelationships(users)),
    ...(await populateGroups(users)),
    ...(await populateCatalog(users)),
  };
  await populateSupport(server, users);
  return { ...users, ...records };
}

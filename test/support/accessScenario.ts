import { connectionRoutes } from '@crewfolk/contract/connections';
import { eventRoutes } from '@crewfolk/contract/events';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { creditRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import { parseMediaId } from '@crewfolk/contract/media';
import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { connectUsers } from './apiClient';
import { sendChatMessage } from './chat';
import { createImage } from './fixtures';
import { createGroup } from './groups';
import { pastePosts } from './samples';

/** Appears in everything that only the group's members may read. */
export const PRIVATE_TEXT = 'members only';

export const LISTING_INPUT = {
  kind: 'gig',
  title: 'Drummer',
  description: 'One day',
  disciplines: ['musician'],
  currency: 'INR',
};

export const EVENT_INPUT = {
  title: 'Jam',
  description: 'Open stage',
  startsAt: '2099-01-01T18:00:00Z',
  endsAt: '2099-01-01T20:00:00Z',
  timeZone: 'Asia/Kolkata',
  venue: 'The Loft',
  city: 'Pune',
  capacity: 100,
};

/** Creates an owner who has one resource of every kind, and returns the ids. */
export async function createAccessScenario(server) {
  const [owner, member] = await server.createUsers(2);
  await connectUsers(member, owner);
  const group = await createGroup(owner, [member]);
  const attachment = await owner.uploadFile(await createImage(), 'photo.jpg', { threadId: group.threadId });

  const hiredListing = await owner.call(listingRoutes.create, LISTING_INPUT);
  await member.call(connectionRoutes.request, { id: owner.id, listingId: hiredListing.id });
  await owner.call(listingRoutes.hire, { id: hiredListing.id, userId: member.id });

  const ids = {
    owner: owner.id,
    handle: owner.handle,
    member: member.id,
    shortlist: (await owner.call(shortlistRoutes.savePerson, { id: member.id })).id,
    group: group.id,
    thread: group.threadId,
    attachment: parseMediaId(attachment.url),
    message: (await sendChatMessage(owner, group.threadId, { body: PRIVATE_TEXT, attachment })).id,
    idea: (await owner.call(ideaRoutes.create, { id: group.id, text: PRIVATE_TEXT })).id,
    task: (await owner.call(taskRoutes.create, { id: group.id, title: PRIVATE_TEXT })).id,
    sample: (await pastePosts(owner, ['Owned']))[0].sample.id,
    listing: (await owner.call(listingRoutes.create, LISTING_INPUT)).id,
    credit: (await owner.listAll(creditRoutes.list, { id: owner.id }))[0].id,
    event: (await owner.call(eventRoutes.create, EVENT_INPUT)).id,
  };

  /** Replaces each `$name` in a row's input with that resource's id. */
  const resolveInput = (input) =>
    JSON.parse(JSON.stringify(input).replace(/\$(\w+)/g, (_match, name) => ids[name]));
  return { owner, group, resolveInput };
}

import { randomUUID } from 'node:crypto';
import { sendMessage } from '@crewfolk/backend/chat/send';
import type { UserContext } from '@crewfolk/backend/core/context';
import { createGroup, updateGroup } from '@crewfolk/backend/groups/groups';
import { createIdea, setIdeaPinned } from '@crewfolk/backend/groups/ideas';
import { acceptInvitation } from '@crewfolk/backend/groups/receivedInvitations';
import { sendInvitations } from '@crewfolk/backend/groups/sendInvitations';
import { createTask } from '@crewfolk/backend/groups/tasks';
import { storeImage, type StoredMedia } from '@crewfolk/backend/media/records';
import { formatPlainDate } from '@crewfolk/contract/dates';
import type { Discipline } from '@crewfolk/contract/disciplines';
import type { Group } from '@crewfolk/contract/groups';
import type { TaskStatus } from '@crewfolk/contract/tasks';
import type { GetActor } from './accounts';
import { renderArtwork } from './artwork';

interface DemoImage {
  name: string;
  discipline: Discipline;
}

interface DemoGroup extends DemoImage {
  owner: string;
  members: string[];
  invitees: string[];
}

const DAY_MS = 86_400_000;

const PROJECT_GROUP: DemoGroup = {
  name: 'Paper Boats video',
  discipline: 'filmmaker',
  owner: 'rhea',
  members: ['meera', 'advait.frames', 'zoya.drapes', 'cutbyninad'],
  invitees: ['prajakta.mua'],
};

const INVITING_GROUP: DemoGroup = {
  name: 'Rooftop Cypher',
  discipline: 'dancer',
  owner: 'meera',
  members: ['kabir', 'tara'],
  invitees: ['rhea'],
};

const MESSAGES: [sender: string, body: string, image?: DemoImage][] = [
  ['rhea', 'The band signed off on the treatment. We shoot in ten days.'],
  ['zoya.drapes', 'First pass at the looks.', { name: 'Costume board.jpg', discipline: 'stylist' }],
  ['meera', 'Love these. Can the sleeves be looser? There is a lot of floor work.'],
  ['zoya.drapes', 'Yes. I will bring both versions to the fitting.'],
  [
    'advait.frames',
    'Light test from the recce.',
    { name: 'Rooftop light test.jpg', discipline: 'photographer' },
  ],
  ['rhea', 'That is our opening frame.'],
  ['cutbyninad', 'Hold it five seconds longer than you think you need. I want it under the title.'],
];

const IDEAS: [author: string, text: string, pinned: boolean][] = [
  ['rhea', 'One paper boat travels through every scene, from the gutter to the rooftop.', true],
  ['meera', 'Chorus in one take: six dancers fold into the shape of the boat, seen from above.', false],
  ['cutbyninad', 'Cut on the snare in verse two, then no cuts at all in the bridge.', false],
];

const TASKS: [title: string, assignee: string, dueInDays: number, status: TaskStatus][] = [
  ['Write the treatment', 'rhea', -6, 'done'],
  ['Find a rooftop', 'advait.frames', -2, 'done'],
  ['Costume fitting', 'zoya.drapes', 5, 'doing'],
  ['Choreograph the chorus', 'meera', 3, 'doing'],
  ['Rough cut', 'cutbyninad', 17, 'todo'],
  ['Send the call sheet', 'rhea', 8, 'todo'],
];

async function storeArtwork(
  owner: UserContext,
  { name, discipline }: DemoImage,
  threadId?: string,
): Promise<StoredMedia> {
  const image = await renderArtwork(discipline, name);
  return storeImage(owner, { ownerId: owner.viewerId, name, threadId }, image);
}

async function seedGroup(getActor: GetActor, demoGroup: DemoGroup): Promise<Group> {
  const { name, members, invitees } = demoGroup;
  const owner = getActor(demoGroup.owner);
  const { id } = await createGroup(owner, { name });
  const userIds = [...members, ...invitees].map((handle) => getActor(handle).viewerId);
  await sendInvitations(owner, { id, userIds });
  for (const handle of members) await acceptInvitation(getActor(handle), { id });
  return updateGroup(owner, { id, coverUrl: (await storeArtwork(owner, demoGroup)).url });
}

export async function seedGroups(getActor: GetActor): Promise<void> {
  const { id, threadId } = await seedGroup(getActor, PROJECT_GROUP);

  for (const [sender, body, image] of MESSAGES) {
    const attachment = image && (await storeArtwork(getActor(sender), image, threadId));
    await sendMessage(getActor(sender), { threadId, body, attachment, clientId: randomUUID() });
  }
  for (const [author, text, pinned] of IDEAS) {
    const idea = await createIdea(getActor(author), { id, text });
    if (pinned) await setIdeaPinned(getActor(PROJECT_GROUP.owner), { id, ideaId: idea.id, pinned });
  }
  for (const [title, handle, dueInDays, status] of TASKS) {
    const assignee = getActor(handle);
    const dueDate = formatPlainDate(new Date(Date.now() + dueInDays * DAY_MS));
    await createTask(assignee, { id, title, assigneeId: assignee.viewerId, dueDate, status });
  }

  await seedGroup(getActor, INVITING_GROUP);
}

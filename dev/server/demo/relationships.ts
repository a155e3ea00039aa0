import { randomUUID } from 'node:crypto';
import { sendMessage } from '@crewfolk/backend/chat/send';
import { loadDirectThread } from '@crewfolk/backend/chat/threads';
import { markThreadRead } from '@crewfolk/backend/chat/unread';
import { followUser } from '@crewfolk/backend/connections/follows';
import { acceptRequest, requestConnection } from '@crewfolk/backend/connections/requests';
import { executeSql, type Database } from '@crewfolk/backend/core/database';
import type { GetActor } from './accounts';

const CONNECTIONS: Record<string, string[]> = {
  rhea: ['harsh.sound', 'zoya.drapes', 'prajakta.mua', 'cutbyninad', 'advait.frames', 'meera'],
  kabir: ['harsh.sound', 'rohan_bass', 'meera'],
  nisha_on_drums: ['harsh.sound', 'advait.frames', 'rohan_bass'],
  'tomas.braga': ['meera', 'zoya.drapes', 'advait.frames'],
  tara: ['meera', 'anvi.waacks'],
};

const CHATS_WITH_RHEA: Record<string, string[]> = {
  cutbyninad: [
    'Can you take the Paper Boats edit next week?',
    'Yes. Send the rushes and the final mix when you have them.',
  ],
  'advait.frames': [
    'Found our rooftop. West-facing, no water tanks.',
    'Perfect. Sunset is at 6:14, so we roll by 5:30.',
  ],
  meera: [
    'Could the chorus work as one take?',
    'With six dancers, yes. Eight gets crowded.',
    'Six it is. Rehearsal on Thursday?',
    'Thursday works. I will book the studio.',
  ],
};

async function seedFollows(getActor: GetActor, handles: string[]): Promise<void> {
  for (const [followeeIndex, followee] of handles.entries()) {
    const followers = handles.filter(
      (handle, index) => handle !== followee && (index + 3) % (6 + (followeeIndex % 11)) === 0,
    );
    for (const follower of followers)
      await followUser(getActor(follower), { id: getActor(followee).viewerId });
  }
}

/** Spreads the notifications so far over the past two weeks, as read. */
async function backdateNotifications(db: Database): Promise<void> {
  await executeSql(
    db,
    `UPDATE notifications SET is_read = true, created_at = now() - (1 + random() * 13) * interval '1 day'`,
  );
}

export async function seedRelationships(getActor: GetActor, handles: string[]): Promise<void> {
  const rhea = getActor('rhea');
  const getId = (handle: string): string => getActor(handle).viewerId;

  await seedFollows(getActor, handles);
  for (const handle of ['meera', 'farah.grades', 'bboy_yash']) await followUser(rhea, { id: getId(handle) });

  for (const [requester, addressees] of Object.entries(CONNECTIONS)) {
    for (const addressee of addressees) {
      await requestConnection(getActor(requester), { id: getId(addressee) });
      await acceptRequest(getActor(addressee), { id: getId(requester) });
    }
  }

  await backdateNotifications(rhea.db);

  for (const [handle, bodies] of Object.entries(CHATS_WITH_RHEA)) {
    const thread = await loadDirectThread(rhea, getId(handle));
    for (const [index, body] of bodies.entries()) {
      const sender = index % 2 === 0 ? rhea : getActor(handle);
      const message = await sendMessage(sender, { threadId: thread.id, body, clientId: randomUUID() });
      await markThreadRead(sender, { id: thread.id, newestId: message.id });
    }
  }

  await requestConnection(rhea, {
    id: getId('farah.grades'),
    q: 'colourist in Mumbai',
    note: 'Loved your night grades. Free in February?',
  });
  await requestConnection(getActor('tomas.braga'), { id: rhea.viewerId });
  await requestConnection(getActor('omkar.beats'), {
    id: rhea.viewerId,
    q: 'director in Pune #musicvideo',
    note: 'Our band has a single out in March. Would you direct the video?',
  });
}

import { invalidateAllQueries } from '@/api/queryClient';
import { sendWrite } from '@/api/writes';
import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import type { ConnectionState, RelatedPerson } from '@crewfolk/contract/people';
import { enqueueMessage } from '../chat/outbox';
import { changeRelationship, storePushedRelationship } from './relationships';
import { connections } from './resource';

const RESULTING_STATES = {
  accept: 'connected',
  decline: 'none',
  withdraw: 'none',
  end: 'none',
} satisfies Record<string, ConnectionState>;

export function setFollowing(person: RelatedPerson, following: boolean): Promise<void> {
  return changeRelationship(person, { following }, async ({ confirmed, intended }) => {
    // Fast taps collapse into one call for the last intent, or into none.
    if (confirmed.following === intended.following) return confirmed;
    return sendWrite(intended.following ? followRoutes.follow : followRoutes.unfollow, { id: person.id });
  });
}

export function removeFollower(person: RelatedPerson): Promise<void> {
  return changeRelationship(person, { followsYou: false }, () =>
    sendWrite(followRoutes.removeFollower, { id: person.id }),
  );
}

/** Returns how many more requests the user can send today, or `Infinity` if the response was lost. */
export async function requestConnection(person: RelatedPerson, searchQuery?: string): Promise<number> {
  let remainingCount = Infinity;
  await changeRelationship(person, { connection: 'sent', isSendingRequest: true }, async () => {
    const { requestsLeft, ...relationship } = await sendWrite(connectionRoutes.request, {
      id: person.id,
      q: searchQuery,
    });
    remainingCount = requestsLeft;
    return relationship;
  });
  return remainingCount;
}

export function updateConnection(
  person: RelatedPerson,
  action: keyof typeof RESULTING_STATES,
): Promise<void> {
  return changeRelationship(person, { connection: RESULTING_STATES[action], isSendingRequest: false }, () =>
    sendWrite(connectionRoutes[action], { id: person.id }),
  );
}

/** Delivers the note whatever became of the request: with a new request if it never arrived, or as a message if it was accepted. */
export function saveRequestNote(person: RelatedPerson, note: string | null): Promise<void> {
  const { id } = person;
  return changeRelationship(person, {}, async ({ confirmed }) => {
    if (confirmed.threadId) {
      if (note) enqueueMessage({ threadId: confirmed.threadId, body: note });
      return confirmed;
    }
    const relationship =
      confirmed.connection === 'sent' ? confirmed : await sendWrite(connectionRoutes.request, { id, note });
    const isNoteMissing = relationship.connection === 'sent' && relationship.sentNote !== note;
    return isNoteMissing ? sendWrite(connectionRoutes.setNote, { id, note }) : relationship;
  });
}

export const blockPerson = connections.defineMutation(blockRoutes.block, {
  onSuccess: (_output, { id }) => storePushedRelationship(id, null),
});

// They can reappear in any list.
export const unblockPerson = connections.defineMutation(blockRoutes.unblock, {
  onSuccess: invalidateAllQueries,
});

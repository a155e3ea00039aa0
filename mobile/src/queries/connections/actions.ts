import { callApi } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import type { ConnectionState, PersonSummary, RelatedPerson } from '@crewfolk/contract/people';
import { changeRelationship, storePushedRelationship } from './cache';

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
    return callApi(intended.following ? followRoutes.follow : followRoutes.unfollow, { id: person.id });
  });
}

export function removeFollower(person: RelatedPerson): Promise<void> {
  return changeRelationship(person, { followsYou: false }, () =>
    callApi(followRoutes.removeFollower, { id: person.id }),
  );
}

/** Returns how many more requests the user can send today. */
export async function requestConnection(person: RelatedPerson, searchQuery?: string): Promise<number> {
  let remainingCount = 0;
  await changeRelationship(person, { connection: 'sent' }, async () => {
    const { requestsLeft, ...relationship } = await callApi(connectionRoutes.request, {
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
  return changeRelationship(person, { connection: RESULTING_STATES[action] }, () =>
    callApi(connectionRoutes[action], { id: person.id }),
  );
}

export function setRequestNote(person: RelatedPerson, note: string | null): Promise<void> {
  return changeRelationship(person, { sentNote: note }, () =>
    callApi(connectionRoutes.setNote, { id: person.id, note }),
  );
}

export async function blockPerson(person: PersonSummary): Promise<void> {
  await callApi(blockRoutes.block, { id: person.id });
  storePushedRelationship(person.id, null);
}

export async function unblockPerson(person: PersonSummary): Promise<void> {
  await callApi(blockRoutes.unblock, { id: person.id });
  // They can reappear in any list.
  await queryClient.invalidateQueries();
}

import { Resource } from '@/api/resource';
import { sendWrite } from '@/api/writes';
import { prefetchCardImages } from '@/services/imagePrefetch';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import {
  changeRelationship,
  storePageRelationships,
  storePushedRelationship,
} from './connections/relationships';
import { connections } from './connections/resource';
import { cacheGroup, groups } from './groups/groups';

const shortlists = new Resource({ dependsOn: [connections, groups] });

export const useShortlists = shortlists.definePagedQuery(shortlistRoutes.list);
export const useShortlist = shortlists.defineQuery(shortlistRoutes.get);
export const useShortlistedPeople = shortlists.definePagedQuery(shortlistRoutes.listPeople, {
  onResponse(page, requestedAt) {
    prefetchCardImages(page.items);
    storePageRelationships(page, requestedAt);
  },
});

export const renameShortlist = shortlists.defineMutation(shortlistRoutes.rename);
export const createShortlist = shortlists.defineCreation(shortlistRoutes.create, {
  updateRecord: ({ id }, { name }) => renameShortlist({ id, name }),
});
export const deleteShortlist = shortlists.defineMutation(shortlistRoutes.delete);
export const addToShortlist = shortlists.defineMutation(shortlistRoutes.addPerson);
export const removeFromShortlist = shortlists.defineMutation(shortlistRoutes.removePerson);
export const startShortlistGroup = groups.defineMutation(shortlistRoutes.startGroup, {
  onSuccess: cacheGroup,
});

export const sendShortlistRequests = connections.defineMutation(shortlistRoutes.sendRequests, {
  onSuccess({ results }) {
    for (const result of results)
      if ('relationship' in result) storePushedRelationship(result.userId, result.relationship);
  },
});

/** Adds the person to the shortlist used last, and returns its name. */
export async function savePerson(person: RelatedPerson): Promise<string> {
  let shortlistName = '';
  await changeRelationship(person, { isSaved: true }, async ({ confirmed }) => {
    shortlistName = (await sendWrite(shortlistRoutes.savePerson, { id: person.id })).name;
    return { ...confirmed, isSaved: true };
  });
  return shortlistName;
}

import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { startShortlistGroup } from './groups';
import { addPerson, listShortlistedPeople, removeBlockedPair, removePerson } from './people';
import { sendShortlistRequests } from './requests';
import {
  createShortlist,
  deleteShortlist,
  listShortlists,
  loadShortlist,
  renameShortlist,
} from './shortlists';

export const shortlistsModule: Module = {
  routes: [
    implementRoute(shortlistRoutes.create, createShortlist),
    implementRoute(shortlistRoutes.list, listShortlists),
    implementRoute(shortlistRoutes.get, ({ db, viewerId }, { id }) => loadShortlist(db, viewerId, id)),
    implementRoute(shortlistRoutes.rename, renameShortlist),
    implementRoute(shortlistRoutes.delete, deleteShortlist),
    implementRoute(shortlistRoutes.listPeople, listShortlistedPeople),
    implementRoute(shortlistRoutes.addPerson, addPerson),
    implementRoute(shortlistRoutes.removePerson, removePerson),
    implementRoute(shortlistRoutes.savePerson, (context, { id }) => addPerson(context, { userId: id })),
    implementRoute(shortlistRoutes.sendRequests, async (context, input) => ({
      results: await sendShortlistRequests(context, input),
    })),
    implementRoute(shortlistRoutes.startGroup, startShortlistGroup),
  ],
  hooks: { userBlocked: removeBlockedPair },
};

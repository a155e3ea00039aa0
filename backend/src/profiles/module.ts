import { profileRoutes } from '@crewfolk/contract/profiles';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { requireUserId } from '../core/sessions';
import { profileChangedTopic } from '../people/ownProfile';
import { enforceMinimumAge } from './ageRefusals';
import { isHandleAvailable, releaseHandlesJob, resolveHandle, suggestHandle } from './handles';
import { loadProfile } from './profiles';
import { repairProfilesJob } from './storedProfiles';
import { createUser, loadUser, updateUser } from './users';

export const profilesModule: Module = {
  routes: [
    implementRoute(profileRoutes.checkHandle, async ({ db, session }, { handle }) => ({
      available: await isHandleAvailable(db, handle, session.accountId),
    })),
    implementRoute(profileRoutes.suggestHandle, async ({ db, session }, { name }) => ({
      handle: await suggestHandle(db, name, session.accountId),
    })),
    implementRoute(profileRoutes.checkAge, (context, { dob }) =>
      enforceMinimumAge(context, context.session.accountId, dob),
    ),
    implementRoute(profileRoutes.createMe, (context, input) =>
      createUser(context, context.session.accountId, input),
    ),
    implementRoute(profileRoutes.getMe, ({ db, session }) => loadUser(db, requireUserId(session))),
    implementRoute(profileRoutes.updateMe, updateUser),
    implementRoute(profileRoutes.getProfile, (context, { id }) => loadProfile(context, id)),
    implementRoute(profileRoutes.resolveHandle, (context, { handle }) => resolveHandle(context, handle)),
  ],
  jobs: [releaseHandlesJob, repairProfilesJob],
  topics: [profileChangedTopic],
};

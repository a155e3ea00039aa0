import { Resource } from '@/api/resource';
import { profileRoutes, type Profile } from '@crewfolk/contract/profiles';
import type { UseQueryResult } from '@tanstack/react-query';
import { storeRelationships } from './connections/relationships';
import { connections } from './connections/resource';
import { useCurrentUser } from './session/currentUser';
import { setCurrentUser } from './session/session';

export const profiles = new Resource({ changesOn: ['profile:changed'], dependsOn: [connections] });

export const useProfile = profiles.defineQuery(profileRoutes.getProfile, {
  isAvailableOffline: true,
  onResponse: (profile, requestedAt) => storeRelationships([profile], requestedAt),
});

export const useHandleOwner = profiles.defineQuery(profileRoutes.resolveHandle, { discardsUnusedData: true });

export function useOwnProfile(): UseQueryResult<Profile> {
  return useProfile({ id: useCurrentUser().id });
}

export const updateProfile = profiles.defineMutation(profileRoutes.updateMe, { onSuccess: setCurrentUser });

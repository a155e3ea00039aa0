import { callApi } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { invalidateRoute } from '@/api/queryClient';
import { setCurrentUser } from '@/auth/session';
import { profileRoutes, type Profile, type ProfileChanges, type User } from '@crewfolk/contract/profiles';
import type { UseQueryResult } from '@tanstack/react-query';
import { storeRelationships } from './relationships/cache';

export function useProfile(userId: string): UseQueryResult<Profile> {
  return useApiQuery(
    profileRoutes.getProfile,
    { id: userId },
    { onResponse: (profile, requestedAt) => storeRelationships([profile], requestedAt) },
  );
}

export async function updateProfile(changes: ProfileChanges): Promise<User> {
  const user = await callApi(profileRoutes.updateMe, changes);
  await setCurrentUser(user);
  invalidateRoute(profileRoutes.getProfile, { id: user.id });
  return user;
}

import { callApi } from '@/api/client';
import { Resource } from '@/api/resource';
import { isClientError } from '@/lib/errors';
import type { FieldErrors } from '@crewfolk/contract/errors';
import { HANDLE_TAKEN_MESSAGE, profileRoutes, type NewUser, type User } from '@crewfolk/contract/profiles';

const onboarding = new Resource();

export const useHandleAvailability = onboarding.defineQuery(profileRoutes.checkHandle);
export const useHandleSuggestion = onboarding.defineQuery(profileRoutes.suggestHandle);

const createMe = onboarding.defineMutation(profileRoutes.createMe);

/** The caller passes the user to `setCurrentUser`, which ends onboarding. */
export function createProfile(input: NewUser): Promise<User> {
  return createMe(input).catch((error: unknown) => {
    // An earlier attempt succeeded, but its response was lost.
    if (isClientError(error) && error.code === 'profile_exists') return callApi(profileRoutes.getMe, {});
    throw error;
  });
}

export async function checkHandle(handle: string): Promise<FieldErrors> {
  const { available } = await callApi(profileRoutes.checkHandle, { handle });
  return available ? {} : { handle: HANDLE_TAKEN_MESSAGE };
}

export async function checkAge(dob: string): Promise<FieldErrors> {
  try {
    await callApi(profileRoutes.checkAge, { dob });
    return {};
  } catch (error) {
    if (isClientError(error) && error.fields) return error.fields;
    throw error;
  }
}

import type { User } from '@crewfolk/contract/profiles';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser() was called outside the signed-in screens.');
  return user;
}

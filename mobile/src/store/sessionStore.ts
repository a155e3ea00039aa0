import { getServices } from '@/services/services';
import type { User } from '@crewfolk/contract/profiles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** `null` with a token means that onboarding is not finished. */
  user: User | null;
}

/** AsyncStorage keys with this prefix belong to the signed-in user and are deleted with the session. */
export const USER_STORAGE_PREFIX = 'user:';

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null }));

const cleanupCallbacks: (() => void)[] = [];

/** Registers a callback that clears a user's in-memory data when their session ends. */
export function registerSessionCleanup(callback: () => void): void {
  cleanupCallbacks.push(callback);
}

/** Removes the session and all of its user's data from this device. */
export async function clearSession(): Promise<void> {
  useSessionStore.setState({ token: null, user: null });
  for (const callback of cleanupCallbacks) callback();
  await getServices().tokenStore.deleteToken();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_STORAGE_PREFIX)));
}

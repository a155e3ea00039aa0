import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from './sessionStore';

interface Preferences {
  /** The note of the user's last connection request. */
  lastNote: string | null;
  /** The profile exists, and onboarding's last step is still to be done or skipped. */
  isOnboardingPending: boolean;
  isCardPromptDismissed: boolean;
}

const INITIAL_PREFERENCES: Preferences = {
  lastNote: null,
  isOnboardingPending: false,
  isCardPromptDismissed: false,
};

/** What this device remembers for the signed-in user. */
export const usePreferenceStore = create<Preferences>()(
  persist(() => INITIAL_PREFERENCES, {
    name: `${USER_STORAGE_PREFIX}preferences`,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferenceStore.setState(changes);
}

registerSessionCleanup(() => setPreferences(INITIAL_PREFERENCES));

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from './sessionStore';

const MAX_RECENT_QUERY_COUNT = 6;
const INITIAL_STATE: { recentQueries: string[] } = { recentQueries: [] };

// Apart from the search store, because a persisted store is written to disk at every change.
export const useRecentQueryStore = create(
  persist(() => INITIAL_STATE, {
    name: `${USER_STORAGE_PREFIX}search`,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentQuery(query: string): void {
  useRecentQueryStore.setState(({ recentQueries }) => ({
    recentQueries: [...new Set([query, ...recentQueries])].filter(Boolean).slice(0, MAX_RECENT_QUERY_COUNT),
  }));
}

export function clearRecentQueries(): void {
  useRecentQueryStore.setState(INITIAL_STATE);
}

registerSessionCleanup(clearRecentQueries);

import { registerSessionCleanup, USER_STORAGE_PREFIX, useSessionStore } from '@/store/sessionStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage } from '@tanstack/query-persist-client-core';

const INDEX_KEY = `${USER_STORAGE_PREFIX}cacheIndex`;

// Android's AsyncStorage holds 6 MB, and 2 MB per entry. A UTF-16 code unit takes up to 3 bytes there.
const MAX_TOTAL_LENGTH = 1_200_000;
const MAX_ENTRY_LENGTH = 500_000;

/** The length of each stored value, least recently written first. */
let lengthsByKey = new Map<string, number>();

registerSessionCleanup(() => lengthsByKey.clear());

/** Removes the oldest keys from the index until the rest fit, and returns them. */
function evictOldestKeys(): string[] {
  const evictedKeys: string[] = [];
  let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
  for (const [key, length] of lengthsByKey) {
    if (totalLength <= MAX_TOTAL_LENGTH) break;
    lengthsByKey.delete(key);
    evictedKeys.push(key);
    totalLength -= length;
  }
  return evictedKeys;
}

/** The signed-in user's part of AsyncStorage for cached data. When full, it drops its oldest entries. */
export const boundedStorage: Required<PersisterStorage> = {
  getItem: (key) => AsyncStorage.getItem(key),

  async setItem(key, value) {
    // A write that was scheduled before sign-out must not outlive it.
    if (!useSessionStore.getState().user) return;
    if (value.length > MAX_ENTRY_LENGTH) return boundedStorage.removeItem(key);

    lengthsByKey.delete(key);
    lengthsByKey.set(key, value.length);
    const removals = evictOldestKeys().map((evictedKey) => AsyncStorage.removeItem(evictedKey));
    const write = AsyncStorage.multiSet([
      [key, value],
      [INDEX_KEY, JSON.stringify([...lengthsByKey])],
    ]);
    await Promise.all([...removals, write]);
  },

  removeItem(key) {
    lengthsByKey.delete(key);
    return AsyncStorage.removeItem(key);
  },

  async entries() {
    const entries = lengthsByKey.size > 0 ? await AsyncStorage.multiGet([...lengthsByKey.keys()]) : [];
    return entries.filter((entry): entry is [string, string] => entry[1] !== null);
  },
};

/** Loads the index that an earlier run of the app stored. */
export async function loadStorageIndex(): Promise<void> {
  lengthsByKey = new Map(JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? '[]') as [string, number][]);
}

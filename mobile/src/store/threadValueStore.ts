import { reportUnexpectedError } from '@/services/errorReports';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from './sessionStore';

type ValuesByThreadId = Record<string, string>;

interface ThreadValueStore {
  useStore: UseBoundStore<StoreApi<ValuesByThreadId>>;
  /** An empty `value` removes the thread's entry. */
  setValue: (threadId: string, value: string) => void;
  restoreValues: () => Promise<void>;
}

/** Creates a store of one string per thread, which stays on the device until the session ends. */
export function createThreadValueStore(name: string): ThreadValueStore {
  const useStore = create<ValuesByThreadId>()(
    persist(() => ({}), {
      name: `${USER_STORAGE_PREFIX}${name}`,
      storage: createJSONStorage(() => ({
        ...AsyncStorage,
        // If the device is full, the values stay in memory.
        setItem: (key, value) => AsyncStorage.setItem(key, value).catch(reportUnexpectedError),
      })),
      skipHydration: true,
    }),
  );
  registerSessionCleanup(() => void useStore.setState({}, true));

  return {
    useStore,
    setValue(threadId, value) {
      const { [threadId]: _previousValue, ...others } = useStore.getState();
      useStore.setState(value ? { ...others, [threadId]: value } : others, true);
    },
    restoreValues: async () => useStore.persist.rehydrate(),
  };
}

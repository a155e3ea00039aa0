import { parseProfileLink } from '@/lib/textLinks';
import { getServices } from '@/services/services';
import { truncateText } from '@crewfolk/contract/text';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What another app has handed to this one, until a signed-in user sees it. */
interface IncomingState {
  /** From a profile link. */
  handle: string | null;
  sharedText: string | null;
}

const MAX_SHARED_TEXT_LENGTH = 4000;

// Stored, because a phone may end the app while its user fetches a sign-in code.
export const useIncomingStore = create<IncomingState>()(
  persist((): IncomingState => ({ handle: null, sharedText: null }), {
    name: 'incoming',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function receiveUrl(url: string | null): void {
  const handle = url && parseProfileLink(url);
  if (handle) useIncomingStore.setState({ handle });
}

export async function trackIncomingContent(): Promise<void> {
  await useIncomingStore.persist.rehydrate();
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  receiveUrl(await Linking.getInitialURL());
  getServices().subscribeToShares(
    (text) => void useIncomingStore.setState({ sharedText: truncateText(text, MAX_SHARED_TEXT_LENGTH) }),
  );
}

export function clearIncomingContent(): void {
  useIncomingStore.setState({ handle: null, sharedText: null });
}

import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';

/** The iOS and Android implementation of `Services.subscribeToShares`. */
export function subscribeToShares(onShare: (text: string) => void): void {
  function readShares(): void {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    onShare(payloads.map(({ value }) => value).join('\n'));
    clearSharedPayloads();
  }

  readShares();
  // expo-sharing opens the app with a URL after it has stored the payloads.
  Linking.addEventListener('url', readShares);
  AppState.addEventListener('change', readShares);
}

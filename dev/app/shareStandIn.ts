// Stands in for the phone's share sheet, through which Instagram hands a link to the app.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text under this key is delivered at the next start, as a share that launches the app is. */
const LAUNCH_SHARE_KEY = 'dev:sharedText';

let deliverShare: ((text: string) => void) | undefined;

export function playShare(text: string): void {
  deliverShare?.(text);
}

async function playLaunchShare(): Promise<void> {
  const text = await AsyncStorage.getItem(LAUNCH_SHARE_KEY);
  await AsyncStorage.removeItem(LAUNCH_SHARE_KEY);
  if (text) playShare(text);
}

export function subscribeToPlayedShares(onShare: (text: string) => void): void {
  deliverShare = onShare;
  void playLaunchShare();
}

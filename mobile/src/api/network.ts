import { reportUnexpectedError } from '@/services/errorReports';
import { healthRoutes } from '@crewfolk/contract/health';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { callApi } from './client';

/** NetInfo can miss a change while the app is in the background. */
async function refreshOnlineState(): Promise<void> {
  const { isConnected } = await NetInfo.refresh();
  // `refresh` reads the native module's cached state, which can be stale too. The call rejects when offline.
  if (isConnected === false) await callApi(healthRoutes.getHealth, {});
  onlineManager.setOnline(true);
}

/** Tells react-query when the device is offline and when the app returns to the foreground. */
export function trackDeviceState(): void {
  // By default NetInfo polls a Google address for `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') refreshOnlineState().catch(reportUnexpectedError);
    });
    return () => subscription.remove();
  });
}

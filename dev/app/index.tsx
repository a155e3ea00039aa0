import { createApp } from '@/App';
import { deviceServices } from '@/services/deviceServices';
import { ThemeProvider } from '@/theme/colors';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { browserServices } from './browserServices';
import { DevPanel } from './DevPanel';
import { observeDocument } from './documentObserver';
import { localPushService } from './localPushService';
import { subscribeToPlayedShares } from './shareStandIn';
import { rejectCompression } from './videoStandIns';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the app. Browser tests set `dev:apiUrl` to their own server. */
function getApiUrl(): string {
  if (isBrowser) return localStorage.getItem('dev:apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${API_PORT}`;
}

const App = createApp({
  ...(isBrowser ? browserServices : deviceServices),
  apiUrl: getApiUrl(),
  compressVideo: rejectCompression,
  push: localPushService,
  subscribeToShares: subscribeToPlayedShares,
  reportError: (error) => console.error('Reported error:', error),
});

function DevApp(): ReactNode {
  return (
    <ThemeProvider>
      <DevPanel>
        <App />
      </DevPanel>
    </ThemeProvider>
  );
}

if (isBrowser) observeDocument();
registerRootComponent(DevApp);

import { createApp } from '@/App';
import { deviceServices } from '@/services/deviceServices';
import { redactError } from '@/services/redactError';
import { subscribeToShares } from '@/services/shareInbox';
import { compressVideo } from '@/services/videoCompressor';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

const { apiUrl, hasCrashlytics } = Constants.expoConfig?.extra as {
  apiUrl?: string;
  hasCrashlytics: boolean;
};
if (!apiUrl) throw new Error('API_URL was not set when this app was built.');

// Firebase throws on import in a build that lacks its configuration.
const crashlytics = hasCrashlytics ? import('@/services/crashlytics') : null;

function reportError(error: unknown): void {
  if (crashlytics) void crashlytics.then(({ recordNonFatalError }) => recordNonFatalError(error));
  else console.error(redactError(error));
}

registerRootComponent(
  createApp({ ...deviceServices, apiUrl, reportError, compressVideo, subscribeToShares }),
);

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { version } from './package.json';

const { API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env as Record<
  string,
  string | undefined
>;
const APP_ID = 'app.crewfolk';

// Firebase's config plugins fail without the Google services files.
const hasCrashlytics = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);
const crashlyticsPlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

// The server renders `/@handle`, and its association files let the app open those links.
const linkHosts = API_URL?.startsWith('https://') ? [new URL(API_URL).hostname] : [];

const config: ExpoConfig = {
  name: 'Crewfolk',
  slug: 'crewfolk',
  scheme: 'crewfolk',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // Cached chats must not be copied to a cloud backup.
    allowBackup: false,
    // expo-image-picker and Expo's template declare these; the app uses neither.
    blockedPermissions: ['android.permission.CAMERA', 'android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/@' },
    })),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#6D28D9' },
  },
  plugins: [
    'expo-font',
    'expo-video',
    [
      'expo-sharing',
      {
        ios: { enabled: true, activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 } },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    [
      'expo-build-properties',
      {
        ios: {
          // Firebase's pods are linked with or without its configuration, and need dynamic frameworks.
          useFrameworks: 'dynamic',
          // An app built with Xcode 27 does not launch without the scene life cycle.
          enableSceneSupport: true,
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Crewfolk uses the photos and videos you choose for your profile and chats.',
        // The library links the camera API, so App Store Connect requires a purpose string.
        cameraPermission:
          'Crewfolk uses the camera only if you take a photo or video for your profile or a chat.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F3F0FC',
        dark: { backgroundColor: '#0F0B1F' },
      },
    ],
    ...(hasCrashlytics ? crashlyticsPlugins : []),
  ],
  extra: { apiUrl: API_URL, hasCrashlytics },
};

// A dependency of react-native-compressor declares allowBackup="true", which would fail the manifest merge.
export default withAndroidManifest(config, (mod) => {
  AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
  AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['tools:replace'] = 'android:allowBackup';
  return mod;
});

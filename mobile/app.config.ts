import type { ExpoConfig } from 'expo/config';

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

const config: ExpoConfig = {
  name: 'Crewfolk',
  slug: 'crewfolk',
  scheme: 'crewfolk',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // Cached chats must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#6D28D9' },
  },
  plugins: [
    'expo-font',
    'expo-video',
    // Firebase's pods are linked with or without its configuration, and need dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Crewfolk uses the photos and videos you choose for your profile and chats.',
        cameraPermission: false,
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

export default config;

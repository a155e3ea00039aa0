import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import { deviceFileStore } from './fileStore';
import type { PlatformServices, TokenStore } from './services';
import { IosTimePicker } from './timePickers';
import { extractFirstFrame } from './videoFrame';

const TOKEN_KEY = 'sessionToken';
const INSTALL_MARKER_KEY = 'installMarker';

const secureTokenStore: TokenStore = {
  async loadToken() {
    // The iOS keychain outlives an uninstall; AsyncStorage does not.
    if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) {
      await SecureStore.deleteItemAsync(TOKEN_KEY);
      await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    }
    return SecureStore.getItemAsync(TOKEN_KEY);
  },
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

/** The iOS and Android implementations. */
export const deviceServices: PlatformServices = {
  tokenStore: secureTokenStore,
  fileStore: deviceFileStore,
  requestPhotoAccess: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  openSettings,
  shareText: (message) => Share.share({ message }),
  // React Native streams the file from `uri`; the DOM typings know only Blob.
  createFormPart: ({ uri, name, mime }) => Promise.resolve({ uri, name, type: mime } as unknown as Blob),
  extractFirstFrame,
  buildSocketCredentials: (token) => ({ extraHeaders: { Authorization: `Bearer ${token}` } }),
  InlineTimePicker: IosTimePicker,
};

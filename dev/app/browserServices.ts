import type { PlatformServices } from '@/services/services';
import { showToast } from '@/store/toastStore';
import { browserFileStore } from './browserFileStore';
import { BrowserTimePicker } from './BrowserTimePicker';
import { extractFrameWithCanvas } from './videoStandIns';

const TOKEN_KEY = 'dev:sessionToken';

/** Stand-ins for what a browser lacks. Set `dev:photoAccess` to `denied` in localStorage to see that path. */
export const browserServices: PlatformServices = {
  tokenStore: {
    loadToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    saveToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
  fileStore: browserFileStore,
  requestPhotoAccess: () => Promise.resolve(localStorage.getItem('dev:photoAccess') !== 'denied'),
  openSettings: () => Promise.resolve(showToast('On a phone, this opens the system settings.')),
  shareText: (text) => Promise.resolve(showToast(`On a phone, this shares: ${text}`)),
  createFormPart: async ({ uri, name, mime }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mime }),
  extractFirstFrame: extractFrameWithCanvas,
  // A browser cannot set headers on a WebSocket.
  buildSocketCredentials: (token) => ({ auth: { token } }),
  InlineTimePicker: BrowserTimePicker,
};

import { resolveServerUrl } from '@/services/serverUrls';
import { showToast } from '@/store/toastStore';
import { openURL } from 'expo-linking';

/** The phone hands an instagram.com address to the Instagram app when it is installed. */
export function openExternalUrl(url: string): void {
  openURL(url).catch(() => showToast("That link couldn't be opened on this device."));
}

export function openMediaExternally(url: string): void {
  openExternalUrl(resolveServerUrl(url));
}

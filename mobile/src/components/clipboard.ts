import { runAction, showToast } from '@/store/toastStore';
import { getStringAsync, hasStringAsync, setStringAsync } from 'expo-clipboard';

/** Passes the clipboard's text to `onPaste`, or says why there is none. */
export function pasteText(onPaste: (text: string) => void): void {
  runAction(async () => {
    const text = await getStringAsync();
    // iOS returns an empty string when its prompt is denied. `hasStringAsync` does not prompt.
    const isDenied = text === '' && (await hasStringAsync());
    if (isDenied) showToast("Pasting wasn't allowed. Press and hold the box, then choose Paste.");
    else if (text.trim()) onPaste(text);
    else showToast('Nothing to paste. Copy a link in Instagram first.');
  });
}

export function copyText(text: string, confirmation: string): void {
  runAction(async () => {
    await setStringAsync(text);
    showToast(confirmation);
  });
}

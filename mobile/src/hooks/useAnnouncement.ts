import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const BATCH_DELAY_MS = 100;

const pendingMessages = new Set<string>();

function flushMessages(): void {
  AccessibilityInfo.announceForAccessibility([...pendingMessages].join('\n'));
  pendingMessages.clear();
}

/** Sends `message` to the screen reader. Messages are batched, because each announcement interrupts the last. */
export function announceMessage(message: string): void {
  if (pendingMessages.size === 0) setTimeout(flushMessages, BATCH_DELAY_MS);
  pendingMessages.add(message);
}

/** Announces `message` on mount and whenever it changes. On iOS and Android, `role="alert"` does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

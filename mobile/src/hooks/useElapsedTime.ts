import { formatElapsedTime } from '@/lib/format';
import type { Timestamp } from '@crewfolk/contract/dates';
import { useSyncExternalStore } from 'react';

const UPDATE_INTERVAL_MS = 20_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The time since `timestamp`, kept current while the component is mounted. */
export function useElapsedTime(timestamp: Timestamp, formatTime = formatElapsedTime): string {
  return useSyncExternalStore(subscribeToClock, () => formatTime(timestamp));
}

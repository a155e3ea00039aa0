import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PQueue from 'p-queue';
import { createBusyError } from './errors';

export interface QueueLimits {
  concurrency: number;
  maxWaitingCount?: number;
  /** Work that has waited longer is refused when it reaches the front, because its client has given up. */
  maxWaitMs?: number;
}

/** Lets the next queued work start while the caller continues. Calling it again does nothing. */
export type ReleaseSlot = () => void;

export type RunQueued = <Result>(
  key: string,
  work: (releaseSlot: ReleaseSlot) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs work in one FIFO queue per key, and throws `createRefusal()` beyond a limit. */
export function createKeyedQueue(
  { concurrency, maxWaitingCount = Infinity, maxWaitMs = Infinity }: QueueLimits,
  createRefusal: () => Error = createBusyError,
): RunQueued {
  const queues = new Map<string, PQueue>();
  // One refusal per event loop iteration, so a client that retries at once cannot starve the others.
  const refusals = new PQueue({ concurrency: 1 });

  function createQueue(key: string): PQueue {
    const queue = new PQueue({ concurrency });
    queue.once('idle', () => queues.delete(key));
    queues.set(key, queue);
    return queue;
  }

  return async (key, work) => {
    const queue = queues.get(key) ?? createQueue(key);
    if (queue.size >= maxWaitingCount) {
      await refusals.add(() => yieldToEventLoop());
      throw createRefusal();
    }

    const deadline = performance.now() + maxWaitMs;
    // The task holds its slot until its promise is resolved through `releaseSlot`.
    const releaseSlot = await new Promise<ReleaseSlot>((onSlotAcquired) => {
      void queue.add(() => new Promise<void>((resolve) => onSlotAcquired(() => resolve())));
    });
    try {
      if (performance.now() > deadline) throw createRefusal();
      return await work(releaseSlot);
    } finally {
      releaseSlot();
    }
  };
}

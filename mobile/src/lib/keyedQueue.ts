import PQueue from 'p-queue';

type RunInOrder = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the tasks of each key one at a time, in the order of the calls. */
export function createKeyedQueue(): RunInOrder {
  const queues = new Map<string, PQueue>();
  return (key, task) => {
    const queue = queues.get(key) ?? new PQueue({ concurrency: 1 }).once('idle', () => queues.delete(key));
    queues.set(key, queue);
    return queue.add(task);
  };
}

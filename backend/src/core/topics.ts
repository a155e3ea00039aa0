import type { AppContext } from './context';
import { executeSql, type Queryable } from './database';
import { createKeyedQueue } from './queues';

/**
 * A kind of change that connected clients hear about. An event carries ids only: each server reads the
 * current data and recipients when it arrives, so a user who has just lost access receives nothing.
 */
export interface Topic<Ids> {
  name: string;
  /** Events with the same key are delivered one at a time, in commit order. */
  getOrderingKey: (ids: Ids) => string;
  deliver: (context: AppContext, ids: Ids) => void | Promise<void>;
}

/** Publishes to every server when the surrounding transaction commits. */
export async function publishEvent<Ids>(db: Queryable, topic: Topic<Ids>, ids: Ids): Promise<void> {
  await executeSql(db, 'SELECT publish_event($1, $2)', [topic.name, JSON.stringify(ids)]);
}

/** Returns a function that routes one notification payload to its topic. */
export function createEventDispatcher(
  context: AppContext,
  topics: Topic<never>[],
): (payload: string) => Promise<void> {
  const runInOrder = createKeyedQueue({ concurrency: 1 });

  return async (payload) => {
    const event = JSON.parse(payload) as { topic: string; ids: never };
    const topic = topics.find(({ name }) => name === event.topic);
    // A newer server can publish topics that this one lacks during a rolling deployment.
    if (!topic) return;

    await runInOrder(topic.getOrderingKey(event.ids), async () => topic.deliver(context, event.ids));
  };
}

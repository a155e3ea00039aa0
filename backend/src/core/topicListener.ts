import pg from 'pg';
import type { AppContext } from './context';
import { buildClientConfig } from './database';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS, sendHeartbeat } from './heartbeat';
import { resynchronizeSockets } from './sockets';
import { repeatUntilAborted, superviseTask } from './supervisor';
import { createEventDispatcher, type Topic } from './topics';

/** Listens for published events on a dedicated connection. Returns a function that stops listening. */
export function startEventListener(
  context: AppContext,
  topics: Topic<never>[],
): Promise<() => Promise<void>> {
  const { config, logger, health } = context;
  const dispatchEvent = createEventDispatcher(context, topics);

  return superviseTask('event listener', logger, async ({ signal, reportFailure, reportReady }) => {
    const client = new pg.Client({
      ...buildClientConfig(config.databaseUrl),
      query_timeout: HEARTBEAT_TIMEOUT_MS,
    });
    // A failed connection and a failed delivery both lose events, which the restart makes clients refetch.
    client.on('error', reportFailure);
    client.on('notification', ({ payload = '' }) => void dispatchEvent(payload).catch(reportFailure));
    try {
      await client.connect();
      await client.query('LISTEN crewfolk_events');
      await resynchronizeSockets(context);
      health.recordListenerHeartbeat();
      reportReady();
      await repeatUntilAborted(signal, HEARTBEAT_INTERVAL_MS, async () => {
        await sendHeartbeat(client);
        health.recordListenerHeartbeat();
      });
    } finally {
      // Not awaited, because a dropped connection never confirms its end.
      void client.end();
    }
  });
}

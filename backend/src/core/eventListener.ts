import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { AppContext } from './context';
import { buildClientConfig } from './database';
import { createEventDispatcher, type Topic } from './events';
import { resynchronizeSockets } from './sockets';

const RECONNECT_DELAY_MS = 500;

/** Listens for published events on a dedicated connection. Returns a function that stops listening. */
export async function startEventListener(
  context: AppContext,
  topics: Topic<never>[],
): Promise<() => Promise<void>> {
  const { config, logger } = context;
  const dispatchEvent = createEventDispatcher(context, topics);
  const shutdown = new AbortController();

  /** Resolves on shutdown. Rejects when the connection or a delivery fails, as either loses events. */
  async function listenUntilFailure(onListening: () => void): Promise<void> {
    const client = new pg.Client(buildClientConfig(config.databaseUrl));
    const failure = new AbortController();
    const signal = AbortSignal.any([shutdown.signal, failure.signal]);
    const reportFailure = (error: unknown): void => failure.abort(error);
    client.on('error', reportFailure);
    client.on('notification', ({ payload = '' }) => void dispatchEvent(payload).catch(reportFailure));
    try {
      await client.connect();
      await client.query('LISTEN crewfolk_events');
      await resynchronizeSockets(context);
      onListening();
      if (!signal.aborted) await once(signal, 'abort');
      failure.signal.throwIfAborted();
    } finally {
      await client.end();
    }
  }

  async function listenUntilShutdown(onListening: () => void): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await listenUntilFailure(onListening);
      } catch (error) {
        logger.warn({ err: error }, 'event listener failed; reconnecting');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  return new Promise((resolve) => {
    const loop = listenUntilShutdown(() =>
      resolve(() => {
        shutdown.abort();
        return loop;
      }),
    );
  });
}

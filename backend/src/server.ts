import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Registry } from 'prom-client';
import { Server } from 'socket.io';
import type { Config } from './core/config';
import type { AppContext, Services } from './core/context';
import { createDatabase } from './core/database';
import { startEventListener } from './core/eventListener';
import { createHookRunner } from './core/hooks';
import { createHttpServer } from './core/http';
import { startJobRunner } from './core/jobs';
import type { Module } from './core/module';
import { createRateLimiterRegistry, createRateLimiters } from './core/rateLimits';
import { acceptSockets } from './core/sockets';
import { migrateDatabase } from './migrate';
import { MODULES } from './modules';

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Stops accepting connections, finishes requests in flight and closes the database pool. */
  stop(): Promise<void>;
}

const IDLE_CONNECTION_POLL_MS = 50;

export async function startServer(
  config: Config,
  services: Services,
  modules: Module[] = MODULES,
): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl, services.logger);

  const db = createDatabase(config, services.logger);
  const getRateLimiter = createRateLimiterRegistry(db, config);
  const context: AppContext = {
    ...services,
    config,
    db,
    io: new Server({ transports: ['websocket'], serveClient: false }),
    metrics: new Registry(),
    getRateLimiter,
    rateLimiters: createRateLimiters(getRateLimiter, config),
    runHook: createHookRunner(
      modules.map((module) => module.hooks ?? {}),
      () => context,
    ),
  };

  const moduleStoppers = modules.flatMap((module) => module.start?.(context) ?? []);
  const stopEventListener = await startEventListener(
    context,
    modules.flatMap((module) => module.topics ?? []),
  );
  const stopJobRunner = await startJobRunner(
    context,
    modules.flatMap((module) => module.jobs ?? []),
  );
  acceptSockets(
    context,
    modules.flatMap((module) => module.commands ?? []),
  );

  const httpServer = createHttpServer(
    context,
    modules.flatMap((module) => module.routes),
  );
  context.io.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      // A keep-alive connection stays open after its last response and would delay the close.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      await Promise.all([context.io.close(), stopJobRunner(), stopEventListener()]);
      clearInterval(timer);
      await Promise.all(moduleStoppers.map((stopModule) => stopModule()));
      await db.end();
    },
  };
}

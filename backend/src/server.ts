import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Registry } from 'prom-client';
import { createAdmission } from './core/admission';
import type { Config } from './core/config';
import type { AppContext, Services } from './core/context';
import { createDatabase } from './core/database';
import { createConnectionDrainer } from './core/draining';
import { createHealthMonitor } from './core/health';
import { startPoolHeartbeat } from './core/heartbeat';
import { createHookRunner } from './core/hooks';
import { createHttpServer } from './core/http';
import { startJobRunner } from './core/jobRunner';
import { startMetricsServer } from './core/metricsServer';
import type { Module } from './core/module';
import { createProfileLimiter } from './core/profileLimit';
import { createRateLimiterRegistry } from './core/rateLimits';
import { acceptSockets } from './core/sockets';
import { createSocketServer } from './core/socketServer';
import { startEventListener } from './core/topicListener';
import { migrateDatabase } from './migrate';
import { MODULES } from './modules';
import { PostingCache } from './search/postings/cache';

export interface RunningServer {
  port: number;
  metricsPort: number | undefined;
  context: AppContext;
  /** Stops accepting connections, finishes requests in flight and closes the database pool. */
  stop(): Promise<void>;
}

// With Node's default of 511, one client's burst makes the kernel drop the connection attempts of others.
const LISTEN_BACKLOG = 8192;

function createContext(config: Config, services: Services, modules: Module[]): AppContext {
  const db = createDatabase(config, services.logger);
  const getRateLimiter = createRateLimiterRegistry(db, config);
  const context: AppContext = {
    ...services,
    config,
    db,
    io: createSocketServer(),
    postingCache: new PostingCache(db, config.searchCacheMegabytes * 2 ** 20),
    metrics: new Registry(),
    health: createHealthMonitor(db, config, services.logger),
    admission: createAdmission(db, config),
    enforceProfileLimit: createProfileLimiter(getRateLimiter),
    getRateLimiter,
    runHook: createHookRunner(
      modules.map((module) => module.hooks ?? {}),
      () => context,
    ),
  };
  return context;
}

export async function startServer(
  config: Config,
  services: Services,
  modules: Module[] = MODULES,
): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl, services.logger);
  const context = createContext(config, services, modules);

  const moduleStoppers = modules.flatMap((module) => module.start?.(context) ?? []);
  const stopPoolHeartbeat = await startPoolHeartbeat(context.db, context.logger);
  const stopEventListener = await startEventListener(
    context,
    modules.flatMap((module) => module.topics ?? []),
  );
  const stopJobRunner = await startJobRunner(
    context,
    modules.flatMap((module) => module.jobs ?? []),
  );

  const httpServer = createHttpServer(
    context,
    modules.flatMap((module) => module.routes),
  );
  const drainConnections = createConnectionDrainer(httpServer);
  acceptSockets(
    context,
    httpServer,
    modules.flatMap((module) => module.commands ?? []),
  );
  const metricsServer = await startMetricsServer(
    context,
    modules.flatMap((module) => module.gauges ?? []),
  );
  await once(httpServer.listen(config.port, config.host, LISTEN_BACKLOG), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    metricsPort: metricsServer?.port,
    context,
    async stop() {
      drainConnections();
      await Promise.all([
        context.io.close(),
        stopJobRunner(),
        stopEventListener(),
        stopPoolHeartbeat(),
        metricsServer?.stop(),
      ]);
      await Promise.all(moduleStoppers.map((stopModule) => stopModule()));
      await context.db.end();
    },
  };
}

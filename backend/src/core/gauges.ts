import { queryRow } from './database';
import type { GaugeMetric } from './metrics';

const DUE_JOBS =
  'graphile_worker.jobs WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts';

function createSqlReader(sql: string): GaugeMetric['read'] {
  return async ({ db }) => (await queryRow<{ value: number }>(db, `SELECT (${sql})::float8 AS value`)).value;
}

export const CORE_GAUGES: GaugeMetric[] = [
  {
    name: 'crewfolk_pool_connections',
    help: 'Open connections in the database pool.',
    read: ({ db }) => db.totalCount,
  },
  {
    name: 'crewfolk_pool_idle_connections',
    help: 'Idle connections in the database pool.',
    read: ({ db }) => db.idleCount,
  },
  {
    name: 'crewfolk_pool_waiting_queries',
    help: 'Queries that wait for a connection.',
    read: ({ db }) => db.waitingCount,
  },
  {
    name: 'crewfolk_sockets',
    help: 'Open WebSocket connections, authenticated or not.',
    read: ({ io }) => io.engine.clientsCount,
  },
  {
    name: 'crewfolk_authenticated_sockets',
    help: 'WebSocket connections of signed-in users.',
    read: ({ io }) => io.sockets.sockets.size,
  },
  {
    name: 'crewfolk_due_jobs',
    help: 'Jobs that are due and not running, across servers.',
    read: createSqlReader(`SELECT count(*) FROM ${DUE_JOBS}`),
  },
  {
    name: 'crewfolk_oldest_due_job_seconds',
    help: 'How long the oldest due job has waited.',
    read: createSqlReader(`SELECT coalesce(extract(epoch FROM now() - min(run_at)), 0) FROM ${DUE_JOBS}`),
  },
  {
    name: 'crewfolk_failed_jobs',
    help: 'Jobs whose latest attempt failed, across servers.',
    read: createSqlReader('SELECT count(*) FROM graphile_worker.jobs WHERE last_error IS NOT NULL'),
  },
];

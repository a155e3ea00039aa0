import { ApiError } from '@crewfolk/contract/errors';
import { healthRoutes } from '@crewfolk/contract/health';
import { parseInput } from '@crewfolk/contract/validation';
import { buildBatchDeleteSql } from './batchDelete';
import { executeInBatches } from './database';
import { CORE_GAUGES } from './gauges';
import type { Job } from './jobs';
import type { Module } from './module';
import type { RouteHandler } from './routes';

/** Bypasses `implementRoute`, so that it never waits in a queue behind requests that hang. */
const healthRoute: RouteHandler = {
  method: healthRoutes.getHealth.method,
  path: healthRoutes.getHealth.path,
  async handle({ health, request, response }) {
    const input = parseInput(healthRoutes.getHealth.schema, request.query);
    const failedChecks = await health.listFailedChecks(input);
    if (failedChecks.length > 0) {
      throw new ApiError(503, 'unhealthy', `These checks failed: ${failedChecks.join(', ')}.`);
    }
    response.json({ status: 'ok' });
  },
};

const deleteExpiredRateLimitsJob: Job<object> = {
  name: 'delete_expired_rate_limits',
  schedule: '53 * * * *',
  run: ({ db }) => executeInBatches(db, buildBatchDeleteSql('rate_limits', 'expire < $1'), [Date.now()]),
};

export const coreModule: Module = {
  routes: [healthRoute],
  jobs: [deleteExpiredRateLimitsJob],
  gauges: CORE_GAUGES,
};

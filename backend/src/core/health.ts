import { healthRoutes } from '@crewfolk/contract/health';
import { executeSql } from './database';
import type { Module } from './module';
import { implementRoute } from './routes';

export const healthModule: Module = {
  routes: [
    implementRoute(healthRoutes.getHealth, async ({ db }) => {
      await executeSql(db, 'SELECT 1');
      return { status: 'ok' as const };
    }),
  ],
};

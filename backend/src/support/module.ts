import { supportRoutes } from '@crewfolk/contract/support';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { reindexProfileJob, requestAccountDeletionJob } from './jobs';
import { createReport } from './reports';
import { openSupportThread } from './threads';

export const supportModule: Module = {
  routes: [
    implementRoute(supportRoutes.openThread, openSupportThread),
    implementRoute(supportRoutes.createReport, createReport),
  ],
  jobs: [reindexProfileJob, requestAccountDeletionJob],
};

import { accountRoutes } from '@crewfolk/contract/account';
import type { Job } from '../core/jobs';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { requireUserId } from '../core/sessions';
import { deleteExpiredData } from './cleanup';
import { cancelDeletion, requestDeletion } from './deletion';
import { recountFollowsJob } from './followCounts';
import { purgeDueAccounts } from './purge';

const purgeAccountsJob: Job<unknown> = {
  name: 'purge_accounts',
  schedule: '37 * * * *',
  run: (context, _payload, signal) => purgeDueAccounts(context, signal),
};

const deleteExpiredDataJob: Job<unknown> = {
  name: 'delete_expired_data',
  schedule: '47 * * * *',
  run: deleteExpiredData,
};

export const accountModule: Module = {
  routes: [
    implementRoute(accountRoutes.requestDeletion, (context) => requestDeletion(context, context.viewerId)),
    implementRoute(accountRoutes.cancelDeletion, ({ db, session }) =>
      cancelDeletion(db, requireUserId(session)),
    ),
  ],
  jobs: [purgeAccountsJob, deleteExpiredDataJob, recountFollowsJob],
};

// The SQL functions of support agents enqueue these jobs for the steps that need the server's code.
import { requestDeletion } from '../account/deletion';
import { runTransaction } from '../core/database';
import type { Job } from '../core/jobs';
import { lockUsers } from '../people/visibility';
import { generalizeMinorCity } from '../profiles/minorCity';
import { repairDisplayName } from '../profiles/storedProfiles';

export const reindexProfileJob: Job<{ userId: string }> = {
  name: 'reindex_profile',
  run: ({ db, runHook }, { userId }) =>
    runTransaction(db, async (tx) => {
      if ((await lockUsers(tx, [userId])) === 0) return;
      // `remove_profile_field` resets a name to the handle, which can hold a phone number or a link.
      await repairDisplayName(tx, userId);
      await generalizeMinorCity(tx, userId);
      await runHook('profileChanged', tx, { userId });
    }),
};

export const requestAccountDeletionJob: Job<{ userId: string }> = {
  name: 'request_account_deletion',
  run: (context, { userId }) => requestDeletion(context, userId),
};

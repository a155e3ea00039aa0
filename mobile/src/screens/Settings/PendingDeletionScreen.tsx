import { useApiMutation } from '@/api/queries';
import { refreshCurrentUser, setCurrentUser, signOut } from '@/auth/session';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { reportUnexpectedError, runAction } from '@/lib/errors';
import { formatShortDate } from '@/lib/format';
import { accountRoutes, getPurgeTime } from '@crewfolk/contract/account';
import type { Timestamp } from '@crewfolk/contract/dates';
import { useEffect, type ReactNode } from 'react';

/** All that an account awaiting its purge can see. */
export function PendingDeletionScreen({ requestedAt }: { requestedAt: Timestamp }): ReactNode {
  const { mutate, isPending } = useApiMutation(accountRoutes.cancelDeletion, {
    onSuccess: (user) => runAction(() => setCurrentUser(user)),
  });
  // The stored user is stale if the account was purged, or kept on another device.
  useEffect(() => void refreshCurrentUser().catch(reportUnexpectedError), []);

  const footer = (
    <>
      <Button label="Keep my account" isLoading={isPending} onPress={() => mutate({})} />
      <Button variant="outline" label="Sign out" onPress={() => runAction(signOut)} />
    </>
  );
  return (
    <Screen>
      <ScrollContent footer={footer}>
        <EmptyState
          icon="hourglass-outline"
          title={`Your account will be erased on ${formatShortDate(getPurgeTime(requestedAt))}`}
          message="You asked us to delete it, so your profile is hidden. Keep it to get back your profile, work, connections and chats."
        />
      </ScrollContent>
    </Screen>
  );
}

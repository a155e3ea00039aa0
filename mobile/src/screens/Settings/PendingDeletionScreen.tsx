import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useWrite } from '@/hooks/useWrite';
import { formatShortDate } from '@/lib/format';
import { cancelAccountDeletion } from '@/queries/session/account';
import { refreshCurrentUser, signOut } from '@/queries/session/session';
import { reportUnexpectedError } from '@/services/errorReports';
import { runAction } from '@/store/toastStore';
import { getPurgeTime } from '@crewfolk/contract/account';
import type { Timestamp } from '@crewfolk/contract/dates';
import { useEffect, type ReactNode } from 'react';

/** All that an account awaiting its purge can see. */
export function PendingDeletionScreen({ requestedAt }: { requestedAt: Timestamp }): ReactNode {
  const { startWrite, isPending } = useWrite(cancelAccountDeletion);
  // The stored user is stale if the account was purged, or kept on another device.
  useEffect(() => void refreshCurrentUser().catch(reportUnexpectedError), []);

  const footer = (
    <>
      <Button label="Keep my account" isLoading={isPending} onPress={() => startWrite({})} />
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

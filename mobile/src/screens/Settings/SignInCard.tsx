import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { useWrite } from '@/hooks/useWrite';
import { signOutOtherDevices, useSignInAddress } from '@/queries/session/account';
import { showToast } from '@/store/toastStore';
import type { ReactNode } from 'react';

export function SignInCard(): ReactNode {
  const { data, isFetching, refetch } = useSignInAddress({});
  const { startWrite } = useWrite(signOutOtherDevices, {
    onSuccess: () => showToast("You're now signed in on this device only"),
  });

  function confirmSignOutOthers(): void {
    showConfirmation({
      title: 'Sign out of other devices?',
      message: "Every other device will need a new code to get in. You'll stay signed in here.",
      confirmLabel: 'Sign out others',
      isDestructive: true,
      onConfirm: () => startWrite({}),
    });
  }

  return (
    <Card>
      <ListRow
        title="You sign in with"
        subtitle={data?.address ?? (isFetching ? 'Loading…' : "Couldn't load your address. Tap to retry.")}
        leading={<Icon name="key-outline" color="accent" />}
        onPress={data ? undefined : () => void refetch()}
      />
      <ListRow
        title="Sign out of other devices"
        subtitle="For a lost, sold or borrowed phone"
        leading={<Icon name="phone-portrait-outline" color="accent" />}
        onPress={confirmSignOutOthers}
      />
    </Card>
  );
}

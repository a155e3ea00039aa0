import { signOut } from '@/auth/session';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { runAction } from '@/lib/errors';
import type { ScreenProps } from '@/navigation/types';
import type { ReactNode } from 'react';

function confirmSignOut(): void {
  showConfirmation({
    title: 'Sign out?',
    message: 'Saved chats and unsent messages will be removed from this device.',
    confirmLabel: 'Sign out',
    isDestructive: true,
    onConfirm: () => runAction(signOut),
  });
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <Card>
          <ListRow
            title="Blocked users"
            leading={<Icon name="ban-outline" color="accent" />}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Card>
        <Button variant="outline" icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
      </ScrollContent>
    </Screen>
  );
}

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InstagramStatusRow } from '@/components/instagram/InstagramStatusRow';
import { ListRow } from '@/components/ListRow';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useWrite } from '@/hooks/useWrite';
import { openThread } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { signOut } from '@/queries/session/session';
import { openSupportThread } from '@/queries/support';
import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { COMMUNITY_RULES, PRIVACY_TERMS } from '../Policies/policies';
import { NotificationToggles } from './NotificationToggles';
import { RequestAudienceCard } from './RequestAudienceCard';
import { SignInCard } from './SignInCard';

function confirmSignOut(): void {
  showConfirmation({
    title: 'Sign out?',
    message: 'Saved chats and unsent messages will be removed from this device.',
    confirmLabel: 'Sign out',
    isDestructive: true,
    saveChange: signOut,
  });
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const supportThread = useWrite(openSupportThread, { onSuccess: ({ id }) => openThread(id) });
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <Card>
          <InstagramStatusRow />
          <ListRow
            title="Support"
            subtitle="Chat with the Crewfolk team"
            leading={<Icon name="help-buoy-outline" color="accent" />}
            onPress={() => supportThread.startWrite({})}
          />
          <ListRow
            title="Blocked users"
            subtitle="People who can't find or message you"
            leading={<Icon name="ban-outline" color="accent" />}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Card>
        <RequestAudienceCard />
        <NotificationToggles />
        <SignInCard />
        <Card>
          <ListRow
            title={COMMUNITY_RULES.title}
            leading={<Icon name="people-outline" color="accent" />}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <ListRow
            title={PRIVACY_TERMS.title}
            leading={<Icon name="lock-closed-outline" color="accent" />}
            onPress={() => navigation.navigate('PrivacyTerms')}
          />
        </Card>
        <Button variant="outline" icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <AppText variant="detail" color="secondary" isCentered>
          Crewfolk version {version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

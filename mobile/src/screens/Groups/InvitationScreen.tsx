import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { isAccessError } from '@/lib/errors';
import type { ScreenProps } from '@/navigation/types';
import { useGroup } from '@/queries/groups/groups';
import { useInvitation } from '@/queries/groups/invitations';
import { SPACING } from '@/theme/layout';
import { formatCount } from '@crewfolk/contract/text';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupCover } from './GroupCover';
import { InvitationButtons } from './InvitationButtons';
import { MemberRow } from './MemberRow';

export function InvitationScreen({ route }: ScreenProps<'GroupInvitation'>): ReactNode {
  const { groupId } = route.params;
  const { closeScreen, replaceScreen } = useOwnScreen();
  const invitation = useInvitation({ id: groupId });

  // The user may have joined on another device, or by an accept whose response was lost.
  const isGone = isAccessError(invitation.error);
  const isMember = useGroup({ id: groupId }, { enabled: isGone }).isSuccess && isGone;
  const openJoinedGroup = useEffectEvent(() => replaceScreen('Group', { groupId }));
  useEffect(() => {
    if (isMember) openJoinedGroup();
  }, [isMember]);

  const buttons = (
    <InvitationButtons
      groupId={groupId}
      onAccepted={() => replaceScreen('Group', { groupId })}
      onDeclined={closeScreen}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Invitation" />}>
      <QueryView query={invitation}>
        {(invitation) => (
          <ScrollContent footer={buttons}>
            <View style={styles.summary}>
              <GroupCover group={invitation} size={88} />
              <AppText variant="title" isCentered>
                {invitation.name}
              </AppText>
              <AppText color="secondary" isCentered>
                If you join, you share a chat, ideas, files and tasks with these people. You can leave at any
                time.
              </AppText>
            </View>
            <View>
              <SectionHeader title={formatCount(invitation.members.length, 'member')} />
              <Card>
                {invitation.members.map((member) => (
                  <MemberRow key={member.userId} member={member} members={invitation.members} />
                ))}
              </Card>
            </View>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
});

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { copyText } from '@/components/clipboard';
import { buildProfileLink } from '@/components/people/profileLinks';
import { QueryView } from '@/components/QueryView';
import { SampleStrip } from '@/components/samples/SampleStrip';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { ToggleRow } from '@/components/ToggleRow';
import { useWrite } from '@/hooks/useWrite';
import { describePerson, formatLink } from '@/lib/format';
import { convertToTile } from '@/lib/samples';
import { openViewer } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { updateProfile, useProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { getServices } from '@/services/services';
import { runAction } from '@/store/toastStore';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { Profile, User } from '@crewfolk/contract/profiles';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCode } from './QrCode';

function ProfileBadge({ profile, link }: { profile: Profile; link: string }): ReactNode {
  const colors = useColors();
  const { id, displayName, samples } = profile;
  return (
    <LinearGradient colors={colors.primaryGradient} start={[0, 0]} end={[1, 1]} style={styles.badge}>
      <Avatar person={profile} size={64} />
      <View>
        <AppText variant="title" color="onPrimary" isCentered>
          {displayName}
        </AppText>
        <AppText color="onPrimary" isCentered>
          {describePerson(profile)}
        </AppText>
      </View>
      <SampleStrip
        person={{ displayName, samples: samples.map(convertToTile), sampleCount: samples.length }}
        onOpenSample={(sampleId) => openViewer({ userId: id, sampleId })}
      />
      <QrCode text={link} />
      <AppText variant="bodyBold" color="onPrimary" isCentered selectable>
        {formatLink(link)}
      </AppText>
    </LinearGradient>
  );
}

function PublicPageToggle({ user }: { user: User }): ReactNode {
  const { startWrite, pendingInput } = useWrite(updateProfile);
  const isPublic = pendingInput?.isPublic ?? user.isPublic;
  return (
    <Card>
      <ToggleRow
        title="Show my work on the web"
        subtitle={
          isPublic
            ? 'On: anyone with your link sees your name, city, bio and work.'
            : 'Off: your link opens only in the app.'
        }
        value={isPublic}
        onValueChange={(value) => startWrite({ isPublic: value })}
      />
    </Card>
  );
}

export function ShareProfileScreen({ route }: ScreenProps<'ShareProfile'>): ReactNode {
  const user = useCurrentUser();
  const isOwn = route.params.userId === user.id;

  function renderProfile(profile: Profile): ReactNode {
    const link = buildProfileLink(profile);
    const buttons: ButtonProps[] = [
      {
        variant: 'outline',
        icon: 'copy-outline',
        label: 'Copy link',
        onPress: () => copyText(link, 'Link copied'),
      },
      {
        icon: 'share-outline',
        label: 'Share',
        onPress: () => runAction(() => getServices().shareText(link)),
      },
    ];
    return (
      <ScrollContent footer={<ButtonRow buttons={buttons} />}>
        <ProfileBadge profile={profile} link={link} />
        {isOwn && user.canBePublic && <PublicPageToggle user={user} />}
      </ScrollContent>
    );
  }

  return (
    <Screen header={<ScreenHeader title={isOwn ? 'Share your profile' : 'Share profile'} />}>
      <QueryView query={useProfile({ id: route.params.userId })}>{renderProfile}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', gap: 12, padding: 20, borderRadius: RADIUS.hero },
});

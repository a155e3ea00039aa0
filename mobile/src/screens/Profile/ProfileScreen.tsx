import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { PersonMenuButton } from '@/components/people/PersonMenuButton';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { QueryView } from '@/components/QueryView';
import { RemoteImage } from '@/components/RemoteImage';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { ImageSize } from '@crewfolk/contract/images';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { InviteToGroupSheet } from '../Groups/InviteToGroupSheet';
import { ProfileSummary } from './ProfileSummary';
import { ProfileWork } from './ProfileWork';

const COVER_SIZE: ImageSize = 'cover';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactNode {
  const colors = useColors();
  const query = useProfile({ id: route.params.userId });
  const refreshProps = usePullToRefresh(query.refetch);
  const isOwn = route.params.userId === useCurrentUser().id;
  const cover = query.data?.samples.find((sample) => sample.imageUrl);
  const [isInviting, setIsInviting] = useState(false);

  const inviteButton: ButtonProps = {
    label: 'Invite to group',
    icon: 'albums-outline',
    variant: 'outline',
    onPress: () => setIsInviting(true),
  };
  const headerButton = isOwn ? (
    <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
  ) : (
    query.data && <PersonMenuButton person={query.data} variant="outline" />
  );

  return (
    <Screen>
      <View style={styles.fill}>
        <View style={styles.floatingHeader}>
          <ScreenHeader trailing={headerButton} />
        </View>
        <QueryView query={query}>
          {(profile) => (
            <ScrollView
              refreshControl={<RefreshControl {...refreshProps} />}
              contentContainerStyle={styles.content}
            >
              <LinearGradient colors={colors.primaryGradient} style={styles.cover}>
                {cover && (
                  <RemoteImage url={`${cover.imageUrl}/${COVER_SIZE}`} thumbHash={cover.image?.thumbHash} />
                )}
              </LinearGradient>
              <View style={[styles.panel, { backgroundColor: colors.surface }]}>
                <ProfileSummary profile={profile} />
                {isOwn ? (
                  <ButtonRow
                    buttons={[
                      {
                        label: 'Edit profile',
                        icon: 'create-outline',
                        variant: 'outline',
                        onPress: () => navigation.navigate('EditProfile'),
                      },
                    ]}
                  />
                ) : (
                  <RelationshipButtons
                    person={profile}
                    searchQuery={route.params.searchQuery}
                    extraButtons={[inviteButton]}
                  />
                )}
                <ProfileWork profile={profile} isOwn={isOwn} />
              </View>
            </ScrollView>
          )}
        </QueryView>
      </View>
      {isInviting && query.data && (
        <InviteToGroupSheet person={query.data} onClose={() => setIsInviting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  content: { flexGrow: 1 },
  cover: { height: 150 },
  panel: {
    flexGrow: 1,
    gap: 12,
    marginTop: -RADIUS.card,
    padding: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});

import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { SaveButton } from '@/components/people/PersonControls';
import { PersonMenuButton } from '@/components/people/PersonMenuButton';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { QueryView } from '@/components/QueryView';
import { RemoteImage } from '@/components/RemoteImage';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { navigationRef } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useKnownCard } from '@/store/cardListStore';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { ImageSize } from '@crewfolk/contract/images';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { InviteToGroupSheet } from '../Groups/InviteToGroupSheet';
import { ProfileSummary } from './ProfileSummary';
import { ProfileWork } from './ProfileWork';

const COVER_SIZE: ImageSize = 'cover';
const COVER_HEIGHT = 150;
/** Beyond this scroll offset the avatar reaches the header, which then becomes opaque. */
const COLLAPSE_OFFSET = 12;

function HeaderButtons({ person, isOwn }: { person: RelatedPerson | undefined; isOwn: boolean }): ReactNode {
  if (isOwn)
    return (
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigationRef.navigate('Settings')}
      />
    );
  return (
    person && (
      <View style={styles.headerButtons}>
        <SaveButton person={person} variant="outline" />
        <PersonMenuButton person={person} variant="outline" />
      </View>
    )
  );
}

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactNode {
  const { userId, searchQuery } = route.params;
  const colors = useColors();
  const query = useProfile({ id: userId });
  const card = useKnownCard(userId);
  const person = query.data ?? card;
  const refreshProps = usePullToRefresh(query.refetch);
  const isOwn = userId === useCurrentUser().id;
  const cover = query.data?.samples.find((sample) => sample.imageUrl);
  const [isInviting, setIsInviting] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  const inviteButton: ButtonProps = {
    label: 'Invite to group',
    icon: 'albums-outline',
    variant: 'outline',
    onPress: () => setIsInviting(true),
  };
  const ownButtons: ButtonProps[] = [
    {
      label: 'Edit profile',
      icon: 'create-outline',
      variant: 'outline',
      onPress: () => navigation.navigate('EditProfile'),
    },
    {
      label: 'Share profile',
      icon: 'share-outline',
      variant: 'outline',
      onPress: () => navigation.navigate('ShareProfile', { userId }),
    },
  ];

  return (
    <Screen>
      <View style={styles.fill}>
        <View style={[styles.floatingHeader, isScrolled && { backgroundColor: colors.surface }]}>
          <ScreenHeader
            title={isScrolled ? person?.displayName : undefined}
            trailing={<HeaderButtons person={person} isOwn={isOwn} />}
          />
        </View>
        <QueryView query={{ ...query, data: person }}>
          {(profile) => (
            <ScrollView
              refreshControl={<RefreshControl {...refreshProps} />}
              onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
              scrollEventThrottle={32}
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
                  <ButtonRow buttons={ownButtons} />
                ) : (
                  <RelationshipButtons
                    person={profile}
                    searchQuery={searchQuery}
                    extraButtons={[inviteButton]}
                  />
                )}
                <QueryView query={query}>{(data) => <ProfileWork profile={data} isOwn={isOwn} />}</QueryView>
              </View>
            </ScrollView>
          )}
        </QueryView>
      </View>
      {isInviting && person && <InviteToGroupSheet person={person} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerButtons: { flexDirection: 'row', gap: SPACING.sm },
  content: { flexGrow: 1 },
  cover: { height: COVER_HEIGHT },
  panel: {
    flexGrow: 1,
    gap: 12,
    marginTop: -RADIUS.card,
    padding: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});

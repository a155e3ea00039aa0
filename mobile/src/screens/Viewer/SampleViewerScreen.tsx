import { PersonControls } from '@/components/people/PersonControls';
import { PersonIdentity } from '@/components/people/PersonIdentity';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { QueryView } from '@/components/QueryView';
import { SampleTile } from '@/components/samples/SampleTile';
import { Screen } from '@/components/Screen';
import { isAccessError } from '@/lib/errors';
import { openProfile } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useKnownCard } from '@/store/cardListStore';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SampleBrowser } from './SampleBrowser';
import { ViewerHeader } from './ViewerHeader';

/** One person's work at full size, with their buttons, and steps to the other people of the list that opened it. */
export function SampleViewerScreen({ route, navigation }: ScreenProps<'SampleViewer'>): ReactNode {
  const { userId, sampleId, listId, searchQuery } = route.params;
  const profile = useProfile({ id: userId });
  const card = useKnownCard(userId);
  const person = isAccessError(profile.error) ? undefined : (card ?? profile.data);
  const isOther = useCurrentUser().id !== userId;
  const knownSample = card?.samples.find(({ id }) => id === sampleId) ?? card?.samples[0];

  const header = (
    <ViewerHeader
      userId={userId}
      listId={listId}
      onSelect={({ id }) => navigation.setParams({ userId: id, sampleId: undefined })}
    />
  );
  return (
    <Screen header={header}>
      {person && (
        <View style={styles.identity}>
          <PersonIdentity person={person} onPress={() => openProfile(userId, searchQuery)}>
            {isOther && <PersonControls person={person} />}
          </PersonIdentity>
        </View>
      )}
      <View style={styles.work}>
        {profile.isLoading && knownSample ? (
          <SampleTile sample={knownSample} style={styles.knownSample} />
        ) : (
          <QueryView query={profile}>
            {(data) => <SampleBrowser key={userId} profile={data} initialId={sampleId} />}
          </QueryView>
        )}
      </View>
      {person && isOther && (
        <View style={styles.footer}>
          <RelationshipButtons person={person} searchQuery={searchQuery} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  work: { flex: 1, overflow: 'hidden' },
  knownSample: { borderRadius: 0 },
  footer: { padding: SPACING.md, paddingTop: SPACING.xs },
});

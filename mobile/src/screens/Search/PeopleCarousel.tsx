import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { SampleTile } from '@/components/samples/SampleTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { describePerson, joinDetails } from '@/lib/format';
import { openProfile, openViewer } from '@/navigation/actions';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { PersonCard, RelatedPerson } from '@crewfolk/contract/people';
import type { CardSample } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

interface Entry {
  person: RelatedPerson & Partial<Pick<PersonCard, 'craft'>>;
  sample: CardSample | undefined;
}

interface Props {
  title: string;
  action?: ButtonProps | null;
  entries: Entry[];
}

const CARD_WIDTH = 148;

function SuggestionCard({ person, sample }: Entry): ReactNode {
  const colors = useColors();
  const width = CARD_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const { id, displayName, craft, disciplines } = person;
  const city = person.city?.split(',')[0] ?? null;
  return (
    <Card role="group" aria-label={displayName} style={[styles.card, { width }]}>
      <Touchable onPress={() => (sample ? openViewer({ userId: id, sampleId: sample.id }) : openProfile(id))}>
        {sample ? (
          <SampleTile sample={sample} style={styles.picture} />
        ) : (
          <View style={[styles.picture, styles.centered, { backgroundColor: colors.raised }]}>
            <Avatar person={person} size={64} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="detail" color="secondary" numberOfLines={1}>
            {craft
              ? joinDetails([craft.label, city])
              : describePerson({ disciplines: disciplines.slice(0, 1), city })}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <RelationshipButtons person={person} layout="suggestion" />
      </View>
    </Card>
  );
}

export function PeopleCarousel({ title, action, entries }: Props): ReactNode {
  if (entries.length === 0) return null;
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title={title} action={action} />
      </View>
      <FlatList
        horizontal
        data={entries}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item }) => <SuggestionCard {...item} />}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md },
  list: { gap: 10, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1.3, borderRadius: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  texts: { paddingHorizontal: 10, paddingTop: SPACING.sm },
  buttons: { marginTop: 'auto', padding: 10, paddingTop: SPACING.sm },
});

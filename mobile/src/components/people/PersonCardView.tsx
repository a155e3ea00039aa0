import { SPACING } from '@/theme/layout';
import type { PersonCard } from '@crewfolk/contract/people';
import { NO_MATCHES, type PersonResult } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HashtagLinks } from '../HashtagLinks';
import { SampleStrip } from '../samples/SampleStrip';
import { HighlightedText } from './HighlightedText';
import { PersonIdentity, type IdentifiedPerson } from './PersonIdentity';

interface Props {
  person: IdentifiedPerson & Pick<PersonCard, 'samples' | 'sampleCount'>;
  matches?: PersonResult['matches'];
  onOpenProfile: () => void;
  onOpenSample: (sampleId: string) => void;
  /** Beside the name. */
  controls?: ReactNode;
  /** Beside the hashtags. */
  buttons?: ReactNode;
  children?: ReactNode;
}

const SHOWN_HASHTAG_COUNT = 3;

const renderBioMatch = (text: string): ReactNode => <AppText variant="detailBold">{text}</AppText>;

export function PersonCardView({
  person,
  matches = NO_MATCHES,
  onOpenProfile,
  onOpenSample,
  controls,
  buttons,
  children,
}: Props): ReactNode {
  const hashtags = [...new Set([...matches.hashtags, ...person.hashtags])].slice(0, SHOWN_HASHTAG_COUNT);
  return (
    <Card role="article" aria-label={person.displayName} style={styles.card}>
      <PersonIdentity person={person} matches={matches} onPress={onOpenProfile}>
        {controls}
      </PersonIdentity>
      <SampleStrip person={person} onOpenSample={onOpenSample} />
      {person.bio !== '' && (
        <AppText
          variant="detail"
          color="secondary"
          numberOfLines={person.sampleCount > 0 ? 1 : 2}
          onPress={onOpenProfile}
          suppressHighlighting
        >
          <HighlightedText text={person.bio} ranges={matches.bio} renderMatch={renderBioMatch} />
        </AppText>
      )}
      {children}
      <View style={styles.footer}>
        <HashtagLinks hashtags={hashtags} matchedHashtags={matches.hashtags} isSingleLine />
        {buttons}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 12 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm },
});

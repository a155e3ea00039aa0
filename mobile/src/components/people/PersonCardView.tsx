import { describePerson } from '@/lib/format';
import { SPACING } from '@/theme/layout';
import type { PersonCard } from '@crewfolk/contract/people';
import { NO_MATCHES, type PersonResult } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { HashtagLinks } from '../HashtagLinks';
import { IconText } from '../IconText';
import { Thumbnail } from '../samples/Thumbnail';
import { Touchable } from '../Touchable';
import { HighlightedText } from './HighlightedText';

interface Props {
  person: Omit<PersonCard, 'relationship'>;
  matches?: PersonResult['matches'];
  onOpenProfile: () => void;
  onOpenWork: () => void;
  children?: ReactNode;
}

const SHOWN_HASHTAG_COUNT = 3;

const renderNameMatch = (text: string): ReactNode => (
  <AppText variant="subheader" color="accent">
    {text}
  </AppText>
);
const renderDetailMatch = (text: string): ReactNode => <AppText variant="detailBold">{text}</AppText>;

export function PersonCardView({
  person,
  matches = NO_MATCHES,
  onOpenProfile,
  onOpenWork,
  children,
}: Props): ReactNode {
  const { displayName, handle, bio, city, instagramHandle, thumbnail } = person;
  const hashtags = [...new Set([...matches.hashtags, ...person.hashtags])].slice(0, SHOWN_HASHTAG_COUNT);
  const isCityMatched = city !== null && matches.fields.includes('city');

  return (
    <Card role="article" aria-label={displayName}>
      <View style={styles.header}>
        <Touchable onPress={onOpenProfile} style={styles.identity}>
          <Avatar person={person} />
          <View style={styles.names}>
            <AppText variant="subheader" numberOfLines={2}>
              <HighlightedText
                text={displayName}
                ranges={matches.displayName}
                renderMatch={renderNameMatch}
              />
            </AppText>
            <AppText variant="detail" color="secondary" numberOfLines={2}>
              {describePerson(isCityMatched ? { ...person, city: null } : person)}
              {isCityMatched && <> · {renderDetailMatch(city)}</>}
            </AppText>
            {matches.fields.includes('handle') && (
              <AppText variant="detailBold" numberOfLines={1}>
                @{handle}
              </AppText>
            )}
            {instagramHandle && (
              <IconText
                icon="logo-instagram"
                isBold={matches.fields.includes('instagramHandle')}
                numberOfLines={1}
              >
                @{instagramHandle}
              </IconText>
            )}
          </View>
        </Touchable>
        {thumbnail && (
          <Touchable aria-label={`See work by ${displayName}`} onPress={onOpenWork}>
            <Thumbnail {...thumbnail} size={70} />
          </Touchable>
        )}
      </View>
      {bio !== '' && (
        <AppText
          variant="detail"
          color="secondary"
          numberOfLines={2}
          onPress={onOpenProfile}
          suppressHighlighting
        >
          <HighlightedText text={bio} ranges={matches.bio} renderMatch={renderDetailMatch} />
        </AppText>
      )}
      <HashtagLinks hashtags={hashtags} matchedHashtags={matches.hashtags} isSingleLine />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, marginBottom: -SPACING.xs },
  identity: { flex: 1, flexDirection: 'row', alignSelf: 'stretch', gap: 10 },
  names: { flex: 1, gap: 1 },
});

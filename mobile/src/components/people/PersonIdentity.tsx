import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { DISCIPLINE_LABELS } from '@crewfolk/contract/disciplines';
import type { PersonCard, PublicProfile } from '@crewfolk/contract/people';
import { NO_MATCHES, type PersonResult } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconText } from '../IconText';
import { InstagramHandle } from '../instagram/InstagramHandle';
import { Touchable } from '../Touchable';
import { HighlightedText } from './HighlightedText';

export type IdentifiedPerson = Omit<PublicProfile, 'followerCount'> &
  Partial<Pick<PersonCard, 'craft' | 'isInstagramDisputed'>>;

interface Props {
  person: IdentifiedPerson;
  matches?: PersonResult['matches'];
  /** Replaces the craft, disciplines and city. */
  details?: ReactNode;
  onPress: () => void;
  /** The controls beside it. */
  children?: ReactNode;
}

const renderNameMatch = (text: string): ReactNode => (
  <AppText variant="subheader" color="accent">
    {text}
  </AppText>
);

function PersonDetails({
  person,
  isCityMatched,
}: {
  person: IdentifiedPerson;
  isCityMatched: boolean;
}): ReactNode {
  const { craft, city } = person;
  const disciplines = person.disciplines
    .map((discipline) => DISCIPLINE_LABELS[discipline])
    .filter((label) => label !== craft?.label)
    .join(', ');
  return (
    <>
      {craft && <AppText variant="detailBold">{craft.label}</AppText>}
      {craft && disciplines ? ` · ${disciplines}` : disciplines}
      {city !== null && ' · '}
      {isCityMatched ? <AppText variant="detailBold">{city}</AppText> : city}
    </>
  );
}

/** The top row of a card: avatar, name, Instagram handle, craft and city. */
export function PersonIdentity({
  person,
  matches = NO_MATCHES,
  details,
  onPress,
  children,
}: Props): ReactNode {
  const { fields } = matches;
  const detailsText = (
    <AppText variant="detail" color="secondary" numberOfLines={3}>
      {details ?? <PersonDetails person={person} isCityMatched={fields.includes('city')} />}
    </AppText>
  );
  // Beside the avatar there is room for two lines, so a handle moves the details below it.
  const isDetailsBelow = !details && person.instagramHandle !== null;

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.identity}>
        <Avatar person={person} size={MIN_TOUCH_SIZE} />
        <View style={styles.texts}>
          <View style={styles.names}>
            <AppText variant="subheader" numberOfLines={2}>
              <HighlightedText
                text={person.displayName}
                ranges={matches.displayName}
                renderMatch={renderNameMatch}
              />
            </AppText>
            {fields.includes('handle') && (
              <AppText variant="detailBold" numberOfLines={1}>
                @{person.handle}
              </AppText>
            )}
            <InstagramHandle person={person} isBold={fields.includes('instagramHandle')} />
          </View>
          {!isDetailsBelow && detailsText}
        </View>
      </Touchable>
      <View style={styles.controls}>{children}</View>
      {isDetailsBelow && <View style={styles.fullWidth}>{detailsText}</View>}
      {person.isInstagramDisputed && (
        <View style={styles.fullWidth}>
          <IconText icon="alert-circle-outline" color="warning">
            Another member lists this Instagram too. Neither has confirmed it.
          </IconText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  identity: { flex: 1, flexDirection: 'row', minWidth: 150, gap: 10 },
  texts: { flex: 1, justifyContent: 'center' },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  fullWidth: { width: '100%' },
  controls: { flexDirection: 'row' },
});

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { HashtagLinks } from '@/components/HashtagLinks';
import { IconText } from '@/components/IconText';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { describePerson, joinDetails, limitLineCount } from '@/lib/format';
import { openExternalUrl } from '@/navigation/externalLinks';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { CONFIRMED_HANDLE_LABEL } from '@crewfolk/contract/instagram';
import { buildProfileUrl } from '@crewfolk/contract/instagram/links';
import type { PublicProfile, RelatedPerson } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const AVATAR_SIZE = 96;

export function ProfileSummary({ profile }: { profile: PublicProfile & RelatedPerson }): ReactNode {
  const colors = useColors();
  const { displayName, handle, bio, hashtags, instagramHandle, isInstagramConfirmed, followerCount } =
    profile;

  return (
    <View style={styles.summary}>
      <View style={[styles.avatarRing, { borderColor: colors.accent }]}>
        <Avatar person={profile} size={AVATAR_SIZE} />
      </View>
      <View>
        <AppText role="heading" variant="title" isCentered>
          {displayName}
        </AppText>
        <AppText variant="detail" color="secondary" isCentered>
          {joinDetails([`@${handle}`, describePerson(profile)])}
        </AppText>
      </View>
      {bio !== '' && <AppText isCentered>{limitLineCount(bio)}</AppText>}
      <HashtagLinks hashtags={hashtags} isCentered />
      <View style={styles.facts}>
        {instagramHandle && (
          <Chip
            isSelected
            icon="logo-instagram"
            trailingIcon="open-outline"
            label={`@${instagramHandle}`}
            accessibilityLabel={`Open @${instagramHandle} on Instagram`}
            onPress={() => openExternalUrl(buildProfileUrl(instagramHandle))}
          />
        )}
        {isInstagramConfirmed && (
          <IconText icon="checkmark-circle" color="success">
            {CONFIRMED_HANDLE_LABEL}
          </IconText>
        )}
        <AppText variant="detailBold">{formatCount(followerCount, 'follower')}</AppText>
        <RelationshipDetails person={profile} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  avatarRing: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE / 2 - SPACING.md,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
  },
});

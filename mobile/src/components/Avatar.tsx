import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

interface Props {
  /** `null` for someone who is no longer available. */
  person: Pick<PersonSummary, 'id' | 'displayName' | 'avatarUrl'> | null;
  size?: number;
  /** Replaces the silhouette, for something that is not a person. */
  icon?: IconName;
}

function getInitials(displayName: string): string {
  const [first = '', ...others] = displayName.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ person, size = 48, icon }: Props): ReactNode {
  const colors = useColors();
  const initials = getInitials(person?.displayName ?? '');
  const backgroundColor = person
    ? colors.avatars[parseInt(person.id.slice(-2), 16) % colors.avatars.length]
    : colors.raised;
  const silhouetteColor = person ? 'onPrimary' : 'secondary';

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {initials ? (
        <AppText
          variant="header"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon ?? 'person'} size={size / 2} color={icon ? 'accent' : silhouetteColor} />
      )}
      {person?.avatarUrl && <RemoteImage url={person.avatarUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

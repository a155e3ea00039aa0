import { CONFIRMED_HANDLE_LABEL } from '@crewfolk/contract/instagram';
import type { PublicProfile } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  person: Pick<PublicProfile, 'instagramHandle' | 'isInstagramConfirmed'>;
  isBold?: boolean;
}

/** A person's Instagram handle, with the mark if they have confirmed it. */
export function InstagramHandle({ person, isBold }: Props): ReactNode {
  if (!person.instagramHandle) return null;
  return (
    <View style={styles.row}>
      <Icon name="logo-instagram" size={14} color="secondary" />
      <AppText
        variant={isBold ? 'detailBold' : 'detail'}
        color={isBold ? 'text' : 'secondary'}
        numberOfLines={1}
        style={styles.handle}
      >
        @{person.instagramHandle}
      </AppText>
      {person.isInstagramConfirmed && (
        <View accessible role="img" aria-label={CONFIRMED_HANDLE_LABEL}>
          <Icon name="checkmark-circle" size={15} color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  handle: { flexShrink: 1 },
});

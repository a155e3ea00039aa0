import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { openProfile } from '@/navigation/actions';
import { SPACING } from '@/theme/layout';
import type { MembershipChange, Message } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMembershipChange } from './labels';

interface Props {
  person: Message['sender'];
  change: MembershipChange;
}

export function MembershipLine({ person, change }: Props): ReactNode {
  const text = (
    <AppText variant="detail" color="secondary" isCentered>
      {describeMembershipChange(person, change)}
    </AppText>
  );
  if (!person) return <View style={styles.line}>{text}</View>;
  return (
    <Touchable
      accessibilityHint="Opens their profile"
      onPress={() => openProfile(person.id)}
      style={styles.line}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});

import { goBack } from '@/navigation/actions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack = goBack, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText role="heading" variant="header" isCentered numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});

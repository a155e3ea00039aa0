import { goBack } from '@/navigation/actions';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack = goBack, trailing }: Props): ReactNode {
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText role="heading" variant="header" isCentered numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});

import { useColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function ToggleRow({ title, subtitle, value, onValueChange }: Props): ReactNode {
  const colors = useColors();
  const toggle = (
    <View style={styles.toggle}>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onValueChange}
        hitSlop={12}
        trackColor={{ false: colors.secondary, true: colors.primary }}
        thumbColor={colors.onPrimary}
      />
    </View>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={toggle} />;
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});

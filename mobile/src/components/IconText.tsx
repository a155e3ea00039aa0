import type { IconName } from '@/lib/iconName';
import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  isBold?: boolean;
  numberOfLines?: number;
  children: ReactNode;
}

export function IconText({
  icon,
  color = 'accent',
  isBold = false,
  numberOfLines,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText
        variant={isBold ? 'detailBold' : 'detail'}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});

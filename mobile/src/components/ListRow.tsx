import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** Applies to the title and the subtitle; by default they wrap freely. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Rendered beside the pressable area, so it may hold controls. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'secondary',
  numberOfLines,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="subheader" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});

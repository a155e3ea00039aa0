import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';

interface Props {
  label: string;
  error: string | undefined;
  icon: IconName;
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  trailing?: ReactNode;
  /** Set only for a picker that expands inside the field. Shows `children` while `true`. */
  isExpanded?: boolean;
  children?: ReactNode;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  label,
  error,
  icon,
  valueText,
  placeholder,
  onPress,
  trailing,
  isExpanded,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const text = valueText ?? placeholder;
  const validBorderColor = isExpanded ? colors.accent : colors.border;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <Field label={label} error={error}>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <View style={styles.row}>
          <Touchable
            aria-label={`${label}: ${text}`}
            aria-expanded={isExpanded}
            accessibilityHint={error}
            onPress={onPress}
            style={[styles.row, styles.button]}
          >
            <Icon name={icon} color="secondary" />
            <AppText variant="input" color={valueText ? 'text' : 'secondary'} style={styles.text}>
              {text}
            </AppText>
          </Touchable>
          {trailing}
        </View>
        {isExpanded && children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, gap: SPACING.sm, minHeight: 46, paddingLeft: 14 },
  text: { flex: 1 },
});

import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../Icon';

export interface TextInputBoxProps extends Omit<TextInputProps, 'onFocus'> {
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered text input without a visible label. Forms use `TextField`. */
export function TextInputBox({
  icon,
  trailing,
  isInvalid,
  onBlur,
  style,
  ...inputProps
}: TextInputBoxProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: isInvalid ? colors.error : validBorderColor },
      ]}
    >
      {icon && <Icon name={icon} color="secondary" />}
      <TextInput
        placeholderTextColor={colors.secondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          TEXT_STYLES.input,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingVertical: 12, paddingRight: SPACING.sm },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TextInputBox, type TextInputBoxProps } from './forms/TextInputBox';
import { IconButton } from './IconButton';

interface Props extends Pick<TextInputBoxProps, 'placeholder' | 'onSubmitEditing' | 'multiline' | 'ref'> {
  label: string;
  /** Takes the place of the search icon, beside the box. */
  leading?: ReactNode;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, leading, ...inputProps }: Props): ReactNode {
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear text"
      onPress={() => inputProps.onChangeText('')}
    />
  );
  return (
    <View style={styles.container}>
      {leading}
      <View style={styles.box}>
        <TextInputBox
          // HTML does not allow this role on a textarea.
          role={Platform.OS === 'web' && inputProps.multiline ? undefined : 'searchbox'}
          aria-label={label}
          placeholder={label}
          icon={leading ? undefined : 'search-outline'}
          trailing={inputProps.value !== '' && clearButton}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          blurOnSubmit
          style={styles.input}
          {...inputProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 106, paddingTop: 12 },
  container: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInputBox, type TextInputBoxProps } from './forms/TextInputBox';
import { IconButton } from './IconButton';

interface Props extends Pick<TextInputBoxProps, 'placeholder' | 'onSubmitEditing' | 'ref'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: Props): ReactNode {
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
      <TextInputBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        icon="search-outline"
        trailing={inputProps.value !== '' && clearButton}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});

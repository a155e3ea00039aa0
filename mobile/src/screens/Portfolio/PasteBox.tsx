import { Button } from '@/components/Button';
import { pasteText } from '@/components/clipboard';
import { ErrorText } from '@/components/forms/Field';
import { TextInputBox } from '@/components/forms/TextInputBox';
import { IconText } from '@/components/IconText';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RejectedLinkRow } from './RejectedLinkRow';
import type { PastedPosts } from './usePastedPosts';

/** The box that takes Instagram links, and the links that were refused. */
export function PasteBox({ posts }: { posts: PastedPosts }): ReactNode {
  const { text, errorMessage, isSaving, rejections, changeText, saveText, dismissRejection } = posts;
  return (
    <View style={styles.stack}>
      <TextInputBox
        aria-label="Instagram links"
        placeholder="Paste one link or many. Text around them is fine."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
      />
      <ErrorText message={errorMessage} />
      {text.trim() ? (
        <Button variant="tonal" icon="add" label="Add these links" onPress={() => saveText(text)} />
      ) : (
        <Button
          variant="outline"
          icon="clipboard-outline"
          label="Paste from clipboard"
          onPress={() => pasteText(saveText)}
        />
      )}
      {isSaving && (
        <IconText icon="cloud-upload-outline" color="secondary">
          Saving your links…
        </IconText>
      )}
      {rejections.map((rejection, index) => (
        <RejectedLinkRow key={index} rejection={rejection} onDismiss={() => dismissRejection(rejection)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
});

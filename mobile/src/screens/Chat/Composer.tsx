import { ErrorText } from '@/components/forms/Field';
import { TextInputBox } from '@/components/forms/TextInputBox';
import { IconButton } from '@/components/IconButton';
import { getErrorMessage } from '@/lib/errors';
import { enqueueMessage } from '@/queries/chat/outbox';
import { reportUnexpectedError } from '@/services/errorReports';
import { setDraft, useDraftStore } from '@/store/draftStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showAttachMenu } from './attachMenu';

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const body = useDraftStore((drafts) => drafts[threadId] ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeDraft(text: string): void {
    setDraft(threadId, text);
    setErrorMessage(undefined);
  }

  function sendDraft(): void {
    try {
      enqueueMessage({ threadId, body });
      changeDraft('');
    } catch (error) {
      reportUnexpectedError(error);
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <View style={styles.composer}>
      <ErrorText message={errorMessage} />
      <View style={styles.controls}>
        <IconButton icon="attach" label="Attach" onPress={() => showAttachMenu(threadId)} />
        <View style={styles.field}>
          <TextInputBox
            aria-label="Message"
            placeholder="Message"
            multiline
            isInvalid={errorMessage !== undefined}
            value={body}
            onChangeText={changeDraft}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          isDisabled={body.trim() === ''}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132 },
});

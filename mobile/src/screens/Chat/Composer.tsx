import { TextInputBox } from '@/components/forms/TextInputBox';
import { IconButton } from '@/components/IconButton';
import { sendMessage } from '@/hooks/chat';
import { showError } from '@/lib/errors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// A draft keeps its clientId until it is edited, so sending it again cannot duplicate it.
const createDraft = (body = ''): { body: string; clientId: string } => ({ body, clientId: randomUUID() });

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const [draft, setDraft] = useState(createDraft);
  const { mutate, isPending } = useMutation({
    mutationFn: sendMessage,
    onSuccess: (_result, sent) =>
      setDraft((current) => (current.clientId === sent.clientId ? createDraft() : current)),
    onError: showError,
  });

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <TextInputBox
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft.body}
          onChangeText={(body) => setDraft(createDraft(body))}
          style={styles.input}
        />
      </View>
      <IconButton
        variant="primary"
        icon="arrow-up"
        label="Send"
        isDisabled={isPending || draft.body.trim() === ''}
        onPress={() => mutate({ threadId, ...draft })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132 },
});

import { AlertText } from '@/components/Alert';
import { NewChatBar } from '@/components/people/NewChatBar';
import { QueryView } from '@/components/QueryView';
import { useTopToasts } from '@/hooks/useTopToasts';
import { useThread } from '@/queries/chat/threads';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from './Composer';
import { getReadOnlyNotice } from './labels';
import { MessageList } from './MessageList';
import { ThreadUploads } from './ThreadUploads';

/**
 * A thread's messages and send box. Its parent view must be `Screen`, because the keyboard's overlap is computed
 * from its position in the parent. `automaticOffset` would measure it once, during the screen's transition.
 */
export function ThreadView({ threadId }: { threadId: string }): ReactNode {
  useTopToasts();
  return (
    <QueryView query={useThread({ id: threadId })}>
      {(thread) => (
        <KeyboardAvoidingView key={threadId} behavior="padding" style={styles.container}>
          <NewChatBar thread={thread} />
          <View style={styles.messages}>
            <MessageList thread={thread} />
          </View>
          <ThreadUploads threadId={threadId} />
          {thread.canSend ? (
            <Composer threadId={threadId} />
          ) : (
            <AlertText color="secondary" isCentered style={styles.notice}>
              {getReadOnlyNotice(thread)}
            </AlertText>
          )}
        </KeyboardAvoidingView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  messages: { flex: 1, overflow: 'hidden' },
  notice: { padding: SPACING.md },
});

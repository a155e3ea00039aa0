import { useApiQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { QueryView } from '@/components/QueryView';
import { SPACING } from '@/theme/layout';
import { chatRoutes } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from './Composer';
import { getReadOnlyNotice } from './labels';
import { MessageList } from './MessageList';
import { ThreadUploads } from './ThreadUploads';

/** A thread's messages and send box. */
export function ThreadView({ threadId }: { threadId: string }): ReactNode {
  return (
    <QueryView query={useApiQuery(chatRoutes.getThread, { id: threadId })}>
      {(thread) => (
        // `automaticOffset` measures the view in the window, so it clears the keyboard below any header or tab bar.
        <KeyboardAvoidingView key={threadId} behavior="padding" automaticOffset style={styles.container}>
          <View style={styles.messages}>
            <MessageList thread={thread} />
          </View>
          <ThreadUploads threadId={threadId} />
          {thread.canSend ? (
            <Composer threadId={threadId} />
          ) : (
            <AppText role="alert" color="secondary" isCentered style={styles.notice}>
              {getReadOnlyNotice(thread)}
            </AppText>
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

import { useApiQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { QueryView } from '@/components/QueryView';
import { SPACING } from '@/theme/layout';
import { chatRoutes } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** A thread's messages and send box. It must be a direct child of `Screen` to clear the keyboard. */
export function ThreadView({ threadId }: { threadId: string }): ReactNode {
  return (
    <QueryView query={useApiQuery(chatRoutes.getThread, { id: threadId })}>
      {({ canSend }) => (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <MessageList threadId={threadId} />
          </View>
          {canSend ? (
            <Composer threadId={threadId} />
          ) : (
            <AppText role="alert" color="secondary" isCentered style={styles.notice}>
              {"This chat is read-only because you're no longer connected."}
            </AppText>
          )}
        </KeyboardAvoidingView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { padding: SPACING.md },
});

import { UploadList } from '@/components/UploadList';
import { getAttachmentScope } from '@/queries/chat/attachments';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** The thread's running and failed uploads. They scroll, so ten at once do not cover the thread. */
export function ThreadUploads({ threadId }: { threadId: string }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <UploadList scope={getAttachmentScope(threadId)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 170 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

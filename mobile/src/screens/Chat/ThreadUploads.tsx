import { UploadList } from '@/components/UploadList';
import { getAttachmentScope } from '@/queries/chat/attachments';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows a selection that the picker is still exporting. Its files then join the outbox. */
export function ThreadUploads({ threadId }: { threadId: string }): ReactNode {
  return (
    <View style={styles.content}>
      <UploadList scope={getAttachmentScope(threadId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
});

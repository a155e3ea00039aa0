import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListFooterButtons } from '@/components/ListFooterButtons';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { RemoteImage } from '@/components/RemoteImage';
import { formatDay, joinDetails } from '@/lib/format';
import { useThreadFiles } from '@/queries/chat/messages';
import { useThread } from '@/queries/chat/threads';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useOutboxStore } from '@/store/outboxStore';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { Message, Thread } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openAttachment } from './AttachmentViewer';
import { showAttachMenu } from './attachMenu';
import { formatFileSize, getFileIcon } from './fileDetails';
import { getSenderName } from './labels';
import { showMessageMenu } from './messageMenus';
import { OutboxRow } from './OutboxRow';
import { ThreadUploads } from './ThreadUploads';

function FileRow({ message, thread }: { message: Message; thread: Thread }): ReactNode {
  const colors = useColors();
  const viewerId = useCurrentUser().id;
  const { attachment, createdAt } = message;
  if (!attachment) return null;

  const { name, mime, sizeBytes, image } = attachment;
  const previewUrl = attachment.thumbnailUrl ?? attachment.posterUrl;
  return (
    <Card>
      <ListRow
        title={name}
        subtitle={joinDetails([
          formatFileSize(sizeBytes),
          getSenderName(message, thread),
          formatDay(createdAt),
        ])}
        numberOfLines={2}
        leading={
          <View style={[styles.thumbnail, { backgroundColor: colors.raised }]}>
            <Icon name={getFileIcon(mime)} size={24} color="accent" />
            {previewUrl && <RemoteImage url={previewUrl} thumbHash={image?.thumbHash} />}
          </View>
        }
        trailing={
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={`More options for ${name}`}
            onPress={() => showMessageMenu(message, thread, viewerId)}
          />
        }
        onPress={() => openAttachment(message)}
      />
    </Card>
  );
}

function UnsentFiles({ threadId }: { threadId: string }): ReactNode {
  return useOutboxStore((state) => state.entries)
    .filter((entry) => entry.threadId === threadId && (entry.fileName ?? entry.attachment))
    .map((entry) => <OutboxRow key={entry.clientId} entry={entry} />);
}

/** A thread's attachments, newest first. A file added here is sent as a message. */
export function ThreadFiles({ threadId }: { threadId: string }): ReactNode {
  const files = useThreadFiles({ id: threadId });
  return (
    <QueryView query={useThread({ id: threadId })}>
      {(thread) => (
        <>
          <View style={styles.list}>
            <PagedList
              query={files}
              emptyState={{
                icon: 'folder-open-outline',
                title: 'No files yet',
                message:
                  'Add photos, videos, audio, PDFs or ZIP files of up to 25 MB. Files sent in the chat appear here too.',
              }}
              ListHeaderComponent={<UnsentFiles threadId={threadId} />}
              renderItem={({ item }) => <FileRow message={item} thread={thread} />}
            />
          </View>
          <ThreadUploads threadId={threadId} />
          <ListFooterButtons
            buttons={[{ label: 'Add a file', icon: 'add', onPress: () => showAttachMenu(threadId) }]}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});

import { IconButton } from '@/components/IconButton';
import { MediaView } from '@/components/media/MediaView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { getPlayback, type MediaItem } from '@/lib/media';
import { openMediaExternally } from '@/navigation/externalLinks';
import { useMessageRemoval } from '@/queries/chat/attachments';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { SPACING } from '@/theme/layout';
import type { Message } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFileIcon } from './fileDetails';

interface Props {
  message: Message;
  item: MediaItem;
  url: string;
}

function AttachmentViewer({ message, item, url }: Props): ReactNode {
  useMessageRemoval(message, closeDialog);
  useBackButton(closeDialog);
  useAnnouncement(item.title);
  const downloadButton = (
    <IconButton icon="download-outline" label="Download" onPress={() => openMediaExternally(url)} />
  );
  return (
    <View
      role="dialog"
      aria-label={item.title}
      aria-modal
      onAccessibilityEscape={closeDialog}
      style={StyleSheet.absoluteFill}
    >
      <Screen header={<ScreenHeader title={item.title} onBack={closeDialog} trailing={downloadButton} />}>
        <View style={styles.content}>
          <MediaView item={item} />
        </View>
      </Screen>
    </View>
  );
}

/** Shows photos, videos and audio in the app, and hands any other file to the phone. */
export function openAttachment(message: Message): void {
  if (!message.attachment) return;
  const { url, name, mime, thumbnailUrl, posterUrl, image } = message.attachment;
  const item: MediaItem = {
    title: name,
    icon: getFileIcon(mime),
    imageUrl: thumbnailUrl ? url : posterUrl,
    image,
    playback: getPlayback(url, mime),
  };
  if (item.imageUrl || item.playback)
    openDialog(<AttachmentViewer message={message} item={item} url={url} />);
  else openMediaExternally(url);
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingBottom: SPACING.md },
});

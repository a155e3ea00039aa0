import { IconButton } from '@/components/IconButton';
import { MediaView } from '@/components/media/MediaView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { getPlayback, openMediaExternally, type MediaItem } from '@/lib/media';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { SPACING } from '@/theme/layout';
import type { Attachment } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFileIcon } from './fileDetails';

function AttachmentViewer({ item, url }: { item: MediaItem; url: string }): ReactNode {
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
export function openAttachment({ url, name, mime, thumbnailUrl, posterUrl, image }: Attachment): void {
  const item: MediaItem = {
    title: name,
    icon: getFileIcon(mime),
    imageUrl: thumbnailUrl ? url : posterUrl,
    image,
    playback: getPlayback(url, mime),
  };
  if (item.imageUrl || item.playback) openDialog(<AttachmentViewer item={item} url={url} />);
  else openMediaExternally(url);
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingBottom: SPACING.md },
});

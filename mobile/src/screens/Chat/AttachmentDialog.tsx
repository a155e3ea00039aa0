import { resolveMediaUrl } from '@/api/client';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/overlays/Dialog';
import { RemoteImage } from '@/components/RemoteImage';
import { SamplePlayer } from '@/components/samples/SamplePlayer';
import { openExternalUrl } from '@/lib/links';
import { closeDialog, openDialog } from '@/store/dialogStore';
import type { Attachment } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const PREVIEW_HEIGHT_FRACTION = 0.55;

const downloadFile = (url: string): void => openExternalUrl(resolveMediaUrl(url));

function AttachmentDialog({ attachment }: { attachment: Attachment }): ReactNode {
  const { url, name, thumbnailUrl } = attachment;
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  return (
    <Dialog title={name}>
      <View style={{ height }}>
        {thumbnailUrl ? (
          <RemoteImage url={url} contentFit="contain" accessibilityLabel={name} />
        ) : (
          <SamplePlayer url={url} />
        )}
      </View>
      <ButtonRow
        buttons={[
          { variant: 'outline', label: 'Download', onPress: () => downloadFile(url) },
          { label: 'Done', onPress: closeDialog },
        ]}
      />
    </Dialog>
  );
}

/** Shows photos, videos and audio in the app, and hands any other file to the phone. */
export function openAttachment(attachment: Attachment): void {
  const isPlayable = /^(video|audio)\//.test(attachment.mime);
  if (attachment.thumbnailUrl || isPlayable) openDialog(<AttachmentDialog attachment={attachment} />);
  else downloadFile(attachment.url);
}

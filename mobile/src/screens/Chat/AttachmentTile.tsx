import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RemoteImage } from '@/components/RemoteImage';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { Attachment } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFileSize, getFileIcon } from './fileDetails';

interface Props {
  attachment: Attachment;
  onPress: () => void;
  onLongPress: () => void;
}

export function AttachmentTile({ attachment, onPress, onLongPress }: Props): ReactNode {
  const colors = useColors();
  const { name, mime, sizeBytes, posterUrl, image } = attachment;
  const previewUrl = attachment.thumbnailUrl ?? posterUrl;
  return (
    <Touchable
      aria-label={`Open ${name}`}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, previewUrl ? styles.image : styles.file, { backgroundColor: colors.raised }]}
    >
      {previewUrl ? (
        <>
          <RemoteImage url={previewUrl} thumbHash={image?.thumbHash} />
          {posterUrl && (
            <View style={[styles.playBadge, { backgroundColor: colors.scrim }]}>
              <Icon name="play" size={24} color="onPrimary" />
            </View>
          )}
        </>
      ) : (
        <>
          <Icon name={getFileIcon(mime)} size={28} color="accent" />
          <View style={styles.texts}>
            <AppText variant="bodyBold" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="detail" color="secondary">
              {formatFileSize(sizeBytes)}
            </AppText>
          </View>
          {mime.startsWith('audio/') && <Icon name="play-circle" size={32} color="accent" />}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 224, borderRadius: RADIUS.control, overflow: 'hidden' },
  image: { height: 180, alignItems: 'center' },
  playBadge: { padding: 12, borderRadius: RADIUS.pill },
  file: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  texts: { flex: 1 },
});

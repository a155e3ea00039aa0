import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RemoteImage } from '@/components/RemoteImage';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { Attachment } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openAttachment } from './AttachmentDialog';
import { formatFileSize, getFileIcon } from './fileDetails';

interface Props {
  attachment: Attachment;
  onLongPress: () => void;
}

export function AttachmentTile({ attachment, onLongPress }: Props): ReactNode {
  const colors = useColors();
  const { name, mime, sizeBytes, thumbnailUrl } = attachment;
  return (
    <Touchable
      aria-label={`Open ${name}`}
      onPress={() => openAttachment(attachment)}
      onLongPress={onLongPress}
      style={[styles.tile, thumbnailUrl ? styles.image : styles.file, { backgroundColor: colors.raised }]}
    >
      {thumbnailUrl ? (
        <RemoteImage url={thumbnailUrl} />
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
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 224, borderRadius: RADIUS.control, overflow: 'hidden' },
  image: { height: 180 },
  file: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  texts: { flex: 1 },
});

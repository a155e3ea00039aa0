import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { retryEntry } from '@/queries/chat/outbox';
import { useFileProgressStore } from '@/queries/chat/outboxFiles';
import { isEntryComplete, removeOutboxEntry, type OutboxEntry } from '@/store/outboxStore';
import { useColors } from '@/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bubbleStyles } from './bubbleStyles';
import { getEntryText } from './labels';
import { showUnsentMessageMenu } from './messageMenus';

function PendingStatus({ entry }: { entry: OutboxEntry }): ReactNode {
  const progress = useFileProgressStore((fractions) => fractions[entry.clientId]);
  const stage = entry.storedFile ? 'Uploading' : 'Preparing';
  return (
    <IconText icon="time-outline" color="secondary">
      {progress === undefined ? 'Pending' : `${stage} ${Math.round(progress * 100)}%`}
    </IconText>
  );
}

function FailedStatus({ entry }: { entry: OutboxEntry }): ReactNode {
  const text = entry.status === 'rejected' ? `Not sent. ${entry.rejectionReason}` : 'Not sent – tap to retry';
  useAnnouncement(text);
  return (
    <IconText icon="alert-circle-outline" color="error">
      {text}
    </IconText>
  );
}

/** A message that the server has not stored yet. */
export function OutboxRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const colors = useColors();
  const text = <AppText>{getEntryText(entry)}</AppText>;
  const bubbleStyle = [bubbleStyles.bubble, bubbleStyles.own, { backgroundColor: colors.raised }];
  const openMenu = (): void => showUnsentMessageMenu(entry);

  if (entry.status === 'pending') {
    return (
      <View style={styles.row}>
        {entry.fileName && !entry.attachment && (
          <IconButton
            variant="plain"
            icon="close"
            label={`Cancel ${entry.fileName}`}
            onPress={() => removeOutboxEntry(entry.clientId)}
          />
        )}
        <View style={[bubbleStyle, { borderColor: colors.border }]}>
          <View style={bubbleStyles.text}>
            {text}
            <View style={bubbleStyles.footer}>
              <PendingStatus entry={entry} />
            </View>
          </View>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label="Options for the unsent message"
        onPress={openMenu}
      />
      <Touchable
        onPress={isEntryComplete(entry) ? () => retryEntry(entry) : openMenu}
        style={[bubbleStyle, { borderColor: colors.error }]}
      >
        <View style={bubbleStyles.text}>
          {text}
          <FailedStatus entry={entry} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { Touchable } from '@/components/Touchable';
import { retryEntry } from '@/queries/chat/outbox';
import type { OutboxEntry } from '@/store/outboxStore';
import { useColors } from '@/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bubbleStyles } from './bubbleStyles';
import { showUnsentMessageMenu } from './messageMenus';

/** A message that the server has not stored yet. */
export function OutboxRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const colors = useColors();
  const text = <AppText>{entry.attachment?.name ?? entry.body}</AppText>;
  const bubbleStyle = [bubbleStyles.bubble, bubbleStyles.own, { backgroundColor: colors.raised }];

  if (entry.status === 'pending') {
    return (
      <View style={[bubbleStyle, { borderColor: colors.border }]}>
        <View style={bubbleStyles.text}>
          {text}
          <View style={bubbleStyles.footer}>
            <IconText icon="time-outline" color="secondary">
              Pending
            </IconText>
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
        onPress={() => showUnsentMessageMenu(entry)}
      />
      <Touchable onPress={() => retryEntry(entry)} style={[bubbleStyle, { borderColor: colors.error }]}>
        <View style={bubbleStyles.text}>
          {text}
          <IconText icon="alert-circle-outline" color="error">
            {entry.status === 'rejected' ? `Not sent. ${entry.rejectionReason}` : 'Not sent – tap to retry'}
          </IconText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

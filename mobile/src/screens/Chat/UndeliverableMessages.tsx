import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useOutboxStore } from '@/store/outboxStore';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEntryText } from './labels';
import { showUnsentMessageMenu } from './messageMenus';

/** The unsent messages of threads that the user has lost. Each stays until the user deletes it. */
export function UndeliverableMessages(): ReactNode {
  return useOutboxStore((state) => state.entries)
    .filter(({ status }) => status === 'undeliverable')
    .map((entry) => (
      <Card key={entry.clientId} style={styles.card}>
        <View style={styles.texts}>
          <AppText numberOfLines={4}>{getEntryText(entry)}</AppText>
          <AppText variant="detail" color="error">
            {"Not sent. You're no longer in that chat."}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label="Options for the unsent message"
          onPress={() => showUnsentMessageMenu(entry)}
        />
      </Card>
    ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs },
});

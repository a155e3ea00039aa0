import { getFirstName } from '@/lib/format';
import { useMessageHistory } from '@/queries/chat/messages';
import { useCurrentUser } from '@/queries/session/currentUser';
import { SPACING } from '@/theme/layout';
import type { Thread } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { confirmBlock, reportPerson } from './personMenus';

/** Offers Block and Report in a direct chat until the user has written in it. */
export function NewChatBar({ thread: { id, peer, canSend } }: { thread: Thread }): ReactNode {
  const viewerId = useCurrentUser().id;
  const history = useMessageHistory(id).data;
  if (!peer || !canSend || !history || history.items.some(({ senderId }) => senderId === viewerId))
    return null;

  return (
    <Card style={styles.bar}>
      <AppText variant="detail" color="secondary" style={styles.text}>
        {`You don't have to reply to ${getFirstName(peer)}.`}
      </AppText>
      <Button variant="text" label="Block" onPress={() => confirmBlock(peer)} />
      <Button variant="text" label="Report" onPress={() => reportPerson(peer)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
});

import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { showMenu, type MenuItem } from '@/components/overlays/MenuDialog';
import { showReportDialog } from '@/components/ReportDialog';
import { openProfile } from '@/navigation/actions';
import { deleteMessage } from '@/queries/chat/messages';
import { retryEntry } from '@/queries/chat/outbox';
import { isEntryComplete, removeOutboxEntry, type OutboxEntry } from '@/store/outboxStore';
import { runAction } from '@/store/toastStore';
import type { Message, Thread } from '@crewfolk/contract/chat';
import { setStringAsync } from 'expo-clipboard';

function createCopyItem(body: string): MenuItem | false {
  return (
    body !== '' && {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: () => runAction(() => setStringAsync(body)),
    }
  );
}

function createDeleteItem(title: string, message: string, onConfirm: () => void): MenuItem {
  return {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      showConfirmation({ title, message, confirmLabel: 'Delete', isDestructive: true, onConfirm }),
  };
}

export function showMessageMenu(message: Message, thread: Thread, viewerId: string): void {
  const { id, body, attachment, sender } = message;
  const isOwn = message.senderId === viewerId;
  const canDelete = isOwn || thread.group?.ownerId === viewerId;
  const canReport = !isOwn && thread.type !== 'support';

  showMenu(attachment?.name ?? 'Message', [
    createCopyItem(body),
    !isOwn &&
      sender !== null && {
        label: 'View profile',
        icon: 'person-outline',
        onPress: () => openProfile(sender.id),
      },
    canReport && {
      label: 'Report',
      icon: 'flag-outline',
      onPress: () => showReportDialog({ targetType: 'message', targetId: id, author: sender }),
    },
    canDelete &&
      createDeleteItem(
        attachment ? 'Delete this file?' : 'Delete this message?',
        'It will be removed for everyone in this chat.',
        () => runAction(() => deleteMessage({ id })),
      ),
  ]);
}

export function showUnsentMessageMenu(entry: OutboxEntry): void {
  const canRetry = entry.status !== 'undeliverable' && isEntryComplete(entry);
  showMenu('Message not sent', [
    canRetry && { label: 'Try again', icon: 'refresh-outline', onPress: () => retryEntry(entry) },
    createCopyItem(entry.body),
    createDeleteItem('Delete this message?', 'It will be removed from this phone.', () =>
      removeOutboxEntry(entry.clientId),
    ),
  ]);
}

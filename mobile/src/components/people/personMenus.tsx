import { getFirstName } from '@/lib/format';
import { navigationRef, searchPeople } from '@/navigation/actions';
import { removeFollower, updateConnection } from '@/queries/connections/actions';
import { openDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import type { PersonSummary, RelatedPerson, Relationship } from '@crewfolk/contract/people';
import { showConfirmation } from '../overlays/ConfirmDialog';
import { showMenu } from '../overlays/MenuDialog';
import { showReportDialog } from '../ReportDialog';
import { blockWithUndo } from './blockWithUndo';
import { NoteDialog } from './NoteDialog';

export function showNoteDialog(person: RelatedPerson): void {
  openDialog(<NoteDialog person={person} />);
}

export function showSentRequestMenu(person: RelatedPerson, { sentNote }: Relationship): void {
  showMenu(`Your request to ${getFirstName(person)}`, [
    {
      label: sentNote ? 'Edit your note' : 'Add a note',
      icon: 'create-outline',
      onPress: () => showNoteDialog(person),
    },
    {
      label: 'Withdraw',
      icon: 'arrow-undo-outline',
      isDestructive: true,
      onPress: () => runAction(() => updateConnection(person, 'withdraw')),
    },
  ]);
}

export function reportPerson(person: PersonSummary): void {
  showReportDialog({ targetType: 'user', targetId: person.id, author: person });
}

export function confirmBlock(person: PersonSummary): void {
  showConfirmation({
    title: `Block ${person.displayName}?`,
    message:
      "You won't find each other or be able to message. Any connection, request or follow ends, and bookings at each other's events are cancelled. They aren't told about the block. You can unblock them in Settings.",
    confirmLabel: 'Block',
    isDestructive: true,
    saveChange: () => blockWithUndo(person),
  });
}

function confirmEndConnection(person: RelatedPerson): void {
  showConfirmation({
    title: `End your connection with ${getFirstName(person)}?`,
    message: "Your chat becomes read-only. They aren't told.",
    confirmLabel: 'End connection',
    isDestructive: true,
    saveChange: () => updateConnection(person, 'end'),
  });
}

function confirmRemoveFollower(person: RelatedPerson): void {
  showConfirmation({
    title: `Remove ${getFirstName(person)} from your followers?`,
    message: "They aren't told, and they can follow you again.",
    confirmLabel: 'Remove',
    isDestructive: true,
    saveChange: () => removeFollower(person),
  });
}

export function showPersonMenu(person: RelatedPerson, { connection, followsYou }: Relationship): void {
  showMenu(person.displayName, [
    {
      label: 'Share profile',
      icon: 'share-outline',
      onPress: () => navigationRef.navigate('ShareProfile', { userId: person.id }),
    },
    {
      label: 'More like this',
      icon: 'search-outline',
      onPress: () => searchPeople(`like @${person.handle}`),
    },
    connection === 'connected' && {
      label: 'End connection',
      icon: 'unlink-outline',
      onPress: () => confirmEndConnection(person),
    },
    followsYou && {
      label: 'Remove follower',
      icon: 'person-remove-outline',
      onPress: () => confirmRemoveFollower(person),
    },
    {
      label: 'Report',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => reportPerson(person),
    },
    { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => confirmBlock(person) },
  ]);
}

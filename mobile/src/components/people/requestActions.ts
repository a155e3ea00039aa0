import { getFirstName } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import { requestConnection, updateConnection } from '@/queries/connections/actions';
import { getRelationship } from '@/queries/connections/relationships';
import { useDialogStore } from '@/store/dialogStore';
import { runAction, showToast, useToastStore } from '@/store/toastStore';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import { showNoteDialog } from './personMenus';

const LOW_QUOTA_THRESHOLD = 10;

function showConnectedToast(person: RelatedPerson, threadId: string): void {
  showToast(`You're connected with ${getFirstName(person)}`, [
    { label: 'Open chat', onPress: () => openThread(threadId) },
  ]);
}

/** Requests a connection, and offers a note and an undo at once. It says "sent" only when the server has it. */
export async function sendRequest(person: RelatedPerson, searchQuery?: string): Promise<void> {
  const actions = [
    { label: 'Add a note', onPress: () => showNoteDialog(person) },
    { label: 'Undo', onPress: () => runAction(() => withdrawRequest(person)) },
  ];
  showToast(`Sending your request to ${getFirstName(person)}…`, actions);
  const requestsLeft = await requestConnection(person, searchQuery);

  // Replacing a later tap's toast would put this person's Undo under the finger.
  const { toast } = useToastStore.getState();
  if (toast && toast.actions !== actions) return;

  // Two requests that cross make a connection.
  const { connection, threadId } = getRelationship(person);
  if (threadId) return showConnectedToast(person, threadId);
  if (connection !== 'sent' || useDialogStore.getState().dialog) return;

  const quotaNote =
    requestsLeft <= LOW_QUOTA_THRESHOLD ? `. ${formatCount(requestsLeft, 'request')} left today.` : '';
  showToast(`Request sent to ${getFirstName(person)}${quotaNote}`, actions);
}

/** The other person may have accepted while the toast was shown. */
async function withdrawRequest(person: RelatedPerson): Promise<void> {
  const { threadId } = getRelationship(person);
  if (threadId) showConnectedToast(person, threadId);
  else await updateConnection(person, 'withdraw');
}

/** Accepts a request and offers the chat, because an answered request leaves its list. */
export async function acceptRequest(person: RelatedPerson): Promise<void> {
  await updateConnection(person, 'accept');
  const { threadId } = getRelationship(person);
  if (threadId) showConnectedToast(person, threadId);
}

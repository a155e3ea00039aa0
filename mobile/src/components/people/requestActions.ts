import { getFirstName } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import { requestConnection, updateConnection } from '@/queries/connections/actions';
import { getRelationship } from '@/queries/connections/relationships';
import { runAction, showToast } from '@/store/toastStore';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import { showNoteDialog } from './personMenus';

const LOW_QUOTA_THRESHOLD = 10;

function showConnectedToast(person: RelatedPerson, threadId: string): void {
  showToast(`You're connected with ${getFirstName(person)}`, [
    { label: 'Open chat', onPress: () => openThread(threadId) },
  ]);
}

/** Requests a connection, and offers a note and an undo once the server has it. */
export async function sendRequest(person: RelatedPerson, searchQuery?: string): Promise<void> {
  const requestsLeft = await requestConnection(person, searchQuery);
  const { connection, threadId } = getRelationship(person);
  // Two requests that cross make a connection.
  if (threadId) showConnectedToast(person, threadId);
  if (connection !== 'sent') return;

  const quotaNote =
    requestsLeft <= LOW_QUOTA_THRESHOLD ? `. ${formatCount(requestsLeft, 'request')} left today.` : '';
  showToast(`Request sent to ${getFirstName(person)}${quotaNote}`, [
    { label: 'Add a note', onPress: () => showNoteDialog(person) },
    { label: 'Undo', onPress: () => runAction(() => withdrawRequest(person)) },
  ]);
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

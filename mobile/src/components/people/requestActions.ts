import { requestConnection, updateConnection } from '@/hooks/relationships/actions';
import { getRelationship } from '@/hooks/relationships/cache';
import { runAction } from '@/lib/errors';
import { getFirstName } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import { showToast, useToastStore } from '@/store/toastStore';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import { showNoteDialog } from './personMenus';

const LOW_QUOTA_THRESHOLD = 10;

/** Requests a connection, and offers a note and an undo at once. */
export async function sendRequest(person: RelatedPerson, searchQuery?: string): Promise<void> {
  const message = `Request sent to ${getFirstName(person)}`;
  const actions = [
    { label: 'Add a note', onPress: () => showNoteDialog(person) },
    { label: 'Undo', onPress: () => runAction(() => updateConnection(person, 'withdraw')) },
  ];
  showToast(message, actions);

  const requestsLeft = await requestConnection(person, searchQuery);
  const isToastShown = useToastStore.getState().toast?.actions === actions;
  if (isToastShown && requestsLeft <= LOW_QUOTA_THRESHOLD) {
    showToast(`${message}. ${formatCount(requestsLeft, 'request')} left today.`, actions);
  }
}

/** Accepts a request and offers the chat, because an answered request leaves its list. */
export async function acceptRequest(person: RelatedPerson): Promise<void> {
  await updateConnection(person, 'accept');
  const { threadId } = getRelationship(person);
  const actions = threadId ? [{ label: 'Open chat', onPress: () => openThread(threadId) }] : [];
  showToast(`You're connected with ${getFirstName(person)}`, actions);
}

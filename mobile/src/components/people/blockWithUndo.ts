import { getFirstName } from '@/lib/format';
import { blockPerson, unblockPerson } from '@/queries/connections/actions';
import { runAction, showToast } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';

export async function blockWithUndo(person: PersonSummary): Promise<void> {
  await blockPerson({ id: person.id });
  showToast(`${getFirstName(person)} is blocked`, [
    { label: 'Unblock', onPress: () => runAction(() => unblockPerson({ id: person.id })) },
  ]);
}

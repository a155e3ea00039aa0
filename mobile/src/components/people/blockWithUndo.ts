import { getFirstName } from '@/lib/format';
import { blockPerson, unblockPerson } from '@/queries/connections/actions';
import { runAction, showToast } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';

export function blockWithUndo(person: PersonSummary): void {
  runAction(async () => {
    await blockPerson({ id: person.id });
    showToast(`${getFirstName(person)} is blocked`, [
      { label: 'Unblock', onPress: () => runAction(() => unblockPerson({ id: person.id })) },
    ]);
  });
}

import { blockPerson, unblockPerson } from '@/hooks/relationships/actions';
import { runAction } from '@/lib/errors';
import { getFirstName } from '@/lib/format';
import { showToast } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';

export function blockWithUndo(person: PersonSummary): void {
  runAction(async () => {
    await blockPerson(person);
    showToast(`${getFirstName(person)} is blocked`, [
      { label: 'Unblock', onPress: () => runAction(() => unblockPerson(person)) },
    ]);
  });
}

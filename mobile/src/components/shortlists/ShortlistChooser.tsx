import { useAllPages } from '@/hooks/useAllPages';
import { useWrite } from '@/hooks/useWrite';
import { getFirstName } from '@/lib/format';
import { addToShortlist, removeFromShortlist, useShortlists } from '@/queries/shortlists';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { Shortlist, ShortlistChoice } from '@crewfolk/contract/shortlists';
import type { ReactNode } from 'react';
import { ButtonRow } from '../ButtonRow';
import { CheckRow } from '../CheckRow';
import { IconText } from '../IconText';
import { Dialog } from '../overlays/Dialog';
import { QueryView } from '../QueryView';
import { ShortlistNameDialog } from './ShortlistNameDialog';

function ChoiceRow({ shortlist, userId }: { shortlist: ShortlistChoice; userId: string }): ReactNode {
  const { id, name, hasPerson } = shortlist;
  const { startWrite, pendingInput } = useWrite<boolean, unknown>((isSaved) =>
    (isSaved ? addToShortlist : removeFromShortlist)({ id, userId }),
  );
  const isChecked = pendingInput ?? hasPerson;
  return <CheckRow title={name} isChecked={isChecked} onPress={() => startWrite(!isChecked)} />;
}

function ShortlistChooser({ person }: { person: PersonSummary }): ReactNode {
  const query = useShortlists({ userId: person.id });
  useAllPages(query);

  async function addPerson({ id }: Shortlist): Promise<void> {
    showShortlistChooser(person);
    await addToShortlist({ id, userId: person.id });
  }

  const nameDialog = <ShortlistNameDialog onSaved={(shortlist) => runAction(() => addPerson(shortlist))} />;
  return (
    <Dialog title={`Save ${getFirstName(person)} to`}>
      <IconText icon="lock-closed-outline" color="secondary">
        Only you see your shortlists.
      </IconText>
      <QueryView query={query}>
        {/* The server's order, by last use, would move a row as it is ticked. */}
        {({ items }) =>
          [...items]
            .sort((first, second) => first.name.localeCompare(second.name))
            .map((shortlist) => <ChoiceRow key={shortlist.id} shortlist={shortlist} userId={person.id} />)
        }
      </QueryView>
      <ButtonRow
        buttons={[
          { variant: 'outline', icon: 'add', label: 'New shortlist', onPress: () => openDialog(nameDialog) },
          { label: 'Done', onPress: closeDialog },
        ]}
      />
    </Dialog>
  );
}

export function showShortlistChooser(person: PersonSummary): void {
  openDialog(<ShortlistChooser person={person} />);
}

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

interface Props {
  person: PersonSummary;
  /** Ticking a shortlist takes the person off the others. */
  isMove?: boolean;
}

function ChoiceRow({
  shortlist,
  onChange,
}: {
  shortlist: ShortlistChoice;
  onChange: (isSaved: boolean) => Promise<void>;
}): ReactNode {
  const { startWrite, pendingInput } = useWrite(onChange);
  const isChecked = pendingInput ?? shortlist.hasPerson;
  return <CheckRow title={shortlist.name} isChecked={isChecked} onPress={() => startWrite(!isChecked)} />;
}

export function ShortlistChooser(props: Props): ReactNode {
  const { person, isMove } = props;
  const userId = person.id;
  const query = useShortlists({ userId });
  useAllPages(query);

  async function setSaved(id: string, isSaved: boolean): Promise<void> {
    if (!isSaved) return removeFromShortlist({ id, userId });
    await addToShortlist({ id, userId });
    const otherShortlists = query.data?.items.filter((other) => other.hasPerson && other.id !== id) ?? [];
    if (isMove) for (const other of otherShortlists) await removeFromShortlist({ id: other.id, userId });
  }

  function handleCreation({ id }: Shortlist): void {
    openDialog(<ShortlistChooser {...props} />);
    runAction(() => setSaved(id, true));
  }

  const nameDialog = <ShortlistNameDialog onSaved={handleCreation} />;
  return (
    <Dialog title={`${isMove ? 'Move' : 'Save'} ${getFirstName(person)} to`}>
      <IconText icon="lock-closed-outline" color="secondary">
        Only you see your shortlists.
      </IconText>
      <QueryView query={query}>
        {/* The server's order, by last use, would move a row as it is ticked. */}
        {({ items }) =>
          [...items]
            .sort((first, second) => first.name.localeCompare(second.name))
            .map((shortlist) => (
              <ChoiceRow
                key={shortlist.id}
                shortlist={shortlist}
                onChange={(isSaved) => setSaved(shortlist.id, isSaved)}
              />
            ))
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

import type { ButtonProps } from '@/components/Button';
import { ListFooterButtons } from '@/components/ListFooterButtons';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { useWrite } from '@/hooks/useWrite';
import { navigationRef, openGroup } from '@/navigation/actions';
import { startShortlistGroup } from '@/queries/shortlists';
import type { Shortlist } from '@crewfolk/contract/shortlists';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';

/** The footer of a shortlist: ask those who have not been asked, and start or open its group. */
export function ShortlistActions({ shortlist }: { shortlist: Shortlist }): ReactNode {
  const { id, name, personCount, acceptedCount, askableCount, groupId } = shortlist;
  const { startWrite, isPending } = useWrite(startShortlistGroup, { onSuccess: openGroup });

  function confirmGroup(): void {
    showConfirmation({
      title: `Start the group ${name}?`,
      message: `${formatCount(acceptedCount, 'person', 'people')} will be invited. They see the group's name, but not this list or your notes.`,
      confirmLabel: 'Start group',
      onConfirm: () => startWrite({ id }),
    });
  }

  const buttons: ButtonProps[] = [];
  if (askableCount > 0) {
    buttons.push({
      label:
        askableCount < personCount
          ? `Ask the other ${askableCount}`
          : `Ask ${formatCount(askableCount, 'person', 'people')}`,
      variant: groupId || acceptedCount > 0 ? 'outline' : 'primary',
      onPress: () => navigationRef.navigate('ShortlistRequests', { shortlistId: id }),
    });
  }
  if (groupId) buttons.push({ label: 'Open group', onPress: () => openGroup({ id: groupId }) });
  else if (acceptedCount > 0)
    buttons.push({ label: `Start group with ${acceptedCount}`, isLoading: isPending, onPress: confirmGroup });
  return buttons.length > 0 && <ListFooterButtons buttons={buttons} />;
}

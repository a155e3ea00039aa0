import { Button } from '@/components/Button';
import { Sheet, SheetFooter, SheetHeader } from '@/components/overlays/Sheet';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useWrite } from '@/hooks/useWrite';
import { toggleItem } from '@/lib/lists';
import { sendInvitations, useInviteCandidates } from '@/queries/groups/invitations';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@crewfolk/contract/text';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { CandidateRow } from './CandidateRow';

interface Props {
  groupId: string;
  onClose: () => void;
}

const TITLE = 'Invite people';

// The state lives inside the sheet: its portal renders a step late, which makes a controlled input lose keystrokes.
function InviteePicker({ groupId, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const q = useDebouncedValue(text.trim());
  const query = useInviteCandidates({ id: groupId, q });
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const { startWrite, isPending } = useWrite(sendInvitations, {
    onSuccess(_group, { userIds }) {
      showToast(`${formatCount(userIds.length, 'invitation')} sent`);
      onClose();
    },
  });

  function toggleSelection(userId: string): void {
    setSelectedIds((ids) => toggleItem(ids, userId));
  }

  return (
    <>
      <SearchField label="Search by name" value={text} onChangeText={setText} />
      <PagedList
        query={query}
        renderScrollComponent={renderScrollComponent}
        emptyState={{
          icon: 'people-outline',
          title: q ? 'Nobody by that name' : 'Nobody to invite yet',
          message: 'You can invite your connections and people you follow. Find them in Search first.',
        }}
        renderItem={({ item }) => (
          <CandidateRow person={item} isSelected={selectedIds.includes(item.id)} onToggle={toggleSelection} />
        )}
      />
      <SheetFooter>
        <Button
          label={
            selectedIds.length > 0
              ? `Send ${formatCount(selectedIds.length, 'invitation')}`
              : 'Send invitations'
          }
          isDisabled={selectedIds.length === 0}
          isLoading={isPending}
          onPress={() => startWrite({ id: groupId, userIds: selectedIds })}
        />
      </SheetFooter>
    </>
  );
}

export function InviteSheet({ groupId, onClose }: Props): ReactNode {
  return (
    <Sheet label={TITLE} onClose={onClose}>
      <SheetHeader title={TITLE} onClose={onClose} />
      <InviteePicker groupId={groupId} onClose={onClose} />
    </Sheet>
  );
}

import { ButtonRow } from '@/components/ButtonRow';
import { useWrite } from '@/hooks/useWrite';
import { acceptInvitation, declineInvitation } from '@/queries/groups/invitations';
import { showToast } from '@/store/toastStore';
import type { ReactNode } from 'react';

interface Props {
  groupId: string;
  onAccepted: () => void;
  onDeclined?: () => void;
}

export function InvitationButtons({ groupId, onAccepted, onDeclined }: Props): ReactNode {
  const acceptance = useWrite(acceptInvitation, { onSuccess: onAccepted });
  const rejection = useWrite(declineInvitation, {
    onSuccess() {
      showToast("Invitation declined. They won't be told.");
      onDeclined?.();
    },
  });

  return (
    <ButtonRow
      buttons={[
        {
          label: 'Decline',
          variant: 'outline',
          isLoading: rejection.isPending,
          isInert: acceptance.isPending,
          onPress: () => rejection.startWrite({ id: groupId }),
        },
        {
          label: 'Accept',
          isLoading: acceptance.isPending,
          isInert: rejection.isPending,
          onPress: () => acceptance.startWrite({ id: groupId }),
        },
      ]}
    />
  );
}

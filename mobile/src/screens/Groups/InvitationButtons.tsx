import { useApiMutation } from '@/api/queries';
import { ButtonRow } from '@/components/ButtonRow';
import { storeGroup } from '@/hooks/groups';
import { showToast } from '@/store/toastStore';
import { invitationRoutes } from '@crewfolk/contract/groups';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import type { ReactNode } from 'react';

interface Props {
  groupId: string;
  onAccepted: () => void;
  onDeclined?: () => void;
}

export function InvitationButtons({ groupId, onAccepted, onDeclined }: Props): ReactNode {
  const acceptMutation = useApiMutation(invitationRoutes.accept, {
    invalidates: [notificationRoutes.list],
    onSuccess(group) {
      storeGroup(group);
      onAccepted();
    },
  });
  const declineMutation = useApiMutation(invitationRoutes.decline, {
    invalidates: [notificationRoutes.list],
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
          isLoading: declineMutation.isPending,
          isInert: acceptMutation.isPending,
          onPress: () => declineMutation.mutate({ id: groupId }),
        },
        {
          label: 'Accept',
          isLoading: acceptMutation.isPending,
          isInert: declineMutation.isPending,
          onPress: () => acceptMutation.mutate({ id: groupId }),
        },
      ]}
    />
  );
}

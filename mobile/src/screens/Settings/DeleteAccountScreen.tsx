import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useWrite } from '@/hooks/useWrite';
import type { IconName } from '@/lib/iconName';
import { requestAccountDeletion } from '@/queries/session/account';
import { showToast } from '@/store/toastStore';
import { PURGE_DELAY_DAYS } from '@crewfolk/contract/account';
import { DELETED_USER_NAME } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';

interface Effect {
  icon: IconName;
  title: string;
  subtitle: string;
}

const IMMEDIATE_EFFECTS: Effect[] = [
  {
    icon: 'eye-off-outline',
    title: 'Your profile is hidden',
    subtitle: `Chats show you as “${DELETED_USER_NAME}”, and you're signed out on every device.`,
  },
  {
    icon: 'arrow-undo-outline',
    title: 'Requests and listings end',
    subtitle: 'Requests and invitations are withdrawn, and your listings close.',
  },
  {
    icon: 'calendar-outline',
    title: 'Your events are cancelled',
    subtitle: 'Attendees are told. Seats that you booked are freed.',
  },
  {
    icon: 'people-outline',
    title: 'Your groups get a new owner',
    subtitle: 'Each passes to its longest-standing member. A group with nobody else is deleted.',
  },
];

const REMAINING_CONTENT: Effect[] = [
  {
    icon: 'chatbubbles-outline',
    title: 'What other people wrote',
    subtitle: 'They keep their side of your chats, and any files that they saved.',
  },
  {
    icon: 'checkbox-outline',
    title: 'Group names and tasks',
    subtitle: `Groups keep the ones you wrote. Each of your messages there becomes an empty one from “${DELETED_USER_NAME}”.`,
  },
  {
    icon: 'ribbon-outline',
    title: "Other people's credits",
    subtitle: "Anyone you agreed work with keeps the listing's title, without your name.",
  },
];

function EffectsCard({ title, effects }: { title: string; effects: Effect[] }): ReactNode {
  return (
    <Card>
      <SectionHeader title={title} />
      {effects.map(({ icon, ...texts }) => (
        <ListRow key={texts.title} {...texts} leading={<Icon name={icon} color="accent" />} />
      ))}
    </Card>
  );
}

async function deleteAccount(): Promise<void> {
  await requestAccountDeletion({});
  showToast(`Your account will be erased in ${PURGE_DELAY_DAYS} days.`);
}

export function DeleteAccountScreen(): ReactNode {
  const { startWrite, isPending } = useWrite<void, void>(deleteAccount);

  function confirmDeletion(): void {
    showConfirmation({
      title: 'Delete your account?',
      message: `Your profile is hidden now and erased in ${PURGE_DELAY_DAYS} days. The changes to your requests, listings, events and groups can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: startWrite,
    });
  }

  return (
    <Screen header={<ScreenHeader title="Delete account" />}>
      <ScrollContent>
        <EffectsCard title="Right away" effects={IMMEDIATE_EFFECTS} />
        <Card>
          <SectionHeader title={`After ${PURGE_DELAY_DAYS} days`} />
          <AppText>
            Your profile, work, messages, files, ideas, listings and events are erased for good.
          </AppText>
          <AppText color="secondary">Changed your mind? Sign in before then to keep your account.</AppText>
        </Card>
        <EffectsCard title="What stays" effects={REMAINING_CONTENT} />
        <Button variant="danger" label="Delete my account" isLoading={isPending} onPress={confirmDeletion} />
      </ScrollContent>
    </Screen>
  );
}

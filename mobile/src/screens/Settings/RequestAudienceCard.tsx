import { Card } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useWrite } from '@/hooks/useWrite';
import { updateProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import type { RequestAudience } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';

const CHOICES: { value: RequestAudience; title: string; subtitle?: string }[] = [
  { value: 'everyone', title: 'Everyone' },
  {
    value: 'network',
    title: 'People you follow or share a connection with',
    subtitle: "Other requests are held unseen, and their senders can't tell.",
  },
];

const TITLE = 'Who can ask to connect';

export function RequestAudienceCard(): ReactNode {
  const { requestAudience } = useCurrentUser();
  const { startWrite, pendingInput } = useWrite(updateProfile);
  return (
    <Card role="radiogroup" aria-label={TITLE}>
      <SectionHeader title={TITLE} />
      {CHOICES.map(({ value, ...texts }) => (
        <CheckRow
          key={value}
          role="radio"
          {...texts}
          isChecked={value === (pendingInput?.requestAudience ?? requestAudience)}
          onPress={() => startWrite({ requestAudience: value })}
        />
      ))}
    </Card>
  );
}

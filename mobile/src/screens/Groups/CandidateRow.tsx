import { Avatar } from '@/components/Avatar';
import { CheckRow } from '@/components/CheckRow';
import { ListRow } from '@/components/ListRow';
import { describePerson, joinDetails } from '@/lib/format';
import type { WithInviteState } from '@crewfolk/contract/groups';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { INVITE_STATE_LABELS } from './inviteStates';

interface Props {
  person: WithInviteState<PersonSummary>;
  isSelected: boolean;
  onToggle: (userId: string) => void;
}

export function CandidateRow({ person, isSelected, onToggle }: Props): ReactNode {
  const stateLabel = INVITE_STATE_LABELS[person.inviteState];
  const rowProps = {
    title: person.displayName,
    subtitle: stateLabel ?? joinDetails([`@${person.handle}`, describePerson(person)]),
    leading: <Avatar person={person} />,
  };
  // A selected person whose state has since changed can still be deselected.
  if (stateLabel && !isSelected) return <ListRow {...rowProps} subtitleColor="accent" />;
  return <CheckRow {...rowProps} isChecked={isSelected} onPress={() => onToggle(person.id)} />;
}

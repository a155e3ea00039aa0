import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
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
  // A selected person whose state has since changed can still be deselected.
  const isEnabled = stateLabel === null || isSelected;
  return (
    <Touchable
      role="checkbox"
      aria-label={joinDetails([person.displayName, stateLabel])}
      aria-checked={isSelected}
      disabled={!isEnabled}
      onPress={() => onToggle(person.id)}
    >
      <ListRow
        title={person.displayName}
        subtitle={stateLabel ?? joinDetails([`@${person.handle}`, describePerson(person)])}
        subtitleColor={stateLabel ? 'accent' : 'secondary'}
        numberOfLines={2}
        leading={<Avatar person={person} />}
        trailing={
          isEnabled && (
            <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} color="accent" />
          )
        }
      />
    </Touchable>
  );
}

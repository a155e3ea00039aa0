import { useRelationship } from '@/queries/connections/relationships';
import type { RelatedPerson } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';
import { showPersonMenu } from './personMenus';

interface Props {
  person: RelatedPerson;
  variant?: 'plain' | 'outline';
}

export function PersonMenuButton({ person, variant = 'plain' }: Props): ReactNode {
  const relationship = useRelationship(person);
  if (!relationship) return null;
  return (
    <IconButton
      variant={variant}
      icon="ellipsis-horizontal"
      label={`More options for ${person.displayName}`}
      onPress={() => showPersonMenu(person, relationship)}
    />
  );
}

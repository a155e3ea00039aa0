import { describePerson } from '@/lib/format';
import { openProfile } from '@/navigation/actions';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface Props {
  person: PersonSummary;
  trailing?: ReactNode;
}

/** Avatar, name, disciplines and city. Pressing it opens the profile. */
export function PersonRow({ person, trailing }: Props): ReactNode {
  return (
    <ListRow
      title={person.displayName}
      subtitle={describePerson(person)}
      numberOfLines={2}
      leading={<Avatar person={person} />}
      trailing={trailing}
      onPress={() => openProfile(person.id)}
    />
  );
}

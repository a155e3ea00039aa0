import { SectionHeader } from '@/components/SectionHeader';
import { useCurrentUser } from '@/queries/session/currentUser';
import { savePerson } from '@/queries/shortlists';
import { openCraftSearch } from '@/store/searchStore';
import { runAction, showToast } from '@/store/toastStore';
import { CREDITS_HEADING, type PersonResult, type ResultSection } from '@crewfolk/contract/search';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';

interface Props {
  /** `null` for results without a section, which need a heading too when they follow one. */
  section: ResultSection | null;
  results: PersonResult[];
}

async function savePeople(people: PersonResult[]): Promise<void> {
  const [shortlistName] = await Promise.all(people.map(savePerson));
  showToast(`${formatCount(people.length, 'person', 'people')} saved to ${shortlistName}`);
}

export function ResultSectionHeader({ section, results }: Props): ReactNode {
  const viewerId = useCurrentUser().id;
  const { title = 'Other matches', moreQuery } = section ?? {};
  if (moreQuery)
    return (
      <SectionHeader
        title={title}
        action={{
          label: 'More',
          accessibilityLabel: `More ${title}`,
          onPress: () => openCraftSearch(moreQuery),
        }}
      />
    );

  const people = results.filter((person) => person.section?.title === title && person.id !== viewerId);
  const canSaveAll = title === CREDITS_HEADING && people.length > 1;
  return (
    <SectionHeader
      title={title}
      action={canSaveAll ? { label: 'Save all', onPress: () => runAction(() => savePeople(people)) } : null}
    />
  );
}

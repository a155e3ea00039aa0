import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { ListRow } from '@/components/ListRow';
import { useWrite } from '@/hooks/useWrite';
import { joinDetails } from '@/lib/format';
import { updateCredit, useCredits, usePosterListings } from '@/queries/marketplace';
import type { Credit } from '@crewfolk/contract/marketplace';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { describeCredit } from './labels';
import { ProfileSection } from './ProfileSection';

interface Props {
  userId: string;
  isOwn: boolean;
}

function VisibilityButton({ credit: { id, title, isHidden } }: { credit: Credit }): ReactNode {
  const { startWrite, isPending } = useWrite(updateCredit);
  const label = isHidden ? 'Show' : 'Hide';
  return (
    <Button
      variant="text"
      label={label}
      accessibilityLabel={`${label} ${title}`}
      isDisabled={isPending}
      onPress={() => startWrite({ id, isHidden: !isHidden })}
    />
  );
}

function CreditRow({ credit, isOwn }: { credit: Credit; isOwn: boolean }): ReactNode {
  return (
    <ListRow
      title={credit.title}
      subtitle={joinDetails([
        credit.isHidden && 'Hidden from others',
        describeCredit(credit),
        format(credit.createdAt, 'MMM yyyy'),
      ])}
      leading={
        <Icon name={credit.isHidden ? 'eye-off-outline' : 'ribbon-outline'} size={24} color="accent" />
      }
      trailing={isOwn && <VisibilityButton credit={credit} />}
    />
  );
}

/** A user's open listings and their credits. */
export function ProfileCredits({ userId, isOwn }: Props): ReactNode {
  return (
    <>
      <ProfileSection
        title="Open listings"
        query={usePosterListings({ id: userId })}
        renderItem={(listing) => <ListingSummaryCard key={listing.id} listing={listing} />}
      />
      <ProfileSection
        title="Credits"
        query={useCredits({ id: userId })}
        renderItem={(credit) => <CreditRow key={credit.id} credit={credit} isOwn={isOwn} />}
      />
    </>
  );
}

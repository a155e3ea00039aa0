import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useWrite } from '@/hooks/useWrite';
import { joinDetails } from '@/lib/format';
import { updateCredit, useCredits } from '@/queries/marketplace';
import { SPACING } from '@/theme/layout';
import type { Credit } from '@crewfolk/contract/marketplace';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeCredit } from './labels';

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

/** Most profiles have no credits, so this renders nothing until it has some or fails. */
export function ProfileCredits({ userId, isOwn }: Props): ReactNode {
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useCredits({ id: userId });
  const credits = data?.items ?? [];
  if (credits.length === 0 && !isError) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title="Credits" />
      {credits.map((credit) => (
        <ListRow
          key={credit.id}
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
      ))}
      {isError && (
        <Button variant="text" label="Couldn't load credits. Retry" onPress={() => void refetch()} />
      )}
      {hasNextPage && (
        <Button
          variant="text"
          label="More credits"
          isLoading={isFetching}
          onPress={() => void fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});

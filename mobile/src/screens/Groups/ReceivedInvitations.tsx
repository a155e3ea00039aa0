import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { PagedQuery } from '@/lib/pagedData';
import { navigationRef } from '@/navigation/actions';
import { SPACING } from '@/theme/layout';
import type { InvitationSummary } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupCover } from './GroupCover';

export function ReceivedInvitations({ query }: { query: PagedQuery<InvitationSummary> }): ReactNode {
  const invitations = query.data?.items ?? [];
  if (invitations.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title="Invitations" />
      <Card>
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.id}
            title={invitation.name}
            subtitle={`From ${invitation.inviterName}`}
            subtitleColor="accent"
            numberOfLines={2}
            leading={<GroupCover group={invitation} size={56} />}
            onPress={() => navigationRef.navigate('GroupInvitation', { groupId: invitation.id })}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label="More invitations"
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.lg },
});

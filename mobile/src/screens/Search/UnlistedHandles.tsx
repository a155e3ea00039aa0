import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { shareInvitation } from '@/components/people/profileLinks';
import { SectionHeader } from '@/components/SectionHeader';
import { openExternalUrl } from '@/navigation/externalLinks';
import { useCurrentUser } from '@/queries/session/currentUser';
import { SPACING } from '@/theme/layout';
import { buildProfileUrl } from '@crewfolk/contract/instagram/links';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The Instagram accounts that a search named and no member lists. */
export function UnlistedHandles({ handles }: { handles: string[] }): ReactNode {
  const user = useCurrentUser();
  if (handles.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Not found on Crewfolk" />
      <Card>
        {handles.map((handle) => (
          <ListRow
            key={handle}
            title={`@${handle}`}
            subtitle="Open on Instagram"
            subtitleColor="accent"
            numberOfLines={1}
            leading={<Icon name="logo-instagram" size={24} color="accent" />}
            trailing={
              <Button
                variant="outline"
                label="Invite"
                accessibilityLabel={`Invite @${handle}`}
                onPress={() => shareInvitation(user)}
              />
            }
            onPress={() => openExternalUrl(buildProfileUrl(handle))}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
});

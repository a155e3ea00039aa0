import { EmptyState } from '@/components/EmptyState';
import { SampleGrid } from '@/components/samples/SampleGrid';
import { SectionHeader } from '@/components/SectionHeader';
import { UploadList } from '@/components/UploadList';
import { getFirstName } from '@/lib/format';
import { SAMPLE_UPLOAD_TARGET } from '@/queries/samples';
import { SPACING } from '@/theme/layout';
import type { Profile } from '@crewfolk/contract/profiles';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileCredits } from '../Marketplace/ProfileCredits';

interface Props {
  profile: Profile;
  isOwn: boolean;
}

export function ProfileWork({ profile, isOwn }: Props): ReactNode {
  const navigation = useNavigation();
  const emptyState = isOwn ? (
    <EmptyState
      icon="logo-instagram"
      title="Show what you make"
      message="Paste a few Instagram links and your portfolio is ready."
      action={{ label: 'Add Instagram posts', onPress: () => navigation.navigate('AddInstagramPosts') }}
    />
  ) : (
    <EmptyState icon="images-outline" message={`${getFirstName(profile)} hasn't added any work yet.`} />
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Work"
        action={isOwn ? { label: 'Add or edit', onPress: () => navigation.navigate('Portfolio') } : null}
      />
      {isOwn && <UploadList scope={SAMPLE_UPLOAD_TARGET.scope} />}
      {profile.samples.length > 0 ? <SampleGrid samples={profile.samples} /> : emptyState}
      <ProfileCredits userId={profile.id} isOwn={isOwn} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { listCardParts } from '@/lib/cardParts';
import { navigationRef } from '@/navigation/actions';
import { useProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { setPreferences, usePreferenceStore } from '@/store/preferenceStore';
import { useColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Asks the user for what their card lacks, until it is complete or they dismiss it. */
export function CardPrompt(): ReactNode {
  const colors = useColors();
  const user = useCurrentUser();
  const isDismissed = usePreferenceStore((state) => state.isCardPromptDismissed);
  const profile = useProfile({ id: user.id }, { enabled: !isDismissed }).data;
  if (isDismissed || !profile) return null;

  const parts = listCardParts(user, profile.samples);
  const nextPart = parts.find(({ isPresent }) => !isPresent);
  if (!nextPart) return null;

  const progress = (
    <View style={[styles.progress, { borderColor: colors.primary }]}>
      <AppText variant="detailBold" allowFontScaling={false}>
        {parts.filter(({ isPresent }) => isPresent).length}/{parts.length}
      </AppText>
    </View>
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title="Finish your card"
        subtitle={nextPart.hint}
        leading={progress}
        trailing={
          <IconButton
            variant="plain"
            icon="close"
            label="Dismiss Finish your card"
            onPress={() => setPreferences({ isCardPromptDismissed: true })}
          />
        }
        onPress={() => navigationRef.navigate(nextPart.screen)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginTop: SPACING.xs, padding: 12, paddingRight: SPACING.xs },
  progress: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.selected }]}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      {title && (
        <AppText variant="header" isCentered>
          {title}
        </AppText>
      )}
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** An `EmptyState` for a failure, which screen readers announce. */
export function ErrorState(props: EmptyStateProps): ReactNode {
  useAnnouncement(props.message);
  return <EmptyState {...props} />;
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  icon: { padding: SPACING.md, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});

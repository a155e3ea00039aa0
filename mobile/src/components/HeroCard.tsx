import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  title: string;
  message: string;
}

export function HeroCard({ label, title, message }: Props): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, { borderColor: colors.border }]}
    >
      <AppText variant="label" color="accent">
        {label}
      </AppText>
      <AppText variant="display">{title}</AppText>
      <AppText>{message}</AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.hero },
});

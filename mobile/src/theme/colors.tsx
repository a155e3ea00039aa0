import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

type Gradient = readonly [string, string, ...string[]];

const SHARED_COLORS = {
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  primaryGradient: ['#7C3AED', '#5B21B6'] as Gradient,
  scrim: 'rgba(8, 5, 20, 0.66)',
  letterbox: '#000000',
  tileGradients: [
    ['#7C3AED', '#BE185D'],
    ['#0E7490', '#4338CA'],
    ['#B45309', '#9F1239'],
    ['#047857', '#164E63'],
    ['#2563EB', '#6B21A8'],
    ['#C2410C', '#713F12'],
    ['#BE185D', '#581C87'],
    ['#4D7C0F', '#065F46'],
    ['#475569', '#312E81'],
    ['#A21CAF', '#1E40AF'],
    ['#DC2626', '#701A75'],
  ] as Gradient[],
  avatars: ['#BE185D', '#047857', '#4F46E5', '#B45309', '#0E7490', '#7E22CE', '#B91C1C', '#1D4ED8'],
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0F0B1F',
  backgroundGradient: ['#17122A', '#2A145C', '#0F0B1F', '#0F0B1F'] as Gradient,
  heroGradient: ['#2E1660', '#5B21B6'] as Gradient,
  surface: '#17122A',
  card: '#1A1532',
  raised: '#221A45',
  text: '#F5F3FF',
  secondary: '#B0A6D9',
  accent: '#C4B5FD',
  border: 'rgba(167, 139, 250, 0.22)',
  selected: 'rgba(167, 139, 250, 0.22)',
  error: '#F87171',
  success: '#34D399',
  warning: '#FBBF24',
  inverseSurface: '#F5F3FF',
  inverseText: '#211B3D',
  inverseAccent: '#6D28D9',
};

export type Colors = typeof DARK_COLORS;

/** The name of a single color, as opposed to a gradient or a list. */
export type ColorName = { [Name in keyof Colors]: Colors[Name] extends string ? Name : never }[keyof Colors];

const LIGHT_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#F3F0FC',
  backgroundGradient: ['#E6DDFA', '#F3F0FC', '#F3F0FC'],
  heroGradient: ['#FFFFFF', '#DDD0FA'],
  surface: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#E9E1FA',
  text: '#211B3D',
  secondary: '#625989',
  accent: '#6D28D9',
  border: 'rgba(124, 58, 237, 0.18)',
  selected: 'rgba(124, 58, 237, 0.12)',
  error: '#B91C1C',
  success: '#047857',
  warning: '#92400E',
  inverseSurface: '#211B3D',
  inverseText: '#F5F3FF',
  inverseAccent: '#C4B5FD',
};

const ColorsContext = createContext(LIGHT_COLORS);

/** Follows the device's theme with one subscription, in place of one per text and icon. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ColorsContext value={useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS}>{children}</ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

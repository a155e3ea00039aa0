import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { StyleSheet } from 'react-native';

export const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_700Bold };

const REGULAR = 'SpaceGrotesk_400Regular';
const BOLD = 'SpaceGrotesk_700Bold';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: BOLD, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: BOLD, fontSize: 24, lineHeight: 34 },
  header: { fontFamily: BOLD, fontSize: 18, lineHeight: 26 },
  subheader: { fontFamily: BOLD, fontSize: 16, lineHeight: 23 },
  input: { fontFamily: REGULAR, fontSize: 16 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: BOLD, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: REGULAR, fontSize: 13, lineHeight: 19 },
  detailBold: { fontFamily: BOLD, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: BOLD, fontSize: 11, lineHeight: 16 },
  label: { fontFamily: BOLD, fontSize: 11, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
});

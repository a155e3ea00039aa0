import { formatLink } from '@/lib/format';
import { RADIUS } from '@/theme/layout';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { renderSVG } from 'uqr';

// The quiet zone that the QR standard requires, in modules.
const BORDER_WIDTH = 4;

export function QrCode({ text }: { text: string }): ReactNode {
  const uri = `data:image/svg+xml;base64,${btoa(renderSVG(text, { ecc: 'M', border: BORDER_WIDTH }))}`;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={`QR code for ${formatLink(text)}`}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { width: 176, height: 176, borderRadius: RADIUS.control },
});

import { resolveMediaUrl } from '@/api/client';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props extends Pick<ImageProps, 'contentFit' | 'accessibilityLabel'> {
  /** A media path from the API. */
  url: string;
}

/** Fills its parent, which shows through until the image has loaded. */
export function RemoteImage({ url, contentFit = 'cover', accessibilityLabel = '' }: Props): ReactNode {
  // A signed URL's query string changes while its content does not.
  const [cacheKey] = url.split('?');
  return (
    <Image
      source={{ uri: resolveMediaUrl(url), cacheKey }}
      recyclingKey={cacheKey}
      contentFit={contentFit}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
    />
  );
}

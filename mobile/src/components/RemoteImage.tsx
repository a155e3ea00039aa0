import { resolveServerUrl } from '@/services/serverUrls';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props extends Pick<
  ImageProps,
  'contentFit' | 'accessibilityLabel' | 'allowDownscaling' | 'onError'
> {
  /** A media path from the API. */
  url: string;
  thumbHash?: string | null;
}

/** Fills its parent. Until the image has loaded it shows `thumbHash`, or the parent shows through. */
export function RemoteImage({ url, thumbHash, contentFit = 'cover', ...imageProps }: Props): ReactNode {
  const uri = resolveServerUrl(url);
  // A signed URL's query string changes while its content does not.
  const [cacheKey] = uri.split('?');
  return (
    <Image
      source={{ uri, cacheKey }}
      recyclingKey={cacheKey}
      placeholder={thumbHash ? { thumbhash: thumbHash } : null}
      loading="eager"
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

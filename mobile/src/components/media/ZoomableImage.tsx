import type { Dimensions, ImageDetails } from '@crewfolk/contract/images';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  useTransformationState,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { RemoteImage } from '../RemoteImage';

interface Props {
  url: string;
  details: ImageDetails | null;
  label: string;
  isActive: boolean;
  onZoomChange?: (isZoomed: boolean) => void;
  onError?: () => void;
}

// Narrower than any phone's screenshot, which should still be seen whole.
const MAX_STRIP_ASPECT_RATIO = 0.4;
const DEFAULT_MAX_SCALE = 4;
const MIN_ZOOMED_SCALE = 1.01;

/** A tall strip takes the full width and scrolls. Any other image fits the viewport. */
function getDisplaySize(image: Dimensions, viewport: Dimensions): Dimensions {
  const aspectRatio = image.width / image.height;
  const maxHeight = aspectRatio < MAX_STRIP_ASPECT_RATIO ? Infinity : viewport.height;
  return fitContainer(aspectRatio, { width: viewport.width, height: maxHeight });
}

function ZoomArea({
  url,
  details,
  label,
  isActive,
  onZoomChange,
  onError,
  viewport,
}: Props & { viewport: Dimensions }): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const { onUpdate, state } = useTransformationState('common');
  const size = getDisplaySize(details ?? viewport, viewport);

  useAnimatedReaction(
    () => state.scale.value > MIN_ZOOMED_SCALE,
    (current, previous) => {
      if (current !== (previous ?? false)) scheduleOnRN(setIsZoomed, current);
    },
  );
  const reportZoom = useEffectEvent((value: boolean) => onZoomChange?.(value));
  useEffect(() => {
    if (!isZoomed) return;
    reportZoom(true);
    return () => reportZoom(false);
  }, [isZoomed]);
  useEffect(() => {
    if (!isActive) zoomRef.current?.reset(false);
  }, [isActive]);

  return (
    <ScrollView
      testID={isZoomed ? 'zoomed-image' : 'fitted-image'}
      focusable={size.height > viewport.height}
      scrollEnabled={!isZoomed}
      alwaysBounceVertical={false}
    >
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        // Until it is zoomed, a drag belongs to this scroll view or to a pager around it.
        panEnabled={isZoomed}
        // A panorama zooms until it fills the height.
        maxScale={Math.max(DEFAULT_MAX_SCALE, viewport.height / size.height)}
        onUpdate={onUpdate}
        style={{ width: viewport.width, height: Math.max(size.height, viewport.height), overflow: 'hidden' }}
      >
        <View style={[size, { backgroundColor: details?.backgroundColor ?? undefined }]}>
          <RemoteImage
            url={url}
            thumbHash={details?.thumbHash}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={label}
            onError={onError}
          />
        </View>
      </ResumableZoom>
    </ScrollView>
  );
}

/** Fills its parent. A pinch or a double tap zooms it. */
export function ZoomableImage(props: Props): ReactNode {
  const [viewport, setViewport] = useState<Dimensions>({ width: 0, height: 0 });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {viewport.height > 0 && <ZoomArea {...props} viewport={viewport} />}
    </View>
  );
}

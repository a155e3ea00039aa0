import { EmptyState } from '@/components/EmptyState';
import { RowErrorBoundary } from '@/components/ErrorBoundary';
import { MediaView } from '@/components/media/MediaView';
import { SampleTile } from '@/components/samples/SampleTile';
import { getFirstName } from '@/lib/format';
import { convertToTile, getSampleMedia } from '@/lib/samples';
import { MAX_CONTENT_WIDTH, RADIUS } from '@/theme/layout';
import type { Profile } from '@crewfolk/contract/profiles';
import type { WorkSample } from '@crewfolk/contract/samples';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SampleDetails } from './SampleDetails';
import { SampleThumbnails } from './SampleThumbnails';

interface Props {
  profile: Profile;
  initialId: string | undefined;
}

function SamplePage({
  sample,
  ...viewProps
}: {
  sample: WorkSample;
  isActive: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}): ReactNode {
  const item = getSampleMedia(sample);
  if (item.imageUrl || item.playback) return <MediaView item={item} {...viewProps} />;
  return <SampleTile sample={convertToTile(sample)} style={styles.plainPage} />;
}

/** A pager over one person's samples, with the current one's details and a row of thumbnails. */
export function SampleBrowser({ profile, initialId }: Props): ReactNode {
  const { samples } = profile;
  const pageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [pageHeight, setPageHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const isFocused = useIsFocused();
  const pagerRef = useRef<FlatList<WorkSample>>(null);
  const [initialIndex] = useState(() =>
    Math.max(
      samples.findIndex(({ id }) => id === initialId),
      0,
    ),
  );
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.max(Math.min(scrolledIndex, samples.length - 1), 0);
  const sample = samples[index];
  if (!sample)
    return (
      <EmptyState
        icon="images-outline"
        title="No work yet"
        message={profile.bio || `${getFirstName(profile)} hasn't added any work.`}
      />
    );

  return (
    <>
      <FlatList
        ref={pagerRef}
        testID="sample-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={samples}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        style={styles.pager}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        getItemLayout={(_data, itemIndex) => ({
          index: itemIndex,
          length: pageWidth,
          offset: pageWidth * itemIndex,
        })}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
        renderItem={({ item }) => (
          <View style={{ width: pageWidth, height: pageHeight }}>
            <RowErrorBoundary
              item={item}
              renderRow={() => (
                <SamplePage
                  sample={item}
                  isActive={isFocused && item === sample}
                  onZoomChange={setIsZoomed}
                />
              )}
            />
          </View>
        )}
      />
      <SampleDetails sample={sample} owner={profile} position={`${index + 1} of ${samples.length}`} />
      <SampleThumbnails
        samples={samples}
        selectedIndex={index}
        onSelect={(newIndex) => pagerRef.current?.scrollToIndex({ index: newIndex, animated: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  plainPage: {
    alignSelf: 'center',
    width: 'auto',
    height: '100%',
    maxWidth: '92%',
    borderRadius: RADIUS.card,
  },
});

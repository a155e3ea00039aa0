import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowErrorBoundary } from '@/components/ErrorBoundary';
import { IconButton } from '@/components/IconButton';
import { MediaView } from '@/components/media/MediaView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { joinDetails } from '@/lib/format';
import { getSampleCredit, getSampleMedia, getSampleTitle } from '@/lib/samples';
import { openExternalUrl, openMediaExternally } from '@/navigation/externalLinks';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/queries/profiles';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import type { WorkSample } from '@crewfolk/contract/samples';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

function OpenSampleButton({ sample }: { sample: WorkSample }): ReactNode {
  if (sample.kind === 'instagram_link')
    return (
      <Button icon="logo-instagram" label="Open on Instagram" onPress={() => openExternalUrl(sample.url)} />
    );
  if (sample.kind === 'file' && !getSampleMedia(sample).playback)
    return <Button icon="open-outline" label="Open file" onPress={() => openMediaExternally(sample.url)} />;
  return null;
}

function SamplePager({ samples, initialId }: { samples: WorkSample[]; initialId: string }): ReactNode {
  const pageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [pageHeight, setPageHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const isFocused = useIsFocused();
  const listRef = useRef<FlatList<WorkSample>>(null);
  const initialIndex = Math.max(
    samples.findIndex(({ id }) => id === initialId),
    0,
  );
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.max(Math.min(scrolledIndex, samples.length - 1), 0);
  const sample = samples[index];
  if (!sample) return <EmptyState icon="images-outline" message="This work is no longer here." />;

  return (
    <>
      <FlatList
        ref={listRef}
        testID="sample-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={samples}
        initialScrollIndex={initialIndex}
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
                <MediaView
                  item={getSampleMedia(item)}
                  isActive={isFocused && item === sample}
                  onZoomChange={setIsZoomed}
                />
              )}
            />
          </View>
        )}
      />
      <View style={styles.footer}>
        <ScrollView key={sample.id} focusable persistentScrollbar style={styles.caption}>
          <AppText variant="subheader" isCentered>
            {getSampleTitle(sample)}
          </AppText>
        </ScrollView>
        <AppText variant="detail" color="secondary" isCentered>
          {joinDetails([getSampleCredit(sample), `${index + 1} of ${samples.length}`])}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label="Previous"
            isRepeatable
            isDisabled={index === 0}
            onPress={() => listRef.current?.scrollToIndex({ index: index - 1 })}
          />
          <View style={styles.openButton}>
            <OpenSampleButton sample={sample} />
          </View>
          <IconButton
            icon="chevron-forward"
            label="Next"
            isRepeatable
            isDisabled={index === samples.length - 1}
            onPress={() => listRef.current?.scrollToIndex({ index: index + 1 })}
          />
        </View>
      </View>
    </>
  );
}

export function SampleViewerScreen({ route }: ScreenProps<'SampleViewer'>): ReactNode {
  const profile = useProfile({ id: route.params.userId });
  return (
    <Screen header={<ScreenHeader title={profile.data?.displayName ?? 'Work'} />}>
      <QueryView query={profile}>
        {({ samples }) => <SamplePager samples={samples} initialId={route.params.sampleId} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  // The half line shows that a longer caption scrolls.
  caption: { maxHeight: TEXT_STYLES.subheader.lineHeight * 5.5 },
  footer: { gap: SPACING.xs, padding: SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  openButton: { flex: 1 },
});

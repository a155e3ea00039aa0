import { SampleTile } from '@/components/samples/SampleTile';
import { Touchable } from '@/components/Touchable';
import { convertToTile, getSampleName } from '@/lib/samples';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { WorkSample } from '@crewfolk/contract/samples';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

interface Props {
  samples: WorkSample[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const THUMBNAIL_SIZE = 48;
const CELL_SIZE = 56;

/** A row of thumbnails that keeps the selected one in view. */
export function SampleThumbnails({ samples, selectedIndex, onSelect }: Props): ReactNode {
  const colors = useColors();
  const listRef = useRef<FlatList<WorkSample>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: Math.max(selectedIndex - 2, 0) * CELL_SIZE }),
    [selectedIndex],
  );

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={samples}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_data, index) => ({ index, length: CELL_SIZE, offset: index * CELL_SIZE })}
      style={styles.list}
      contentContainerStyle={styles.row}
      renderItem={({ item, index }) => (
        <Touchable
          aria-label={`Sample ${index + 1}: ${getSampleName(item)}`}
          onPress={() => onSelect(index)}
          style={[styles.cell, index === selectedIndex && { borderColor: colors.accent }]}
        >
          <SampleTile sample={convertToTile(item)} size={THUMBNAIL_SIZE} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: { paddingHorizontal: 12, paddingBottom: SPACING.sm },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: SPACING.md,
  },
});

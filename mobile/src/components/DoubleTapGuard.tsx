import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface Point {
  pageX: number;
  pageY: number;
}

const DOUBLE_TAP_INTERVAL_MS = 400;
const GUARD_SIZE = 56;

const useLastTapStore = create<{ point: Point | null }>(() => ({ point: null }));

/** A press from a keyboard or a screen reader has no position, and is not recorded. */
export function recordTap({ pageX, pageY }: Partial<Point> = {}): void {
  if (pageX && pageY) useLastTapStore.setState({ point: { pageX, pageY } });
}

/** Covers the last tap's position briefly, so a double tap cannot press what the first tap put under the finger. */
export function DoubleTapGuard(): ReactNode {
  const { point } = useLastTapStore();
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useLastTapStore.setState({ point: null }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, { left: point.pageX, top: point.pageY }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});

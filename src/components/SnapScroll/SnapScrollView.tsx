import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import type { Point, Rect } from '../../layout/geometry';
import { findNearestTarget } from '../../layout/touchTargets';
import { TouchSurface } from '../TouchSurface';
import { useSceneFrame } from '../useSceneFrame';
import { useDragTracker } from './useDragTracker';
import type { SnapScroll } from './useSnapScroll';

interface SnapScrollViewProps {
  scroll: SnapScroll;
  contentWidth: number;
  /** In content coordinates. */
  targets: readonly { bounds: Rect }[];
  /** Receives the index of the target under a finger, or null. */
  pressedIndex: SharedValue<number | null>;
  onSelect(targetIndex: number): void;
  children: ReactNode;
}

/**
 * Fills the window with content that scrolls horizontally. A native scroll view stops working
 * under a resting finger, so a `TouchSurface` above it takes the touches and drives it. Screen
 * readers still scroll the native view themselves.
 */
export function SnapScrollView({
  scroll,
  contentWidth,
  targets,
  pressedIndex,
  onSelect,
  children,
}: SnapScrollViewProps): ReactNode {
  const { height } = useSceneFrame();
  const { offset, scrollViewRef, restorePosition } = scroll;
  const handleScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.x));

  const findTargetIndex = ({ x, y }: Point): number | null => {
    const target = findNearestTarget(targets, { x: x + offset.get(), y });
    return target ? targets.indexOf(target) : null;
  };
  const tracker = useDragTracker({
    onDragStart() {
      pressedIndex.set(null);
      scroll.onDragStart();
    },
    onDrag: scroll.onDrag,
    onDragEnd: scroll.onDragEnd,
    onTap(pointer) {
      const targetIndex = findTargetIndex(pointer);
      if (targetIndex !== null) onSelect(targetIndex);
    },
  });

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={1}
        onScroll={handleScroll}
        onContentSizeChange={restorePosition}
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.content, { width: contentWidth, height }]}>{children}</View>
      </Animated.ScrollView>
      <TouchSurface
        onPointerDown={(pointer) => {
          tracker.addPointer(pointer);
          pressedIndex.set(findTargetIndex(pointer));
        }}
        onPointerMove={(pointer) => tracker.movePointer(pointer, performance.now())}
        onPointerEnd={(pointer, isCancelled) => {
          pressedIndex.set(null);
          tracker.endPointer(pointer, performance.now(), isCancelled);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { overflow: 'hidden' } });

import { useRef, type RefObject } from 'react';
import type Animated from 'react-native-reanimated';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { clamp } from '../../layout/geometry';
import type { DragListener } from './dragTracker';
import { findSnapIndex } from './findSnapIndex';

export interface SnapScroll extends Omit<DragListener, 'onTap'> {
  scrollViewRef: RefObject<Animated.ScrollView | null>;
  /** The scroll view's current offset. */
  offset: SharedValue<number>;
  scrollToIndex(snapIndex: number): void;
  /** Returns to the current snap position without animation, after the layout has changed. */
  restorePosition(): void;
}

/**
 * Controls a `SnapScrollView`. `snapOffsets` ascends, and its last entry is the maximum offset.
 * `onSnap` receives the position towards which a released drag settles.
 */
export function useSnapScroll(
  snapOffsets: readonly number[],
  initialIndex: number,
  onSnap?: (snapIndex: number) => void,
): SnapScroll {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const offset = useSharedValue(snapOffsets[initialIndex]);
  const snapIndexRef = useRef(initialIndex);
  const dragRef = useRef({ startOffset: 0, endOffset: 0 });
  const isReducedMotion = useReducedMotion();
  const maxOffset = Math.max(...snapOffsets);

  const scrollTo = (x: number, animated: boolean): void => {
    scrollViewRef.current?.scrollTo({ x: clamp(x, 0, maxOffset), animated });
  };
  const scrollToIndex = (snapIndex: number): void => {
    snapIndexRef.current = snapIndex;
    scrollTo(snapOffsets[snapIndex], !isReducedMotion);
  };

  return {
    scrollViewRef,
    offset,
    scrollToIndex,
    restorePosition: () => scrollTo(snapOffsets[snapIndexRef.current] ?? maxOffset, false),
    onDragStart() {
      const startOffset = offset.get();
      dragRef.current = { startOffset, endOffset: startOffset };
    },
    onDrag(distance) {
      dragRef.current.endOffset = dragRef.current.startOffset - distance;
      scrollTo(dragRef.current.endOffset, false);
    },
    onDragEnd(velocity) {
      const snapIndex = findSnapIndex(snapOffsets, { ...dragRef.current, velocity: -velocity });
      scrollToIndex(snapIndex);
      onSnap?.(snapIndex);
    },
  };
}

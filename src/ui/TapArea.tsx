import { useState, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getDistanceToRect, getRectStyle, type Point, type Rect } from '../layout/geometry';
import { getActionProps } from '../touch/getActionProps';
import { useTouchGesture } from '../touch/useTouchGesture';

export interface TapAreaProps extends AccessibilityProps {
  testID: string;
  label: string;
  bounds: Rect;
  /** Called for a touch that begins and ends inside `bounds`. */
  onTap(): void;
  children(isPressed: boolean): ReactNode;
}

/**
 * The button of child screens. Unlike `Pressable`, it works while another finger rests elsewhere:
 * Android sends all of React Native's touches to the view under the first finger.
 */
export function TapArea({ label, bounds, onTap, children, ...viewProps }: TapAreaProps): ReactNode {
  const [pointerCount, setPointerCount] = useState(0);
  const isInside = (point: Point): boolean =>
    getDistanceToRect(point, { ...bounds, x: 0, y: 0 }) === 0;
  const gesture = useTouchGesture({
    onPointerDown: () => setPointerCount((count) => count + 1),
    onPointerEnd(pointer, isCancelled) {
      setPointerCount((count) => count - 1);
      if (!isCancelled && isInside(pointer)) onTap();
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="button"
        aria-label={label}
        collapsable={false}
        {...getActionProps({ activate: onTap })}
        {...viewProps}
        style={getRectStyle(bounds)}
      >
        {children(pointerCount > 0)}
      </View>
    </GestureDetector>
  );
}

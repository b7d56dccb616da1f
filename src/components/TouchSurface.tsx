import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useGuidance } from '../guidance/GuidanceContext';
import type { PointerHandlers } from '../touch/pointerTracker';
import { useTouchGesture } from '../touch/useTouchGesture';

interface TouchSurfaceProps extends PointerHandlers {
  children?: ReactNode;
}

/** A stationary surface over the whole window. Pointers arrive in window coordinates. */
export function TouchSurface({
  onPointerDown,
  onPointerMove,
  onPointerEnd,
  children,
}: TouchSurfaceProps): ReactNode {
  const { activity } = useGuidance();
  const routeName = useRoute().name;
  const gesture = useTouchGesture(
    {
      onPointerDown(pointer) {
        onPointerDown(pointer);
        activity.recordTouch();
      },
      onPointerMove(pointer) {
        onPointerMove?.(pointer);
        activity.recordTouch();
      },
      onPointerEnd,
    },
    `touch-surface-${routeName}`,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

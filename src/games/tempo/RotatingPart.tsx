import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Point, Size } from '../../layout/geometry';
import { getTransformOrigin } from '../../layout/getTransformOrigin';

interface RotatingPartProps {
  /** The size of the drawing that fills the parent, in the units of `pivot`. */
  drawing: Size;
  pivot: Point;
  /** In radians, from the orientation in which the part is drawn. */
  angle: DerivedValue<number>;
  children: ReactNode;
}

/** Fills its parent, and rotates its children around a point of their drawing. */
export function RotatingPart({ drawing, pivot, angle, children }: RotatingPartProps): ReactNode {
  const transformOrigin = getTransformOrigin(pivot, drawing);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}rad` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, rotationStyle]}>
      {children}
    </Animated.View>
  );
}

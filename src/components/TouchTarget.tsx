import type { ReactNode } from 'react';
import type { AccessibilityProps, ViewProps } from 'react-native';
import Animated, { type AnimatedProps } from 'react-native-reanimated';
import { getRectStyle, type Rect } from '../layout/geometry';
import { getActionProps } from '../touch/getActionProps';

interface Adjustment {
  onIncrement(): void;
  onDecrement(): void;
}

interface TouchTargetProps extends AccessibilityProps {
  testID: string;
  label: string;
  bounds: Rect;
  onActivate(): void;
  /** Makes the target a slider that a screen reader changes without dragging. */
  adjustment?: Adjustment;
  /** An animated transform, for a target that moves. */
  style?: AnimatedProps<ViewProps>['style'];
  children?: ReactNode;
}

/**
 * Exposes one target of a `TouchSurface` to screen readers and tests. It handles no touch itself.
 * Its role defaults to `button`; pass `role` and `aria-*` props for other roles and states.
 */
export function TouchTarget({
  label,
  bounds,
  onActivate,
  adjustment,
  style,
  ...viewProps
}: TouchTargetProps): ReactNode {
  return (
    <Animated.View
      // iOS does not map `role="slider"` to its adjustable trait.
      accessibilityRole={adjustment ? 'adjustable' : 'button'}
      aria-label={label}
      {...getActionProps({
        activate: onActivate,
        ...(adjustment && { increment: adjustment.onIncrement, decrement: adjustment.onDecrement }),
      })}
      {...viewProps}
      style={[getRectStyle(bounds), style]}
    />
  );
}

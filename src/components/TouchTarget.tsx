import type { ReactNode } from 'react';
import type { AccessibilityActionEvent, AccessibilityProps, ViewProps } from 'react-native';
import Animated, { type AnimatedProps } from 'react-native-reanimated';
import { getRectStyle, type Rect } from '../layout/geometry';
import { getActivationProps } from '../touch/getActivationProps';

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
      role="button"
      aria-label={label}
      {...getActivationProps(onActivate)}
      {...(adjustment && getAdjustmentProps(adjustment, onActivate))}
      {...viewProps}
      style={[getRectStyle(bounds), style]}
    />
  );
}

function getAdjustmentProps(adjustment: Adjustment, onActivate: () => void): AccessibilityProps {
  const actions: Record<string, () => void> = {
    activate: onActivate,
    increment: adjustment.onIncrement,
    decrement: adjustment.onDecrement,
  };
  return {
    // `role` takes precedence, and iOS does not map its `slider` value to the adjustable trait.
    role: undefined,
    accessibilityRole: 'adjustable',
    accessibilityActions: Object.keys(actions).map((name) => ({ name })),
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      actions[event.nativeEvent.actionName](),
  };
}

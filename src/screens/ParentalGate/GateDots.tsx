import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createEssentialTiming } from '../../animation/essentialTiming';
import { clamp, getDistanceToRect } from '../../layout/geometry';
import { getActionProps } from '../../touch/getActionProps';
import { useTouchGesture } from '../../touch/useTouchGesture';
import { getRaisedStyle } from '../../ui/getRaisedStyle';
import { COLOURS, RADII, SPACING } from '../../ui/tokens';
import { DOT_COUNT, HOLD_DURATION_MS, type GateLock } from './GateLock';

const CONTROL_BOUNDS = { x: 0, y: 0, width: 264, height: 104 };
const DOT_SIZE = 52;
const DOT_INDICES = Array.from({ length: DOT_COUNT }, (_, index) => index);
// The fill is the only feedback on the hold, so it also runs with reduced motion.
const FILL_TIMING = createEssentialTiming(HOLD_DURATION_MS);

interface GateDotsProps {
  lock: GateLock;
  isHolding: boolean;
  /** Called by a screen reader or a switch, which cannot hold. */
  onActivate(): void;
}

export function GateDots({ lock, isHolding, onActivate }: GateDotsProps): ReactNode {
  const { t } = useTranslation();
  const filledDotCount = useSharedValue(0);
  const gesture = useTouchGesture({
    onPointerDown: () => lock.pressDots(),
    onPointerMove(pointer) {
      if (getDistanceToRect(pointer, CONTROL_BOUNDS) > 0) lock.interruptHold();
    },
    onPointerEnd: () => lock.releaseDots(),
  });

  useEffect(() => {
    filledDotCount.set(isHolding ? withTiming(DOT_COUNT, FILL_TIMING) : 0);
  }, [filledDotCount, isHolding]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="gate-dots"
        role="button"
        aria-label={t('parents.gate.dotsLabel')}
        accessibilityHint={t('parents.gate.dotsHint')}
        collapsable={false}
        {...getActionProps({ activate: onActivate })}
        style={[styles.control, getRaisedStyle(COLOURS.paper, COLOURS.edge, isHolding)]}
      >
        {DOT_INDICES.map((index) => (
          <Dot key={index} index={index} filledDotCount={filledDotCount} />
        ))}
      </View>
    </GestureDetector>
  );
}

function Dot({
  index,
  filledDotCount,
}: {
  index: number;
  filledDotCount: SharedValue<number>;
}): ReactNode {
  const fillStyle = useAnimatedStyle(() => {
    const progress = clamp(filledDotCount.get() - index, 0, 1);
    return { opacity: progress > 0 ? 1 : 0, transform: [{ scale: progress }] };
  });
  return (
    <View style={styles.dot}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    width: CONTROL_BOUNDS.width,
    height: CONTROL_BOUNDS.height,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLOURS.primary,
    backgroundColor: COLOURS.recess,
    pointerEvents: 'none',
  },
  fill: { flex: 1, margin: -1, borderRadius: RADII.pill, backgroundColor: COLOURS.primary },
});

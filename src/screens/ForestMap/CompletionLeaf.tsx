import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { sharedSprites } from '../../assets/images/shared';
import { Sprite } from '../../components/Sprite';
import { useIsSceneRunning } from '../../guidance/GuidanceContext';
import { getRectStyle } from '../../layout/geometry';
import { FADE_DURATION_MS } from '../../ui/tokens';
import type { StopLayout } from './mapLayout';

const GROWTH_TIMING = { duration: 1100, easing: Easing.out(Easing.back(2.4)) };
const INITIAL_SCALE = 0.1;
const INITIAL_ANGLE_DEGREES = -50;

export function CompletionLeaf({ stop, isNew }: { stop: StopLayout; isNew: boolean }): ReactNode {
  const isSceneRunning = useIsSceneRunning();
  const growth = useSharedValue(isNew ? INITIAL_SCALE : 1);

  useEffect(() => {
    if (isNew && isSceneRunning)
      growth.set(withDelay(FADE_DURATION_MS, withTiming(1, GROWTH_TIMING)));
  }, [growth, isNew, isSceneRunning]);

  const growthStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: growth.get() },
      { rotate: `${INITIAL_ANGLE_DEGREES * (1 - growth.get())}deg` },
    ],
  }));

  return (
    <Animated.View
      testID={`completion-leaf-${stop.gameId}`}
      style={[getRectStyle(stop.leaf), styles.leaf, growthStyle]}
    >
      <Sprite asset={sharedSprites.leaf} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ leaf: { transformOrigin: 'left bottom' } });

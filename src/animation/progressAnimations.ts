import { useCallback, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** Returns a value that runs from 0 to 1 once `hasStarted` is true. `timing` must be a constant. */
export function useOneShotProgress(
  timing: WithTimingConfig,
  hasStarted = true,
): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!hasStarted) return undefined;
    progress.set(withTiming(1, timing));
    return () => cancelAnimation(progress);
  }, [progress, timing, hasStarted]);
  return progress;
}

/**
 * Returns a value that rests at 1, and a function that runs it linearly from 0 to 1. It also runs
 * with reduced motion, because it times labels: a caller that derives movement from it must check.
 */
export function useReplayableProgress(durationMs: number): [SharedValue<number>, () => void] {
  const progress = useSharedValue(1);
  const replay = useCallback(() => {
    progress.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: durationMs, easing: Easing.linear }),
      ),
    );
  }, [progress, durationMs]);
  return [progress, replay];
}

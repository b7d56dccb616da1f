import { useCallback } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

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

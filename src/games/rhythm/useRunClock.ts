import { useEffect, useMemo } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createEssentialTiming } from '../../animation/essentialTiming';
import { BEFORE_RUN_TIME_MS, CROUCH_DURATION_MS } from './hopRules';

/** A frame reaches the screen one refresh after it is computed, so the clock runs that far ahead. */
const DISPLAY_LATENCY_MS = 16;

export interface RunClock {
  /** The time after the run's first note, advanced on the UI thread. */
  timeMs: SharedValue<number>;
  runFrom(positionMs: number): void;
  reset(): void;
}

export function useRunClock(runDurationMs: number): RunClock {
  const timeMs = useSharedValue(BEFORE_RUN_TIME_MS);
  useEffect(() => () => cancelAnimation(timeMs), [timeMs]);

  return useMemo(() => {
    const endTimeMs = runDurationMs + CROUCH_DURATION_MS;
    return {
      timeMs,
      runFrom(positionMs) {
        const startTimeMs = positionMs + DISPLAY_LATENCY_MS;
        // Assigning a number first also keeps withTiming from continuing the previous timeline.
        timeMs.set(startTimeMs);
        const timing = createEssentialTiming(Math.max(endTimeMs - startTimeMs, 0));
        timeMs.set(withTiming(endTimeMs, timing));
      },
      reset: () => timeMs.set(BEFORE_RUN_TIME_MS),
    };
  }, [timeMs, runDurationMs]);
}

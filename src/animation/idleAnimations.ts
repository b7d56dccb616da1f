import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { computeSpreadFraction } from '../layout/computeSpreadFraction';

/** The fraction by which a breath increases a character's height. */
export const BREATH_AMPLITUDE = 0.02;
const BREATH_DURATION_MS = 1700;
const BLINK_DURATION_MS = 140;
const BLINK_PERIOD_MS = 3800;

/** Returns a delay that spreads characters with consecutive indices over `periodMs`. */
function getStaggerMs(characterIndex: number, periodMs: number): number {
  return computeSpreadFraction(characterIndex) * periodMs;
}

/** Returns a value that eases from 0 to 1 and back forever. It stays at 0 with reduced motion. */
export function useOscillation(
  characterIndex = 0,
  durationMs = BREATH_DURATION_MS,
): SharedValue<number> {
  const progress = useSharedValue(0);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (isReducedMotion) return undefined;
    const swing = withTiming(1, { duration: durationMs, easing: Easing.inOut(Easing.sin) });
    progress.set(withDelay(getStaggerMs(characterIndex, durationMs), withRepeat(swing, -1, true)));
    return () => cancelAnimation(progress);
  }, [progress, isReducedMotion, characterIndex, durationMs]);

  return progress;
}

/** Returns the opacity of a character's closed eyelids: 1 for an instant every few seconds. */
export function useBlink(characterIndex = 0): SharedValue<number> {
  const opacity = useSharedValue(0);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (isReducedMotion) return undefined;
    // Timers rather than an animation: nothing runs on the frames between two blinks.
    const closeEyes = (): void => {
      opacity.set(1);
      timer = setTimeout(openEyes, BLINK_DURATION_MS);
    };
    const openEyes = (): void => {
      opacity.set(0);
      timer = setTimeout(closeEyes, BLINK_PERIOD_MS);
    };
    let timer = setTimeout(closeEyes, getStaggerMs(characterIndex + 1, BLINK_PERIOD_MS));
    return () => clearTimeout(timer);
  }, [opacity, isReducedMotion, characterIndex]);

  return opacity;
}

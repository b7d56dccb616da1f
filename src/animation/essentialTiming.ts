import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const EASE_IN_OUT = Easing.inOut(Easing.quad);

/** For an animation that conveys information, and so also runs with reduced motion. */
export function createEssentialTiming(
  durationMs: number,
  easing: WithTimingConfig['easing'] = Easing.linear,
): WithTimingConfig {
  return { duration: durationMs, easing, reduceMotion: ReduceMotion.Never };
}

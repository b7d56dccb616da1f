import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

/** For movement that carries the lesson, which reduced motion keeps. */
export function createLessonTiming(
  durationMs: number,
  easing: WithTimingConfig['easing'] = Easing.linear,
): WithTimingConfig {
  return { duration: durationMs, easing, reduceMotion: ReduceMotion.Never };
}

import {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { FADE_TIMING } from './fadeTiming';

/** Returns the style that fades a view in while `isVisible`, and out otherwise. */
export function useFadeStyle(
  isVisible: boolean,
  fadeInTiming: WithTimingConfig = FADE_TIMING,
): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  return useAnimatedStyle<{ opacity: number }>(() => ({
    opacity: isVisible ? withTiming(1, fadeInTiming) : withTiming(0, FADE_TIMING),
  }));
}

/** Returns a value that eases to 1 while `isActive`, and to 0 otherwise, at the speed of a fade. */
export function useFadeAmount(isActive: boolean): DerivedValue<number> {
  return useDerivedValue<number>(() => withTiming(isActive ? 1 : 0, FADE_TIMING));
}

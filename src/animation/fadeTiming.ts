import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';
import { EASING_CONTROL_POINTS, FADE_DURATION_MS } from '../ui/tokens';

/** The interface's cross-fade. A fade is not movement, so reduced motion keeps it. */
export const FADE_TIMING: WithTimingConfig = {
  duration: FADE_DURATION_MS,
  easing: Easing.bezier(...EASING_CONTROL_POINTS),
  reduceMotion: ReduceMotion.Never,
};

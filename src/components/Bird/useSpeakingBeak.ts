import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSpokenLine } from '../../guidance/GuidanceContext';

/** The beak opens and closes at most three times a second. */
const BEAK_TOGGLE_INTERVAL_MS = 170;

/** Returns a `singAmount` that opens and closes the beak while the narrator speaks. */
export function useSpeakingBeak(): SharedValue<number> {
  const singAmount = useSharedValue(0);
  const isSpeaking = useSpokenLine() !== null;
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (!isSpeaking || isReducedMotion) return undefined;
    let isOpen = false;
    const timer = setInterval(() => {
      isOpen = !isOpen;
      singAmount.set(isOpen ? 1 : 0);
    }, BEAK_TOGGLE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      singAmount.set(0);
    };
  }, [singAmount, isSpeaking, isReducedMotion]);

  return singAmount;
}

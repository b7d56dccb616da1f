import { useEffect, type ReactNode } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import type { RevealedOptionProps } from '../../exercises/exerciseDefinition';
import { TempoCue } from './TempoCue';

/** The snail or the swallow behind a music box. It moves at the rate of its excerpt. */
export function RevealedTempo({ sound, pole, size, isSounding }: RevealedOptionProps): ReactNode {
  const phase = useSharedValue(0);
  const emphasis = useDerivedValue<number>(() => withTiming(isSounding ? 1 : 0, FADE_TIMING));
  const periodMs = 1000 / (sound.rate ?? 1);

  useEffect(() => {
    if (!isSounding) return undefined;
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase, isSounding, periodMs]);

  return (
    <TempoCue
      tempo={pole === 'more' ? 'fast' : 'slow'}
      bounds={{ x: size * 0.14, y: size * 0.12, width: size * 0.72, height: size * 0.72 }}
      emphasis={emphasis}
      phase={phase}
    />
  );
}

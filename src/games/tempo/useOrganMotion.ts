import { useMemo } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { DRAWN_ANGLES } from './artGeometry';
import { NOMINAL_ANGULAR_SPEED, type TempoRange } from './tempoRules';

/** The values that animate the scene on the UI thread. Referentially stable. */
export interface OrganMotion {
  crankAngle: SharedValue<number>;
  /** The song's playback rate, or 0 while it is paused. */
  rate: SharedValue<number>;
  /** Null while the song is paused. */
  tempo: SharedValue<TempoRange | null>;
  /** Seconds of song played, which drive the decoration. It stays at 0 with reduced motion. */
  songTime: SharedValue<number>;
  /** True while any finger is on the scene. */
  isTouched: SharedValue<boolean>;
  /** True while the crank turns without a finger. */
  isAutomatic: SharedValue<boolean>;
}

export function useOrganMotion(): OrganMotion {
  const crankAngle = useSharedValue(DRAWN_ANGLES.crank);
  const rate = useSharedValue(0);
  const tempo = useSharedValue<TempoRange | null>(null);
  const songTime = useSharedValue(0);
  const isTouched = useSharedValue(false);
  const isAutomatic = useSharedValue(false);
  const isReducedMotion = useReducedMotion();

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const songSeconds = (rate.get() * (timeSincePreviousFrame ?? 0)) / 1000;
    if (songSeconds === 0) return;
    if (!isReducedMotion) songTime.set(songTime.get() + songSeconds);
    if (isAutomatic.get()) crankAngle.set(crankAngle.get() + songSeconds * NOMINAL_ANGULAR_SPEED);
  });

  return useMemo(
    () => ({ crankAngle, rate, tempo, songTime, isTouched, isAutomatic }),
    [crankAngle, rate, tempo, songTime, isTouched, isAutomatic],
  );
}

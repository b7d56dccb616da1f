import { useEffect, type ReactNode } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useFadeAmount } from '../../animation/fadeAnimations';
import { tempoSprites } from '../../assets/images/tempo';
import { Sprite } from '../../components/Sprite';
import type { RevealedOptionProps } from '../../exercises/exerciseDefinition';
import { TempoCue } from './TempoCue';

/** As fractions of the music box's side. */
const STAGE = { x: 0.31, y: 0.47, size: 0.38 };

/** The open music box, with the snail or the swallow, which moves at the rate of its excerpt. */
export function RevealedTempo({ sound, pole, size, isSounding }: RevealedOptionProps): ReactNode {
  const phase = useSharedValue(0);
  const emphasis = useFadeAmount(isSounding);
  const periodMs = 1000 / (sound.rate ?? 1);
  const stageSize = size * STAGE.size;

  useEffect(() => {
    if (!isSounding) return undefined;
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase, isSounding, periodMs]);

  return (
    <>
      <Sprite asset={tempoSprites.openMusicBox} />
      <TempoCue
        tempo={pole === 'more' ? 'fast' : 'slow'}
        bounds={{ x: size * STAGE.x, y: size * STAGE.y, width: stageSize, height: stageSize }}
        emphasis={emphasis}
        phase={phase}
      />
    </>
  );
}

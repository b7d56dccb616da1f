import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useFadeAmount } from '../../animation/fadeAnimations';
import { useOscillation } from '../../animation/idleAnimations';
import { rhythmSprites } from '../../assets/images/rhythm';
import { Sprite } from '../../components/Sprite';
import { TouchTarget } from '../../components/TouchTarget';
import { createCentredRect, type Rect } from '../../layout/geometry';
import { BEAT_DURATION_MS, RACE_DURATION_MS } from '../../music/noteValues';
import { GrowingView } from './GrowingView';

const WAVE_DURATION_MS = 900;
const WAVE_SHRINKAGE = 0.07;
/** During a race, the cloth is lowered by this fraction of the flag's height, and shrinks. */
const LOWERING_RATIO = 0.1;
const LOWERED_SHRINKAGE = 0.4;
const GLOW_SIZE_RATIO = 1.36;
const DRUM_PULSE_SCALE = 0.14;

interface StartFlagProps {
  bounds: Rect;
  raceTimeMs: SharedValue<number>;
  isRunning: boolean;
  onStart(): void;
}

/** The flag that starts the race, and the drum that shows its click. */
export function StartFlag({ bounds, raceTimeMs, isRunning, onStart }: StartFlagProps): ReactNode {
  const { t } = useTranslation();
  const wave = useOscillation(0, WAVE_DURATION_MS);
  const lowering = useFadeAmount(isRunning);
  const loweringDistance = bounds.height * LOWERING_RATIO;

  const glowBounds = createCentredRect(
    { x: bounds.width * 0.54, y: bounds.height * 0.42 },
    bounds.width * GLOW_SIZE_RATIO,
  );

  const clothStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: loweringDistance * lowering.get() },
      { scale: 1 - LOWERED_SHRINKAGE * lowering.get() },
      { scaleX: 1 - WAVE_SHRINKAGE * wave.get() },
    ],
  }));
  const drumStyle = useAnimatedStyle(() => {
    const timeMs = raceTimeMs.get();
    const isClicking = timeMs >= 0 && timeMs < RACE_DURATION_MS;
    const beatProgress = isClicking ? (timeMs / BEAT_DURATION_MS) % 1 : 1;
    return { transform: [{ scale: 1 + DRUM_PULSE_SCALE * (1 - beatProgress) ** 3 }] };
  });

  return (
    <TouchTarget
      testID="start-flag"
      label={t('rhythm.startRace')}
      aria-disabled={isRunning}
      bounds={bounds}
      onActivate={onStart}
    >
      <GrowingView bounds={glowBounds} isVisible={!isRunning}>
        <Sprite asset={rhythmSprites.glow} />
      </GrowingView>
      <Sprite asset={rhythmSprites.flagStand} />
      <Animated.View style={[styles.cloth, clothStyle]}>
        <Sprite asset={rhythmSprites.flagCloth} />
      </Animated.View>
      <Animated.View style={[styles.drum, drumStyle]}>
        <Sprite asset={rhythmSprites.drum} />
      </Animated.View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  cloth: { ...StyleSheet.absoluteFill, transformOrigin: '12% 36%' },
  drum: { ...StyleSheet.absoluteFill, transformOrigin: '42% 97%' },
});

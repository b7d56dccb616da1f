import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { createEssentialTiming } from '../../animation/essentialTiming';
import { useOneShotProgress } from '../../animation/progressAnimations';
import { dynamicsSprites } from '../../assets/images/dynamics';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { NoteLabel } from '../../components/NoteLabel';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { WordLabel } from '../../components/WordLabel';
import { createCentredRect, getRectStyle } from '../../layout/geometry';
import type { Dynamic } from '../../music/dynamics';
import { POP_DURATION_MS, type Bubble } from './bubbleRules';

/** The spray's final size, relative to its bubble: a loud burst is larger out of proportion. */
const SPRAY_SCALES: Record<Dynamic, number> = { p: 1.6, mf: 2, f: 2.4 };
const SOUND_WAVES: Record<Dynamic, SpriteAsset> = {
  p: dynamicsSprites.pianoWaves,
  mf: dynamicsSprites.mezzoForteWaves,
  f: dynamicsSprites.forteWaves,
};
const CUE_SIZE = 170;
const POP_TIMING = createEssentialTiming(POP_DURATION_MS);
/** The exponent of the spray's ease-out. */
const EXPANSION_EXPONENT = 8;
// Fractions of the pop's progress.
const SPRAY_FADE_KEYFRAMES = [0.25, 0.6];
const CUE_FADE_KEYFRAMES = [0, 0.06, 0.8, 1];

/** The spray of a popped bubble, then its note and its dynamic. It is hidden until the pop. */
export function BubbleBurst({ bubble, diameter }: { bubble: Bubble; diameter: number }): ReactNode {
  const { t } = useTranslation();
  const { controlScale } = useSceneFrame();
  const { note, size } = bubble;
  const isPopped = bubble.popTimeMs !== null;
  const progress = useOneShotProgress(POP_TIMING, isPopped);

  const finalScale = SPRAY_SCALES[size];
  const sprayStyle = useAnimatedStyle(() => {
    const expansion = 1 - (1 - progress.get()) ** EXPANSION_EXPONENT;
    return {
      opacity: interpolate(progress.get(), SPRAY_FADE_KEYFRAMES, [1, 0], 'clamp'),
      transform: [{ scale: interpolate(expansion, [0, 1], [1 / finalScale, 1]) }],
    };
  });
  const cueStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), CUE_FADE_KEYFRAMES, [0, 1, 1, 0]),
  }));

  const centre = { x: diameter / 2, y: diameter / 2 };
  const sprayBounds = createCentredRect(centre, diameter * finalScale);
  const cueBounds = createCentredRect(centre, CUE_SIZE * controlScale);
  return (
    <View aria-hidden style={[styles.burst, { opacity: isPopped ? 1 : 0 }]}>
      <Animated.View style={[getRectStyle(sprayBounds), sprayStyle]}>
        <Sprite asset={dynamicsSprites[`burst${note}`]} />
      </Animated.View>
      <Animated.View style={[getRectStyle(cueBounds), styles.cue, cueStyle]}>
        <Sprite asset={SOUND_WAVES[size]} />
        <NoteLabel note={note} />
        <View style={styles.word}>
          <WordLabel text={t(`music.dynamics.${size}`)} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cue: { justifyContent: 'center' },
  word: { position: 'absolute', top: '66%', left: 0, right: 0 },
});

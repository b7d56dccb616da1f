import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useBlink } from '../../animation/idleAnimations';
import { tempoSprites } from '../../assets/images/tempo';
import { Breathing } from '../../components/Breathing';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import { getRectStyle, type Rect } from '../../layout/geometry';
import { NOTE_COLOURS } from '../../music/noteColours';

const EMPHASIS_GROWTH = 0.22;

/** `travel` is the amplitude of the animal's movement, as fractions of its size. */
const CUES = {
  slow: {
    asset: tempoSprites.snail,
    eyelids: tempoSprites.snailEyelids,
    characterIndex: 1,
    colour: NOTE_COLOURS.A4,
    travel: { x: 0.04, y: 0 },
  },
  fast: {
    asset: tempoSprites.swallow,
    eyelids: tempoSprites.swallowEyelids,
    characterIndex: 2,
    colour: NOTE_COLOURS.C4,
    travel: { x: 0.02, y: 0.06 },
  },
};

interface TempoCueProps {
  tempo: keyof typeof CUES;
  /** The animal's square. Its word is just below. */
  bounds: Rect;
  /** From 0 (at rest) to 1 (larger, and moving). */
  emphasis: DerivedValue<number>;
  /** The animal moves back and forth once per unit. */
  phase: DerivedValue<number>;
}

/** The snail that stands for « lent », or the swallow that stands for « vite ». */
export function TempoCue({ tempo, bounds, emphasis, phase }: TempoCueProps): ReactNode {
  const { t } = useTranslation();
  const { asset, eyelids, characterIndex, colour, travel } = CUES[tempo];
  const blink = useBlink(characterIndex);
  const size = bounds.width;

  const animalStyle = useAnimatedStyle(() => {
    const offset = emphasis.get() * size * Math.sin(2 * Math.PI * phase.get());
    return {
      transform: [
        { translateX: offset * travel.x },
        { translateY: offset * travel.y },
        { scale: 1 + EMPHASIS_GROWTH * emphasis.get() },
      ],
    };
  });
  const wordStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + EMPHASIS_GROWTH * emphasis.get() }],
  }));

  return (
    <View style={getRectStyle(bounds)}>
      <View style={styles.glow}>
        <PoseLayer asset={tempoSprites.glow} opacity={emphasis} />
      </View>
      <Animated.View style={[styles.animal, animalStyle]}>
        <Breathing characterIndex={characterIndex}>
          <Sprite asset={asset} />
          <PoseLayer asset={eyelids} opacity={blink} />
        </Breathing>
      </Animated.View>
      <Animated.View style={[styles.word, wordStyle]}>
        <WordLabel
          text={t(`tempo.speeds.${tempo}`)}
          surfaceColour={colour.tint}
          inkColour={colour.ink}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', left: '-30%', top: '-35%', width: '160%', height: '160%' },
  animal: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom' },
  word: { position: 'absolute', left: '-50%', right: '-50%', top: '97%' },
});

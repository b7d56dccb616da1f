import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { pitchSprites } from '../../assets/images/pitch';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import { getRectStyle, type Rect } from '../../layout/geometry';
import { COLOURS } from '../../ui/tokens';
import { PITCH_CONCEPTS, type PitchConcept } from './PitchController';

const FADE_KEYFRAMES = [0.88, 1];

interface PitchCueProps {
  concept: PitchConcept;
  bounds: Rect;
  /** Runs from 0 to 1 while the cue is shown. */
  progress: DerivedValue<number>;
}

/** A picture and a word for what the child just did. Every picture stays mounted. */
export function PitchCue({ concept, bounds, progress }: PitchCueProps): ReactNode {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), FADE_KEYFRAMES, [1, 0], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[styles.card, getRectStyle(bounds), fadeStyle]}>
      <Sprite asset={pitchSprites.cuePaper} />
      {PITCH_CONCEPTS.map((name) => (
        <View key={name} style={[styles.picture, name !== concept && styles.hidden]}>
          <Sprite asset={pitchSprites[`${name}Cue`]} />
        </View>
      ))}
      <View style={styles.word}>
        <WordLabel text={t(`pitch.concepts.${concept}`)} surfaceColour={COLOURS.accent} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { transform: [{ rotate: '-4deg' }], pointerEvents: 'none' },
  picture: { position: 'absolute', left: '10%', top: '7%', width: '80%', height: '80%' },
  hidden: { opacity: 0 },
  word: { position: 'absolute', top: '87%', left: '-25%', right: '-25%' },
});

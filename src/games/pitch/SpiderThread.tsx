import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { pitchSprites } from '../../assets/images/pitch';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, getRectStyle } from '../../layout/geometry';
import { NOTE_COLOURS } from '../../music/noteColours';
import { NOTES, type Note } from '../../music/notes';
import { SILK_COLOUR } from './pitchArt';
import { getStepCentre, getStepY, type PitchLayout } from './pitchLayout';
import { TOP_STEP } from './pitchSteps';

const VIBRATION_CYCLE_COUNT = 7;
const VIBRATION_AMPLITUDE = 4;
/** Fractions of a note's progress. */
const ENVELOPE_FADE_KEYFRAMES = [0.5, 0.9];
const ENVELOPE_FINAL_SCALE = 0.2;
/** The blur of a vibrating string: two nested pairs of arcs, in a 100 × 1000 view box. */
const VIBRATION_PATH = 'M50 0Q140 500 50 1000Q-40 500 50 0M50 0Q100 500 50 1000Q0 500 50 0';

interface SpiderThreadProps {
  layout: PitchLayout;
  spiderIndex: number;
  note: Note;
  /** Runs from 0 to 1 after each note. */
  noteProgress: DerivedValue<number>;
}

/** A silk thread with one dewdrop per step. It vibrates like a plucked string. */
export function SpiderThread({
  layout,
  spiderIndex,
  note,
  noteProgress,
}: SpiderThreadProps): ReactNode {
  const { threadAnchorY, threadLength, spiderSize } = layout;
  const end = getStepCentre(layout, spiderIndex, 0);
  const width = spiderSize * 0.44;
  const height = end.y - threadAnchorY;
  const silkWidth = Math.max(2, spiderSize * 0.014);
  const dewdropSize = Math.min((threadLength / TOP_STEP) * 0.8, spiderSize * 0.2);
  const vibrationAmplitude = useReducedMotion() ? 0 : VIBRATION_AMPLITUDE;

  const vibrationStyle = useAnimatedStyle(() => {
    const progress = noteProgress.get();
    const swing = Math.sin(2 * Math.PI * VIBRATION_CYCLE_COUNT * progress) * (1 - progress) ** 2;
    return { transform: [{ rotate: `${(vibrationAmplitude * swing) / height}rad` }] };
  });
  const envelopeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(noteProgress.get(), ENVELOPE_FADE_KEYFRAMES, [1, 0], 'clamp'),
    transform: [{ scaleX: interpolate(noteProgress.get(), [0, 1], [1, ENVELOPE_FINAL_SCALE]) }],
  }));

  const bounds = { x: end.x - width / 2, y: threadAnchorY, width, height };
  return (
    <Animated.View aria-hidden style={[styles.thread, getRectStyle(bounds), vibrationStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, envelopeStyle]}>
        <Svg width={width} height={height} viewBox="0 0 100 1000" preserveAspectRatio="none">
          <Path
            d={VIBRATION_PATH}
            fill={NOTE_COLOURS[note].tint}
            fillOpacity={0.45}
            stroke={NOTE_COLOURS[note].pigment}
            strokeWidth={5}
          />
        </Svg>
      </Animated.View>
      <View style={[styles.silk, { width: silkWidth, height }]} />
      {NOTES.map((stepNote, step) => {
        const centre = { x: width / 2, y: getStepY(layout, step) - threadAnchorY };
        return (
          <Sprite
            key={stepNote}
            asset={pitchSprites[`dewdrop${stepNote}`]}
            bounds={createCentredRect(centre, dewdropSize)}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  thread: { alignItems: 'center', transformOrigin: 'top', pointerEvents: 'none' },
  silk: { backgroundColor: SILK_COLOUR, boxShadow: '1px 0 0 rgba(84, 132, 152, 0.55)' },
});

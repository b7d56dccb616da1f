import type { ReactNode } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { tempoSprites } from '../../assets/images/tempo';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, getRectStyle } from '../../layout/geometry';
import { ORGAN_GRINDER } from './artGeometry';
import type { OrganMotion } from './useOrganMotion';

// Lengths are in units of the organ grinder's drawing.
const NOTE_SIZE = 120;
const RISE_HEIGHT = 250;
const SWAY_WIDTH = 16;
/** Seconds of song that a note takes to rise. */
const RISE_SECONDS = 2;
const SWAY_RADIANS = 0.2;
const INITIAL_SCALE = 0.5;
// Fractions of the rise.
const FADE_KEYFRAMES = [0, 0.12, 0.75, 1];
const GROWTH_KEYFRAMES = [0, 0.4, 1];
const RISING_NOTES = [
  { asset: tempoSprites.redNote, endOffsetX: -170 },
  { asset: tempoSprites.blueNotes, endOffsetX: 130 },
  { asset: tempoSprites.violetNote, endOffsetX: -50 },
  { asset: tempoSprites.redNote, endOffsetX: 240 },
  { asset: tempoSprites.blueNotes, endOffsetX: -210 },
  { asset: tempoSprites.violetNote, endOffsetX: 70 },
];

interface RisingNotesProps {
  motion: OrganMotion;
  /** Points per drawing unit. */
  scale: number;
}

/** Notes that leave the pipes, as often and as quickly as the song plays. */
export function RisingNotes({ motion: { tempo, songTime }, scale }: RisingNotesProps): ReactNode {
  const opacity = useDerivedValue<number>(() =>
    withTiming(tempo.get() === null ? 0 : 1, FADE_TIMING),
  );
  return RISING_NOTES.map((_note, index) => (
    <RisingNote key={index} index={index} songTime={songTime} opacity={opacity} scale={scale} />
  ));
}

interface RisingNoteProps {
  index: number;
  songTime: SharedValue<number>;
  opacity: DerivedValue<number>;
  scale: number;
}

function RisingNote({ index, songTime, opacity, scale }: RisingNoteProps): ReactNode {
  const { asset, endOffsetX } = RISING_NOTES[index];
  const phaseOffset = index / RISING_NOTES.length;
  const { pipeTops } = ORGAN_GRINDER;
  const start = { x: pipeTops.x * scale, y: pipeTops.y * scale };

  const riseStyle = useAnimatedStyle(() => {
    const progress = (songTime.get() / RISE_SECONDS + phaseOffset) % 1;
    const sway = Math.sin(3 * Math.PI * progress);
    return {
      opacity: opacity.get() * interpolate(progress, FADE_KEYFRAMES, [0, 1, 1, 0]),
      transform: [
        { translateX: (endOffsetX * Math.sqrt(progress) + SWAY_WIDTH * sway) * scale },
        { translateY: -RISE_HEIGHT * progress * scale },
        { rotate: `${SWAY_RADIANS * sway}rad` },
        { scale: interpolate(progress, GROWTH_KEYFRAMES, [INITIAL_SCALE, 1, 1]) },
      ],
    };
  });

  return (
    <Animated.View style={[getRectStyle(createCentredRect(start, NOTE_SIZE * scale)), riseStyle]}>
      <Sprite asset={asset} />
    </Animated.View>
  );
}

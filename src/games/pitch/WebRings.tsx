import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { pitchSprites } from '../../assets/images/pitch';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, type Rect, type Size } from '../../layout/geometry';
import type { Note } from '../../music/notes';

/** From the hub outwards. `radius` is a fraction of the drawing's size. */
const BANDS = [
  { sprite: pitchSprites.webInnerRings, radius: 0.18, dewdropCount: 7 },
  { sprite: pitchSprites.webMiddleRings, radius: 0.27, dewdropCount: 9 },
  { sprite: pitchSprites.webOuterRings, radius: 0.36, dewdropCount: 11 },
];

/** Fractions of the ripple's progress. */
const BAND_DELAY = 0.08;
const RIPPLE_KEYFRAMES = [0, 0.1, 0.24, 0.38, 0.52];
const RIPPLE_SCALES = [1, 1.1, 0.96, 1.03, 1];
/** The dew appears with no fade, so that repeated taps keep it lit instead of flashing it. */
const DEW_FADE_KEYFRAMES = [0.75, 1];

interface WebRingsProps {
  bandIndex: number;
  note: Note;
  webSize: Size;
  rippleProgress: DerivedValue<number>;
}

function listDewdropBounds(bandIndex: number, { width, height }: Size): Rect[] {
  const { radius, dewdropCount } = BANDS[bandIndex];
  return Array.from({ length: dewdropCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + bandIndex / 2)) / dewdropCount;
    const x = width * (0.5 + radius * Math.sin(angle));
    const y = height * (0.5 - radius * Math.cos(angle));
    return createCentredRect({ x, y }, width * 0.05);
  });
}

/** One of the web's three bands. It swells as the ripple passes, and its dew shows one chord note. */
export function WebRings({ bandIndex, note, webSize, rippleProgress }: WebRingsProps): ReactNode {
  const isReducedMotion = useReducedMotion();
  const delay = bandIndex * BAND_DELAY;
  const rippleStyle = useAnimatedStyle(() => {
    const scale = interpolate(
      rippleProgress.get() - delay,
      RIPPLE_KEYFRAMES,
      RIPPLE_SCALES,
      'clamp',
    );
    return { transform: [{ scale: isReducedMotion ? 1 : scale }] };
  });
  const dewStyle = useAnimatedStyle(() => ({
    opacity: interpolate(rippleProgress.get(), DEW_FADE_KEYFRAMES, [1, 0], 'clamp'),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rippleStyle]}>
      <Sprite asset={BANDS[bandIndex].sprite} />
      <Animated.View style={[StyleSheet.absoluteFill, dewStyle]}>
        {listDewdropBounds(bandIndex, webSize).map((bounds, index) => (
          <Sprite key={index} asset={pitchSprites[`dewdrop${note}`]} bounds={bounds} />
        ))}
      </Animated.View>
    </Animated.View>
  );
}

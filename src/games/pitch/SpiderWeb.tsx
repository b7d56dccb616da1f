import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { pitchSprites } from '../../assets/images/pitch';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, getRectStyle, type Rect } from '../../layout/geometry';
import { CHORD_VOICINGS, CHORDS, type Chord } from '../../music/chords';
import { CHORD_EMBLEMS } from './pitchArt';
import { WebRings } from './WebRings';

const EMBLEM_SIZE_RATIO = 0.17;
/** Fractions of the ripple's progress. */
const PULSE_KEYFRAMES = [0, 0.06, 0.3];
const PULSE_SCALES = [1, 1.3, 1];

interface SpiderWebProps {
  bounds: Rect;
  selectedChord: Chord;
  /** Runs from 0 to 1 when the web plays. */
  rippleProgress: DerivedValue<number>;
}

/** The web. Its hub holds the selected chord's emblem, which links it to the chord buttons. */
export function SpiderWeb({ bounds, selectedChord, rippleProgress }: SpiderWebProps): ReactNode {
  const isReducedMotion = useReducedMotion();
  const hub = { x: bounds.width / 2, y: bounds.height / 2 };
  const emblemBounds = createCentredRect(hub, bounds.width * EMBLEM_SIZE_RATIO);
  const emblemStyle = useAnimatedStyle(() => {
    const scale = interpolate(rippleProgress.get(), PULSE_KEYFRAMES, PULSE_SCALES, 'clamp');
    return { transform: [{ scale: isReducedMotion ? 1 : scale }] };
  });

  return (
    <View style={[styles.web, getRectStyle(bounds)]}>
      <Sprite asset={pitchSprites.webShade} />
      <Sprite asset={pitchSprites.webSpokes} />
      {CHORD_VOICINGS[selectedChord].map((note, bandIndex) => (
        <WebRings
          key={bandIndex}
          bandIndex={bandIndex}
          note={note}
          webSize={bounds}
          rippleProgress={rippleProgress}
        />
      ))}
      <Animated.View style={[getRectStyle(emblemBounds), emblemStyle]}>
        {CHORDS.map((chord) => (
          <View
            key={chord}
            style={[StyleSheet.absoluteFill, chord !== selectedChord && styles.hidden]}
          >
            <Sprite asset={CHORD_EMBLEMS[chord]} />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ web: { pointerEvents: 'none' }, hidden: { opacity: 0 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { rhythmSprites } from '../../assets/images/rhythm';
import { Sprite } from '../../components/Sprite';
import { getRectStyle } from '../../layout/geometry';
import { Text } from '../../ui/Text';
import { getHopCount, type Hop } from './hopMotion';
import { getLaneSprite } from './laneSprites';
import { Reveal } from './Reveal';
import type { LaneLayout } from './rhythmLayout';
import { computeSignLayout } from './signLayout';

const NOTE_PULSE_SCALE = 0.35;
const MUTED_NOTE_OPACITY = 0.3;

interface LaneSignProps {
  lane: LaneLayout;
  hop: DerivedValue<Hop>;
  isMuted: boolean;
  isCounted: boolean;
}

/** The lane's note value, which pulses when it sounds, and the number of hops after a race. */
export function LaneSign({ lane, hop, isMuted, isCounted }: LaneSignProps): ReactNode {
  const { t } = useTranslation();
  const { noteValue } = lane;
  const hopCount = getHopCount(noteValue);
  const layout = computeSignLayout(lane);
  const noteStyle = useAnimatedStyle(() => {
    const { pose, flightProgress } = hop.get();
    const isSounding = !isMuted && (pose === 'stretch' || pose === 'land');
    return {
      opacity: isMuted ? MUTED_NOTE_OPACITY : 1,
      transform: [{ scale: isSounding ? 1 + NOTE_PULSE_SCALE * (1 - flightProgress) : 1 }],
    };
  });

  return (
    <>
      <Sprite asset={rhythmSprites.sign} bounds={layout.sign} />
      <Animated.View style={[getRectStyle(layout.note), noteStyle]}>
        <Sprite asset={getLaneSprite(noteValue, 'Note')} />
      </Animated.View>
      <View aria-hidden style={[getRectStyle(layout.word), styles.word]}>
        <Text variant="label" allowFontScaling={false} style={getTextSize(layout.wordFontSize)}>
          {t(`music.noteValues.${noteValue}`)}
        </Text>
      </View>
      <Reveal bounds={layout.rosette} isVisible={isCounted}>
        <Sprite asset={getLaneSprite(noteValue, 'Rosette')} />
        <Text
          testID={`hop-count-${noteValue}`}
          aria-label={t(`rhythm.hopCounts.${noteValue}`, { hopCount })}
          variant="label"
          allowFontScaling={false}
          style={[getTextSize(layout.countFontSize), { marginBottom: layout.rosetteTailHeight }]}
        >
          {hopCount}
        </Text>
      </Reveal>
    </>
  );
}

function getTextSize(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: fontSize * 1.3 };
}

const styles = StyleSheet.create({ word: { alignItems: 'center', justifyContent: 'center' } });

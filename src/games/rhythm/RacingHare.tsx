import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { rhythmSprites } from '../../assets/images/rhythm';
import { Sprite } from '../../components/Sprite';
import { TouchTarget } from '../../components/TouchTarget';
import { createCentredRect, type Point, type Rect } from '../../layout/geometry';
import { Hare } from './Hare';
import { computePosture } from './hareDrawing';
import type { Hop } from './hopMotion';
import { Reveal } from './Reveal';
import type { LaneLayout } from './rhythmLayout';

/** Relative to the forepaws, in user units of the hare's drawing. */
const GLOW = { x: -90, y: -220, size: 680 };
const MUTE_BADGE = { x: -270, y: -330 };
/** Relative to the track's height. */
const MUTE_BADGE_SIZE_RATIO = 0.8;
const MIN_MUTE_BADGE_SIZE = 34;

interface RacingHareProps {
  lane: LaneLayout;
  /** Positions the hare along its lane. */
  raceHop: DerivedValue<Hop>;
  /** Poses the hare: the race's hop, or a hop on the spot between races. */
  visibleHop: DerivedValue<Hop>;
  isMuted: boolean;
  isHighlighted: boolean;
  onToggle(): void;
}

export function RacingHare({
  lane,
  raceHop,
  visibleHop,
  isMuted,
  isHighlighted,
  onToggle,
}: RacingHareProps): ReactNode {
  const { t } = useTranslation();
  const { noteValue, hare, start, hareScale, runLength, track } = lane;
  const runStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: raceHop.get().runProgress * runLength }],
  }));
  const muteBadgeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: isMuted ? computePosture(noteValue, visibleHop.get()).offsetY * hareScale : 0 },
    ],
  }));

  const forepaws = { x: start.x - hare.x, y: start.y - hare.y };
  const createSquare = (offset: Point, size: number): Rect =>
    createCentredRect(
      { x: forepaws.x + offset.x * hareScale, y: forepaws.y + offset.y * hareScale },
      size,
    );
  const muteBadgeSize = Math.max(track.height * MUTE_BADGE_SIZE_RATIO, MIN_MUTE_BADGE_SIZE);

  return (
    <TouchTarget
      testID={`hare-${noteValue}`}
      label={t(`rhythm.hares.${noteValue}`)}
      role="switch"
      aria-checked={!isMuted}
      bounds={hare}
      style={runStyle}
      onActivate={onToggle}
    >
      <Reveal bounds={createSquare(GLOW, GLOW.size * hareScale)} isVisible={isHighlighted}>
        <Sprite asset={rhythmSprites.glow} />
      </Reveal>
      <Hare
        noteValue={noteValue}
        hop={visibleHop}
        forepaws={forepaws}
        scale={hareScale}
        isMuted={isMuted}
      />
      <Animated.View style={[StyleSheet.absoluteFill, muteBadgeStyle]}>
        <Reveal bounds={createSquare(MUTE_BADGE, muteBadgeSize)} isVisible={isMuted}>
          <Sprite asset={rhythmSprites.muteBadge} />
        </Reveal>
      </Animated.View>
    </TouchTarget>
  );
}

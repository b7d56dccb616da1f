import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { rhythmSprites } from '../../assets/images/rhythm';
import { Sprite } from '../../components/Sprite';
import { TouchTarget } from '../../components/TouchTarget';
import { fitRectInside } from '../../layout/fitRect';
import { createCentredRect, getRectStyle, type Point, type Rect } from '../../layout/geometry';
import { GrowingView } from './GrowingView';
import { Hare } from './Hare';
import { computePosture } from './hareDrawing';
import type { Hop } from './hopRules';
import { getLaneSprite } from './laneSprites';
import type { LaneLayout } from './rhythmLayout';

/** Relative to the forepaws, in user units of the hare's drawing. */
const GLOW = { x: -70, y: -220, size: 640 };
/** Above the hare's back: its note while it sounds, or the mute badge. */
const BADGE = { x: -290, y: -380 };
/** Relative to the track's height. */
const BADGE_SIZE_RATIO = 0.8;
const MIN_BADGE_SIZE = 34;
const NOTE_SHRINKAGE = 0.3;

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
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: computePosture(noteValue, visibleHop.get()).offsetY * hareScale }],
  }));
  const noteStyle = useAnimatedStyle(() => {
    const { pose, flightProgress } = visibleHop.get();
    const isSounding = !isMuted && (pose === 'stretch' || pose === 'land');
    return {
      opacity: isSounding ? 1 - flightProgress ** 4 : 0,
      transform: [{ scale: 1 - NOTE_SHRINKAGE * flightProgress }],
    };
  });

  const forepaws = { x: start.x - hare.x, y: start.y - hare.y };
  const createSquare = (offset: Point, size: number): Rect =>
    createCentredRect(
      { x: forepaws.x + offset.x * hareScale, y: forepaws.y + offset.y * hareScale },
      size,
    );
  const badgeSize = Math.max(track.height * BADGE_SIZE_RATIO, MIN_BADGE_SIZE);
  const note = getLaneSprite(noteValue, 'Note');
  const badgeBounds = createSquare(BADGE, badgeSize);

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
      <GrowingView bounds={createSquare(GLOW, GLOW.size * hareScale)} isVisible={isHighlighted}>
        <Sprite asset={rhythmSprites.glow} />
      </GrowingView>
      <Hare
        noteValue={noteValue}
        hop={visibleHop}
        forepaws={forepaws}
        scale={hareScale}
        isMuted={isMuted}
      />
      <Animated.View style={[StyleSheet.absoluteFill, badgeStyle]}>
        <Animated.View
          style={[getRectStyle(fitRectInside(badgeBounds, note.aspectRatio)), noteStyle]}
        >
          <Sprite asset={note} />
        </Animated.View>
        <GrowingView bounds={badgeBounds} isVisible={isMuted}>
          <Sprite asset={rhythmSprites.muteBadge} />
        </GrowingView>
      </Animated.View>
    </TouchTarget>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { tempoSprites } from '../../assets/images/tempo';
import { Sprite } from '../../components/Sprite';
import { getLocalRect, getRectStyle, RADIANS_PER_DEGREE, type Rect } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import { ROPE, SPEED_DIAL } from './artGeometry';
import { RotatingPart } from './RotatingPart';
import { TempoCue } from './TempoCue';
import type { OrganMotion } from './useOrganMotion';

/** The needle is upright at rate 1, and turns by this angle each time the rate doubles. */
const NEEDLE_ANGLE_PER_DOUBLING = 70 * RADIANS_PER_DEGREE;
const NEEDLE_REST_ANGLE = -90 * RADIANS_PER_DEGREE;

// In units of the dial's drawing.
const SNAIL_BOUNDS = { x: 26, y: 70, width: 176, height: 176 };
const SWALLOW_BOUNDS = { x: 544, y: 70, width: 176, height: 176 };

interface SpeedDialProps {
  bounds: Rect;
  motion: OrganMotion;
}

/** A swing that carries the dial, between a snail and a swallow. */
export function SpeedDial({
  bounds,
  motion: { rate, tempo, songTime },
}: SpeedDialProps): ReactNode {
  const scaleRect = (rect: Rect): Rect => mapRect(rect, getLocalRect(bounds), SPEED_DIAL);
  const slowEmphasis = useDerivedValue<number>(() =>
    withTiming(tempo.get() === 'slow' ? 1 : 0, FADE_TIMING),
  );
  const fastEmphasis = useDerivedValue<number>(() =>
    withTiming(tempo.get() === 'fast' ? 1 : 0, FADE_TIMING),
  );
  const needleAngle = useDerivedValue(() =>
    withTiming(
      rate.get() > 0 ? NEEDLE_ANGLE_PER_DOUBLING * Math.log2(rate.get()) : NEEDLE_REST_ANGLE,
      FADE_TIMING,
    ),
  );

  return (
    <View style={getRectStyle(bounds)}>
      <Sprite asset={tempoSprites.dial} />
      {SPEED_DIAL.ropeXs.map((x) => (
        <Sprite
          key={x}
          asset={tempoSprites.rope}
          bounds={scaleRect({ ...ROPE, x: x - ROPE.width / 2, y: SPEED_DIAL.shelfY - ROPE.height })}
        />
      ))}
      <RotatingPart drawing={SPEED_DIAL} pivot={SPEED_DIAL.needleAxis} angle={needleAngle}>
        <Sprite asset={tempoSprites.needle} />
      </RotatingPart>
      <TempoCue
        tempo="slow"
        bounds={scaleRect(SNAIL_BOUNDS)}
        emphasis={slowEmphasis}
        phase={songTime}
      />
      <TempoCue
        tempo="fast"
        bounds={scaleRect(SWALLOW_BOUNDS)}
        emphasis={fastEmphasis}
        phase={songTime}
      />
    </View>
  );
}

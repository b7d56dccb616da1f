import { memo, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Sprite } from '../../components/Sprite';
import { getRectStyle, type Rect } from '../../layout/geometry';
import type { NoteValue } from '../../music/noteValues';
import { computeFootprints } from './footprintLayout';
import type { Hop } from './hopRules';
import { getLaneSprite } from './laneSprites';
import type { LaneLayout } from './rhythmLayout';

interface FootprintsProps {
  lane: LaneLayout;
  raceHop: DerivedValue<Hop>;
}

/** Memoised, so that the render that starts a race skips the 56 footprints. */
export const Footprints = memo(function Footprints({ lane, raceHop }: FootprintsProps): ReactNode {
  // Derived apart from the hop, so that the footprints update per landing and not per frame.
  const landedCount = useDerivedValue(() => raceHop.get().landedCount);
  return computeFootprints(lane).map((bounds, index) => (
    <Footprint
      key={index}
      noteValue={lane.noteValue}
      index={index}
      bounds={bounds}
      landedCount={landedCount}
    />
  ));
});

interface FootprintProps {
  noteValue: NoteValue;
  index: number;
  bounds: Rect;
  landedCount: DerivedValue<number>;
}

function Footprint({ noteValue, index, bounds, landedCount }: FootprintProps): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: index < landedCount.get() ? 1 : 0 }));
  return (
    <Animated.View testID={`footprint-${noteValue}`} style={[getRectStyle(bounds), opacityStyle]}>
      <Sprite asset={getLaneSprite(noteValue, 'Footprint')} />
    </Animated.View>
  );
}

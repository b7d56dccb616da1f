import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { RACE_DURATION_MS } from '../../music/noteValues';
import { Footprints } from './Footprints';
import { HopCountRosette } from './HopCountRosette';
import { computeHop } from './hopRules';
import { PREVIEW_DURATION_MS } from './RacePlayer';
import { RacingHare } from './RacingHare';
import type { LaneLayout } from './rhythmLayout';

interface LaneProps {
  lane: LaneLayout;
  raceTimeMs: SharedValue<number>;
  previewTimeMs: SharedValue<number>;
  isMuted: boolean;
  isHighlighted: boolean;
  isCounted: boolean;
  onToggle(): void;
}

export function Lane({
  lane,
  raceTimeMs,
  previewTimeMs,
  isMuted,
  isHighlighted,
  isCounted,
  onToggle,
}: LaneProps): ReactNode {
  const { noteValue } = lane;
  const raceHop = useDerivedValue(() => computeHop(noteValue, raceTimeMs.get(), RACE_DURATION_MS));
  const visibleHop = useDerivedValue(() =>
    raceHop.get().pose === 'sit'
      ? computeHop(noteValue, previewTimeMs.get(), PREVIEW_DURATION_MS)
      : raceHop.get(),
  );

  return (
    <>
      <HopCountRosette lane={lane} isVisible={isCounted} />
      <RacingHare
        lane={lane}
        raceHop={raceHop}
        visibleHop={visibleHop}
        isMuted={isMuted}
        isHighlighted={isHighlighted}
        onToggle={onToggle}
      />
      <Footprints lane={lane} raceHop={raceHop} />
    </>
  );
}

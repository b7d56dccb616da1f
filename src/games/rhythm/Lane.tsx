import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { RACE_DURATION_MS } from '../../music/noteValues';
import { Footprints } from './Footprints';
import { computeHop } from './hopMotion';
import { LaneSign } from './LaneSign';
import { PREVIEW_DURATION_MS } from './RacePlayer';
import { RacingHare } from './RacingHare';
import type { LaneLayout } from './rhythmLayout';
import { Track } from './Track';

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
      <LaneSign lane={lane} hop={visibleHop} isMuted={isMuted} isCounted={isCounted} />
      <Track lane={lane} />
      <Footprints lane={lane} raceHop={raceHop} />
      <RacingHare
        lane={lane}
        raceHop={raceHop}
        visibleHop={visibleHop}
        isMuted={isMuted}
        isHighlighted={isHighlighted}
        onToggle={onToggle}
      />
    </>
  );
}

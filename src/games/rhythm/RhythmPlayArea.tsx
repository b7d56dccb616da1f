import { useMemo, type ReactNode } from 'react';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { TouchSurface } from '../../components/TouchSurface';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { getCentre, type Point } from '../../layout/geometry';
import { Course } from './Course';
import { Lane } from './Lane';
import { LaneSign } from './LaneSign';
import { computeRhythmLayout, findRhythmTarget, getHareBounds } from './rhythmLayout';
import { StartFlag } from './StartFlag';
import { useExplanation } from './useExplanation';
import { useRace } from './useRace';

export function RhythmPlayArea(): ReactNode {
  const frame = useSceneFrame();
  const layout = useMemo(() => computeRhythmLayout(frame), [frame]);
  const race = useRace();
  const isFinished = race.phase === 'finished';
  const explanation = useExplanation(isFinished, race.hasToggledLane);

  useHintGesture(() => {
    const flagTap = [getCentre(layout.startFlag)];
    const hareTap = [getCentre(getHareBounds(layout.lanes[1], race.getTime()))];
    return isFinished && !race.hasToggledLane ? [hareTap, flagTap] : [flagTap];
  });

  const handlePointerDown = (point: Point): void => {
    const target = findRhythmTarget(layout, point, race.getTime());
    if (target === 'startFlag') race.start();
    else if (target) race.toggleLane(target);
  };

  return (
    <TouchSurface onPointerDown={handlePointerDown}>
      <Course lanes={layout.lanes} />
      <StartFlag
        bounds={layout.startFlag}
        raceTimeMs={race.timeMs}
        isRunning={race.phase === 'running'}
        onStart={race.start}
      />
      {layout.lanes.map((lane) => (
        <Lane
          key={lane.noteValue}
          lane={lane}
          raceTimeMs={race.timeMs}
          previewTimeMs={race.previewClocks[lane.noteValue].timeMs}
          isMuted={!race.audibleLanes.includes(lane.noteValue)}
          isHighlighted={explanation.highlightedLane === lane.noteValue}
          isCounted={explanation.countedLanes.includes(lane.noteValue)}
          onToggle={() => race.toggleLane(lane.noteValue)}
        />
      ))}
      {layout.lanes.map((lane) => (
        <LaneSign key={lane.noteValue} lane={lane} />
      ))}
      <CompanionBird bounds={layout.companion} />
    </TouchSurface>
  );
}

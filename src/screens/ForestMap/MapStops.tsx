import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { PressFeedback } from '../../components/SnapScroll/PressFeedback';
import { TouchTarget } from '../../components/TouchTarget';
import { useVisitedGameIds } from '../../context/storeHooks';
import { useLastGameId } from '../../navigation/LastGameContext';
import { CompletionLeaf } from './CompletionLeaf';
import type { StopLayout } from './mapLayout';
import { isInRange, type MountedRange } from './parallax';
import { usePreviousLeaves } from './ShownLeavesContext';
import { StopArt } from './StopArt';

interface MapStopsProps {
  stops: readonly StopLayout[];
  range: MountedRange;
  pressedIndex: SharedValue<number | null>;
  onSelect(stopIndex: number): void;
}

/** All six targets stay mounted for screen readers; only the nearby ones have their art. */
export function MapStops({ stops, range, pressedIndex, onSelect }: MapStopsProps): ReactNode {
  const { t } = useTranslation();
  const visitedGameIds = useVisitedGameIds();
  const previousLeaves = usePreviousLeaves(visitedGameIds);
  const lastGameId = useLastGameId();

  return stops.map((stop, index) => {
    const name = t(`forest.stops.${stop.gameId}`);
    const isVisited = visitedGameIds.includes(stop.gameId);
    const isLeafNew = stop.gameId === lastGameId && !previousLeaves.includes(stop.gameId);
    return (
      <TouchTarget
        key={stop.gameId}
        testID={`map-stop-${stop.gameId}`}
        label={isVisited ? t('forest.visitedStop', { stop: name }) : name}
        bounds={stop.bounds}
        onActivate={() => onSelect(index)}
      >
        <PressFeedback targetIndex={index} pressedIndex={pressedIndex}>
          {isInRange(stop.bounds, range) && <StopArt stop={stop} />}
          {isVisited && <CompletionLeaf stop={stop} isNew={isLeafNew} />}
        </PressFeedback>
      </TouchTarget>
    );
  });
}

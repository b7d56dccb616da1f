import { useMemo, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { findHintPoint } from '../../components/SnapScroll/findHintPoint';
import { SnapScrollView } from '../../components/SnapScroll/SnapScrollView';
import { useSnapScroll } from '../../components/SnapScroll/useSnapScroll';
import { useSceneFrame } from '../../components/useSceneFrame';
import { GAME_IDS } from '../../games/gameIds';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { useLastGameId } from '../../navigation/LastGameContext';
import { useChildNavigation } from '../../navigation/useChildNavigation';
import type { VisibleRange } from './birdWalk';
import { computeMapLayout, getBirdWaitingX, getBirdX } from './mapLayout';
import { MapStops } from './MapStops';
import { BackScenery, FrontScenery, PathScenery } from './Scenery';
import { useBirdWalk } from './useBirdWalk';
import { useMountedRange } from './useMountedRange';
import { WalkingBird } from './WalkingBird';

/** The scrolling panorama, with its six stops and the bird. */
export function Panorama(): ReactNode {
  const frame = useSceneFrame();
  const layout = useMemo(() => computeMapLayout(frame), [frame]);
  const { scale, stops, snapOffsets } = layout;
  const { canNavigate, openGame } = useChildNavigation();
  const lastGameId = useLastGameId();
  const initialIndex = lastGameId ? GAME_IDS.indexOf(lastGameId) : 0;

  const getVisibleRange = (scrollOffset: number): VisibleRange => ({
    left: scrollOffset / scale,
    right: (scrollOffset + frame.width) / scale,
  });
  const { motion, walkToStop, followScroll } = useBirdWalk(
    lastGameId ? getBirdX(initialIndex) : getBirdWaitingX(initialIndex),
    (stopIndex) => openGame(GAME_IDS[stopIndex]),
  );
  const scroll = useSnapScroll(snapOffsets, initialIndex, (stopIndex) =>
    followScroll(stopIndex, getVisibleRange(snapOffsets[stopIndex])),
  );
  const { offset } = scroll;
  const range = useMountedRange(offset, snapOffsets[initialIndex], scale);
  const pressedIndex = useSharedValue<number | null>(null);
  useHintGesture(() => [[findHintPoint(stops, offset.get(), frame)]]);

  const selectStop = (stopIndex: number): void => {
    if (!canNavigate()) return;
    walkToStop(stopIndex, getVisibleRange(offset.get()));
    scroll.scrollToIndex(stopIndex);
  };

  return (
    <>
      <BackScenery layout={layout} range={range} offset={offset} />
      <SnapScrollView
        scroll={scroll}
        contentWidth={layout.panorama.width}
        targets={stops}
        pressedIndex={pressedIndex}
        onSelect={selectStop}
      >
        <PathScenery layout={layout} range={range} />
        <MapStops stops={stops} range={range} pressedIndex={pressedIndex} onSelect={selectStop} />
        <WalkingBird layout={layout} motion={motion} />
      </SnapScrollView>
      <FrontScenery layout={layout} range={range} offset={offset} />
    </>
  );
}

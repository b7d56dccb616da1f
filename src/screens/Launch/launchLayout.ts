import type { Rect } from '../../layout/geometry';
import { mapRect, mapRectInside } from '../../layout/mapRect';
import type { SceneFrame } from '../../layout/sceneFrame';

export type LaunchLayout = Record<'title' | 'subtitle' | 'stump' | 'bird' | 'playButton', Rect>;

// Each composition is scaled as a whole to fit the play area.
const PORTRAIT_COMPOSITION = {
  size: { width: 400, height: 630 },
  title: { x: 28, y: -2, width: 350, height: 108 },
  subtitle: { x: 51, y: 104, width: 298, height: 57 },
  stump: { x: 12, y: 162, width: 376, height: 336 },
  playButton: { x: 74, y: 510, width: 252, height: 104 },
};
const LANDSCAPE_COMPOSITION = {
  size: { width: 800, height: 306 },
  title: { x: 404, y: 0, width: 363, height: 112 },
  subtitle: { x: 434, y: 110, width: 298, height: 57 },
  stump: { x: 20, y: -50, width: 392, height: 350 },
  playButton: { x: 457, y: 182, width: 252, height: 104 },
};

/** In the units of stump.svg. */
const STUMP_SIZE = { width: 560, height: 500 };
const BIRD_ON_STUMP = { x: 108, y: 46, width: 286, height: 286 };

export function computeLaunchLayout({ playArea, isPortrait }: SceneFrame): LaunchLayout {
  const composition = isPortrait ? PORTRAIT_COMPOSITION : LANDSCAPE_COMPOSITION;
  const { size } = composition;
  const stump = mapRectInside(composition.stump, playArea, size);
  return {
    stump,
    bird: mapRect(BIRD_ON_STUMP, stump, STUMP_SIZE),
    title: mapRectInside(composition.title, playArea, size),
    subtitle: mapRectInside(composition.subtitle, playArea, size),
    playButton: mapRectInside(composition.playButton, playArea, size),
  };
}

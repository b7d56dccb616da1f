import { createStandingRect, getCentre, type Rect } from '../../layout/geometry';
import { mapRect, mapRectInside } from '../../layout/mapRect';
import type { SceneFrame } from '../../layout/sceneFrame';

export type BedtimeLayout = Record<'nest' | 'bird' | 'message' | 'fox', Rect>;

// Each composition is scaled as a whole to fit the play area.
const PORTRAIT_COMPOSITION = {
  size: { width: 400, height: 560 },
  nest: { x: -450, y: -84, width: 860, height: 430 },
  message: { x: 8, y: 340, width: 384, height: 140 },
};
const LANDSCAPE_COMPOSITION = {
  size: { width: 720, height: 300 },
  nest: { x: -370, y: -60, width: 740, height: 370 },
  message: { x: 364, y: 0, width: 332, height: 210 },
};

/** In the units of nest.svg, from its left edge. */
const NEST_SIZE = { width: 1000, height: 500 };
const BIRD_IN_NEST = { x: 584, y: 116, width: 300, height: 300 };

/** The `viewBox` of fox.svg. */
const FOX_ASPECT_RATIO = 360 / 130;
const FOX_TO_MESSAGE_WIDTH_RATIO = 0.62;

export function computeBedtimeLayout({ playArea, isPortrait }: SceneFrame): BedtimeLayout {
  const composition = isPortrait ? PORTRAIT_COMPOSITION : LANDSCAPE_COMPOSITION;
  const { size } = composition;
  const nest = mapRectInside(composition.nest, playArea, size);
  const message = mapRectInside(composition.message, playArea, size);
  const foxBase = { x: getCentre(message).x, y: playArea.y + playArea.height };
  return {
    nest,
    bird: mapRect(BIRD_IN_NEST, nest, NEST_SIZE),
    message,
    fox: createStandingRect(foxBase, message.width * FOX_TO_MESSAGE_WIDTH_RATIO, FOX_ASPECT_RATIO),
  };
}

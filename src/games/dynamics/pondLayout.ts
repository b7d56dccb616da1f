import { clamp, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';

interface PondLayout {
  pond: Rect;
  /** The areas in which the corner sprites are fitted. */
  willowArea: Rect;
  reedsArea: Rect;
  dragonfly: Rect;
}

/** The far shore's y, as a fraction of the square pond drawing. */
const DRAWN_SHORE_FRACTION = 0.63;
const LANDSCAPE_SHORE_FRACTION = 0.56;

/** Covers the window, and keeps the shore above everything that stands in the water. */
function computePondBounds({ width, height }: SceneFrame): Rect {
  const size = Math.max(width, height);
  const y = height * LANDSCAPE_SHORE_FRACTION - size * DRAWN_SHORE_FRACTION;
  return { x: (width - size) / 2, y: clamp(y, height - size, 0), width: size, height: size };
}

export function computePondLayout(frame: SceneFrame): PondLayout {
  const { width, height, isPortrait } = frame;
  const reedsHeight = height * (isPortrait ? 0.27 : 0.56);
  const dragonflySize = Math.min(width, height) * 0.14;
  return {
    pond: computePondBounds(frame),
    willowArea: { x: 0, y: 0, width: width * (isPortrait ? 0.66 : 0.3), height: height * 0.7 },
    reedsArea: { x: 0, y: height - reedsHeight, width, height: reedsHeight },
    dragonfly: {
      x: width * (isPortrait ? 0.1 : 0.8),
      y: height * (isPortrait ? 0.33 : 0.36),
      width: dragonflySize,
      height: dragonflySize,
    },
  };
}

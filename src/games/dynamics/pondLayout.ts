import { computeExerciseLayout } from '../../exercises/exerciseLayout';
import { clamp, createCentredRect, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { computeLilyPadBounds } from './dynamicsLayout';

/** The plants are fitted into their areas, against each side of the window. */
interface PondLayout {
  pond: Rect;
  willowArea: Rect;
  reedsArea: Rect;
  /** Null in landscape, where the characters stand at the bottom edge. */
  irisesArea: Rect | null;
  dragonfly: Rect;
  /** Carries the bird during the listening exercise. */
  lilyPad: Rect;
}

/** The far shore's y, as a fraction of the square pond drawing. */
const DRAWN_SHORE_FRACTION = 0.63;
/** The same, as a fraction of the window, as far as cropping the drawing allows. */
const WINDOW_SHORE_FRACTION = 0.56;

function computePondBounds({ width, height }: SceneFrame): Rect {
  const size = Math.max(width, height);
  const y = height * WINDOW_SHORE_FRACTION - size * DRAWN_SHORE_FRACTION;
  return { x: (width - size) / 2, y: clamp(y, height - size, 0), width: size, height: size };
}

export function computePondLayout(frame: SceneFrame): PondLayout {
  const { width, height, isPortrait } = frame;
  const pond = computePondBounds(frame);
  const lilyPad = computeLilyPadBounds(computeExerciseLayout(frame).companion);
  if (isPortrait) {
    return {
      pond,
      lilyPad,
      willowArea: { x: 0, y: 0, width: width * 0.66, height },
      reedsArea: { x: 0, y: height * 0.54, width, height: height * 0.21 },
      irisesArea: { x: 0, y: height * 0.89, width, height: height * 0.11 },
      dragonfly: createCentredRect({ x: width * 0.17, y: height * 0.37 }, width * 0.14),
    };
  }
  return {
    pond,
    lilyPad,
    willowArea: { x: 0, y: 0, width: width * 0.3, height: height * 0.7 },
    reedsArea: { x: 0, y: height * 0.36, width, height: height * 0.46 },
    irisesArea: null,
    dragonfly: createCentredRect({ x: width * 0.83, y: height * 0.42 }, height * 0.13),
  };
}

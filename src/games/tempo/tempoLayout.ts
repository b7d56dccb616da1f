import { createCentredRect, createStandingRect, getCentre, type Rect } from '../../layout/geometry';
import { mapPoint } from '../../layout/mapRect';
import type { SceneFrame } from '../../layout/sceneFrame';
import { CLEARING, ORGAN_GRINDER, SPEED_DIAL } from './artGeometry';
import type { Crank } from './crankAngles';

const ORGAN_GRINDER_ASPECT_RATIO = ORGAN_GRINDER.width / ORGAN_GRINDER.height;
const DIAL_ASPECT_RATIO = SPEED_DIAL.width / SPEED_DIAL.height;
/** The crank's target extends beyond the flywheel by this factor. */
const CRANK_TARGET_RATIO = 1.3;

interface Composition {
  organGrinder: Rect;
  speedDial: Rect;
  companion: Rect;
  /** A square. Only a landscape window has room for it. */
  beehive?: Rect;
}

export interface TempoLayout extends Composition {
  clearing: Rect;
  crank: Crank;
  crankTarget: Rect;
}

/** The dial hangs above the bear, and the bird perches on the organ. */
function computePortraitComposition({ playArea }: SceneFrame): Composition {
  const centreX = getCentre(playArea).x;
  const width = Math.min(playArea.width, playArea.height * 0.8);
  const dialWidth = Math.min(playArea.width * 0.92, playArea.height * 0.62);
  const dialHeight = dialWidth / DIAL_ASPECT_RATIO;
  const spareHeight = playArea.height - width / ORGAN_GRINDER_ASPECT_RATIO - dialHeight;
  const feet = { x: centreX - width * 0.01, y: playArea.y + playArea.height - spareHeight * 0.4 };
  const organGrinder = createStandingRect(feet, width, ORGAN_GRINDER_ASPECT_RATIO);
  const dialCentre = { x: centreX, y: playArea.y + dialHeight / 2 };
  return {
    organGrinder,
    speedDial: createCentredRect(dialCentre, dialWidth, dialHeight),
    companion: createStandingRect(
      mapPoint(ORGAN_GRINDER.birdPerch, organGrinder, ORGAN_GRINDER),
      width * 0.2,
    ),
  };
}

/** The dial hangs to the right of the organ, above the bird and the beehive. */
function computeLandscapeComposition({ playArea, captionArea, height }: SceneFrame): Composition {
  // The beret may pass behind the caption, but the face stays below it.
  const availableHeight = height * 0.98 - getCentre(captionArea).y;
  const width = Math.min(availableHeight * ORGAN_GRINDER_ASPECT_RATIO, playArea.width * 0.58);
  const dialWidth = Math.min(width * 0.82, playArea.width * 0.97 - width);
  const dialHeight = dialWidth / DIAL_ASPECT_RATIO;
  const left = playArea.x + (playArea.width - width - dialWidth) * 0.6;
  const spareHeight = availableHeight - width / ORGAN_GRINDER_ASPECT_RATIO;
  const groundY = height * 0.98 - spareHeight * 0.35;
  const dialLeft = left + width;
  const dialCentre = {
    x: dialLeft + dialWidth / 2,
    y: playArea.y + dialHeight / 2 + spareHeight * 0.3,
  };
  const birdFeet = { x: dialLeft + dialWidth * 0.24, y: groundY - width * 0.04 };
  const beehiveBase = { x: dialLeft + dialWidth * 0.74, y: groundY - width * 0.08 };
  return {
    organGrinder: createStandingRect(
      { x: left + width / 2, y: groundY },
      width,
      ORGAN_GRINDER_ASPECT_RATIO,
    ),
    speedDial: createCentredRect(dialCentre, dialWidth, dialHeight),
    companion: createStandingRect(birdFeet, width * 0.27),
    beehive: createStandingRect(beehiveBase, width * 0.36),
  };
}

/** Returns the smallest bounds that cover the window and put the bare earth at `groundY`. */
function computeClearingBounds({ width, height }: SceneFrame, groundY: number): Rect {
  const scale = Math.max(
    width / CLEARING.width,
    groundY / CLEARING.groundY,
    (height - groundY) / (CLEARING.height - CLEARING.groundY),
  );
  return {
    x: (width - CLEARING.width * scale) / 2,
    y: groundY - CLEARING.groundY * scale,
    width: CLEARING.width * scale,
    height: CLEARING.height * scale,
  };
}

export function computeTempoLayout(frame: SceneFrame): TempoLayout {
  const composition = frame.isPortrait
    ? computePortraitComposition(frame)
    : computeLandscapeComposition(frame);
  const { organGrinder } = composition;
  const scale = organGrinder.width / ORGAN_GRINDER.width;
  const axis = mapPoint(ORGAN_GRINDER.crankAxis, organGrinder, ORGAN_GRINDER);
  const targetSize = 2 * ORGAN_GRINDER.flywheelRadius * scale * CRANK_TARGET_RATIO;
  return {
    ...composition,
    clearing: computeClearingBounds(frame, organGrinder.y + ORGAN_GRINDER.groundY * scale),
    crank: { axis, handleRadius: ORGAN_GRINDER.handleRadius * scale },
    crankTarget: createCentredRect(axis, targetSize),
  };
}

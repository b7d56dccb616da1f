import { fitRectInside } from '../../layout/fitRect';
import { createCentredRect, type Point, type Rect } from '../../layout/geometry';
import { mapPoint, mapRect } from '../../layout/mapRect';
import type { SceneFrame } from '../../layout/sceneFrame';
import { NOTES, type Note } from '../../music/notes';
import {
  LANDSCAPE_COMPOSITION,
  PORTRAIT_COMPOSITION,
  type Composition,
} from './harmonyCompositions';

export interface OwlLayout {
  note: Note;
  /** The touch area. */
  bounds: Rect;
  /** The whole drawing, which has room for the open wings. */
  art: Rect;
  label: Point;
}

export interface HarmonyLayout {
  /** In the order of the scale. */
  owls: OwlLayout[];
  branch: Rect;
  /** Where the branch meets the right edge of the trunk. */
  branchRootX: number;
  companion: Rect;
  cue: Rect;
  captionArea: Rect;
}

/** The `viewBox` that the eight drawings share, relative to the point between the feet. */
export const OWL_DRAWING: Rect = { x: -300, y: -410, width: 600, height: 460 };

// In composition units.
const BRANCH_ROOT_X = -22;
const COMPANION_SIZE = 80;
const PORTRAIT_CAPTION_WIDTH = 208;

const MARGIN = 8;
const CUE_SIZE = 126;
/** The smallest phone has no height to spare, but a tablet keeps the top owl clear of the buttons. */
const TABLET_TOP_MARGIN = 60;

/**
 * Fits the composition below the corner buttons, over the frame's caption band, and returns the
 * window bounds of its unit square.
 */
function computeUnitSquare({ bounds, anchor }: Composition, frame: SceneFrame): Rect {
  const { safeArea, leadingButton, controlScale } = frame;
  const top = leadingButton.y + leadingButton.height + (controlScale - 1) * TABLET_TOP_MARGIN;
  const area = { ...safeArea, y: top, height: safeArea.y + safeArea.height - top };
  const fitted = fitRectInside(area, bounds.width / bounds.height, anchor);
  const scale = fitted.width / bounds.width;
  return {
    x: fitted.x - bounds.x * scale,
    y: fitted.y - bounds.y * scale,
    width: scale,
    height: scale,
  };
}

function computeOwlLayout(note: Note, composition: Composition, unitSquare: Rect): OwlLayout {
  const { target, feetY, owlScale, label } = composition.perches[note];
  const { width, height } = composition.targetSize;
  const art = mapRect(OWL_DRAWING, { x: target.x, y: feetY, width: owlScale, height: owlScale });
  return {
    note,
    bounds: mapRect(createCentredRect(target, width, height), unitSquare),
    art: mapRect(art, unitSquare),
    label: mapPoint(label, unitSquare),
  };
}

function createSquareAtCorner(right: number, bottom: number, size: number): Rect {
  return { x: right - size, y: bottom - size, width: size, height: size };
}

/** The bottom right corner, under the branch: the cue is above the bird, or else on her right. */
function computeCornerLayout(
  frame: SceneFrame,
  scale: number,
): Pick<HarmonyLayout, 'companion' | 'cue'> {
  const { safeArea, isPortrait, controlScale } = frame;
  const right = safeArea.x + safeArea.width - MARGIN;
  const bottom = safeArea.y + safeArea.height - MARGIN;
  const companionSize = COMPANION_SIZE * scale;
  const cueSize = CUE_SIZE * controlScale;
  return {
    companion: createSquareAtCorner(isPortrait ? right : right - cueSize, bottom, companionSize),
    cue: createSquareAtCorner(right, isPortrait ? bottom - companionSize : bottom, cueSize),
  };
}

/** Left of the climbing branch in portrait. In landscape, beside the bird and clear of the moon. */
function computeCaptionArea(frame: SceneFrame, scale: number, companion: Rect): Rect {
  const { isPortrait, captionArea, leadingButton } = frame;
  if (isPortrait) {
    return { ...captionArea, width: PORTRAIT_CAPTION_WIDTH * scale, height: leadingButton.height };
  }
  const { height } = captionArea;
  const x = leadingButton.x;
  return { x, y: companion.y + companion.height + MARGIN - height, width: companion.x - x, height };
}

export function computeHarmonyLayout(frame: SceneFrame): HarmonyLayout {
  const composition = frame.isPortrait ? PORTRAIT_COMPOSITION : LANDSCAPE_COMPOSITION;
  const unitSquare = computeUnitSquare(composition, frame);
  const scale = unitSquare.width;
  const { companion, cue } = computeCornerLayout(frame, scale);
  return {
    owls: NOTES.map((note) => computeOwlLayout(note, composition, unitSquare)),
    branch: mapRect(composition.branch, unitSquare),
    branchRootX: unitSquare.x + BRANCH_ROOT_X * scale,
    companion,
    cue,
    captionArea: computeCaptionArea(frame, scale, companion),
  };
}

import { createCentredRect, createStandingRect, getCentre, type Rect } from '../layout/geometry';
import type { SceneFrame } from '../layout/sceneFrame';

interface ExerciseLayout {
  options: [Rect, Rect];
  /** The card with the question's picture and the progress dots. */
  cueCard: Rect;
  companion: Rect;
}

const MARGIN = 8;

/** From top to bottom: the card, the two options side by side, and the bird. */
function computePortraitLayout(area: Rect): ExerciseLayout {
  const centreX = getCentre(area).x;
  const bottom = area.y + area.height - MARGIN;
  const optionSize = Math.min(area.width / 2 - MARGIN, area.height * 0.42);
  const companionSize = Math.min(optionSize * 0.66, area.height * 0.2);
  const baselineY = bottom - companionSize;
  const freeHeight = baselineY - optionSize - area.y;
  const cardSize = Math.min(freeHeight - 3 * MARGIN, optionSize * 1.05);
  return {
    options: [
      createStandingRect({ x: centreX - area.width / 4, y: baselineY }, optionSize),
      createStandingRect({ x: centreX + area.width / 4, y: baselineY }, optionSize),
    ],
    cueCard: createCentredRect({ x: centreX, y: area.y + freeHeight / 2 }, cardSize),
    companion: createStandingRect({ x: centreX, y: bottom }, companionSize),
  };
}

/** The card stands above the bird, between the two options. */
function computeLandscapeLayout(area: Rect): ExerciseLayout {
  const centreX = getCentre(area).x;
  const bottom = area.y + area.height - MARGIN;
  const cardSize = Math.min(area.height * 0.52, area.width * 0.22);
  const sideWidth = (area.width - cardSize) / 2;
  const optionSize = Math.min(sideWidth - 2 * MARGIN, area.height - 2 * MARGIN);
  const optionOffset = (cardSize + sideWidth) / 2;
  const baselineY = bottom - (area.height - 2 * MARGIN - optionSize) / 4;
  return {
    options: [
      createStandingRect({ x: centreX - optionOffset, y: baselineY }, optionSize),
      createStandingRect({ x: centreX + optionOffset, y: baselineY }, optionSize),
    ],
    cueCard: createCentredRect({ x: centreX, y: area.y + area.height * 0.29 }, cardSize),
    companion: createStandingRect({ x: centreX, y: bottom }, cardSize * 0.7),
  };
}

export function computeExerciseLayout({ isPortrait, playArea }: SceneFrame): ExerciseLayout {
  return isPortrait ? computePortraitLayout(playArea) : computeLandscapeLayout(playArea);
}

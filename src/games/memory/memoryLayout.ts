import { clamp, createCentredRect, createStandingRect, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { PENTATONIC_NOTES, type PentatonicNote } from '../../music/notes';
import { MAX_LENGTH } from './memoryRules';

export interface BirdLayout {
  note: PentatonicNote;
  /** The touch area, a square that is equal for all the birds. */
  bounds: Rect;
  /** The drawing. The lowest note is the largest bird. */
  artBounds: Rect;
  isFacingLeft: boolean;
}

export interface MemoryLayout {
  /** From the lowest note to the highest, which is also from bottom to top. */
  birds: BirdLayout[];
  /** The strip of the play area below the birds. */
  lawnArea: Rect;
  companion: Rect;
  companionShadow: Rect;
  speechBubble: Rect;
  flowerArea: Rect;
  /** One per note of the longest sequence. */
  flowers: Rect[];
}

type LawnAreas = Pick<MemoryLayout, 'companion' | 'flowerArea'>;

const LAWN_HEIGHT = { shortSideRatio: 0.19, minimum: 70, maximum: 136 };
const FLOWER_ASPECT_RATIO = 100 / 140;
const FLOWER_WIDTH_PER_SPACING = 1.06;
const SPEECH_BUBBLE_ASPECT_RATIO = 120 / 110;
/** Each bird is this much smaller than the one below it. */
const SIZE_STEP = 0.035;
// Fractions of a bird's size.
const BOUGH_HEIGHT = 0.2;
const LOWEST_SHRUB_HEIGHT = 0.36;
const MIN_ROW_RISE = 0.22;
const MAX_ROW_RISE = 0.9;
const ROW_MARGIN = 0.1;
const COLUMN_INSET = 0.4;

const LAST_INDEX = PENTATONIC_NOTES.length - 1;

function createBird(index: number, bounds: Rect, isFacingLeft: boolean): BirdLayout {
  const size = bounds.width * (1 - SIZE_STEP * index);
  const feet = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height };
  const artBounds = createStandingRect(feet, size);
  return { note: PENTATONIC_NOTES[index], bounds, artBounds, isFacingLeft };
}

/** One row that climbs from left to right. */
function computeRow(area: Rect): BirdLayout[] {
  const columnWidth = area.width / (PENTATONIC_NOTES.length + 2 * ROW_MARGIN);
  const size = Math.min(columnWidth, area.height / (1 + LOWEST_SHRUB_HEIGHT + MIN_ROW_RISE));
  const lowestY = area.y + area.height - size * (1 + LOWEST_SHRUB_HEIGHT);
  const rise = Math.min(lowestY - area.y, size * MAX_ROW_RISE);
  return PENTATONIC_NOTES.map((_, index) => {
    const x = area.x + columnWidth * (ROW_MARGIN + index + 0.5) - size / 2;
    const y = lowestY - (rise * index) / LAST_INDEX;
    return createBird(index, { x, y, width: size, height: size }, index > LAST_INDEX / 2);
  });
}

/** Two columns that face each other. Each bird is half a bird above the previous one. */
function computeZigzag(area: Rect): BirdLayout[] {
  const size = Math.min(area.width / 2, area.height / (1 + LAST_INDEX / 2 + BOUGH_HEIGHT));
  const lowestY = area.y + area.height - size * (1 + BOUGH_HEIGHT);
  const inset = Math.min((area.width - 2 * size) / 2.5, size * COLUMN_INSET);
  return PENTATONIC_NOTES.map((_, index) => {
    const isRightColumn = index % 2 === 1;
    const x = isRightColumn ? area.x + area.width - inset - size : area.x + inset;
    const y = lowestY - ((lowestY - area.y) * index) / LAST_INDEX;
    return createBird(index, { x, y, width: size, height: size }, isRightColumn);
  });
}

function computeFlowers(area: Rect): Rect[] {
  const spacing = area.width / MAX_LENGTH;
  const width = Math.min(spacing * FLOWER_WIDTH_PER_SPACING, area.height * FLOWER_ASPECT_RATIO);
  const height = width / FLOWER_ASPECT_RATIO;
  return Array.from({ length: MAX_LENGTH }, (_, index) => ({
    x: area.x + spacing * (index + 0.5) - width / 2,
    y: area.y + area.height - height,
    width,
    height,
  }));
}

/** The companion stands behind the flowers, under the right column of birds. */
function splitPortraitLawn({ x, y, width, height }: Rect): LawnAreas {
  const margin = 0.03 * width;
  return {
    companion: { x: x + 0.52 * width, y: y - 0.84 * height, width: height, height },
    flowerArea: { x: x + margin, y, width: width - 2 * margin, height },
  };
}

/** The companion stands left of the flowers, and together they are centred. */
function splitLandscapeLawn(lawnArea: Rect): LawnAreas {
  const { y, height } = lawnArea;
  const width = Math.min(0.9 * lawnArea.width, 9 * height);
  const x = lawnArea.x + (lawnArea.width - width) / 2;
  const companionAndBubbleWidth = 1.8 * height;
  return {
    companion: { x, y, width: height, height },
    flowerArea: {
      x: x + companionAndBubbleWidth,
      y,
      width: width - companionAndBubbleWidth,
      height,
    },
  };
}

function computeSpeechBubble({ x, y, width: size }: Rect): Rect {
  const width = 0.78 * size;
  return {
    x: x + 0.9 * size,
    y: y - 0.16 * size,
    width,
    height: width / SPEECH_BUBBLE_ASPECT_RATIO,
  };
}

function computeShadow({ x, y, width: size }: Rect): Rect {
  return createCentredRect({ x: x + 0.56 * size, y: y + 0.96 * size }, 0.66 * size, 0.17 * size);
}

export function computeMemoryLayout({
  playArea,
  isPortrait,
  width,
  height,
}: SceneFrame): MemoryLayout {
  const { shortSideRatio, minimum, maximum } = LAWN_HEIGHT;
  const lawnHeight = clamp(Math.min(width, height) * shortSideRatio, minimum, maximum);
  const birdArea = { ...playArea, height: playArea.height - lawnHeight };
  const lawnArea = { ...playArea, y: birdArea.y + birdArea.height, height: lawnHeight * 0.95 };
  const { companion, flowerArea } = isPortrait
    ? splitPortraitLawn(lawnArea)
    : splitLandscapeLawn(lawnArea);
  return {
    birds: isPortrait ? computeZigzag(birdArea) : computeRow(birdArea),
    lawnArea,
    companion,
    companionShadow: computeShadow(companion),
    speechBubble: computeSpeechBubble(companion),
    flowerArea,
    flowers: computeFlowers(flowerArea),
  };
}

import { clamp, createCentredRect, type Rect } from '../../layout/geometry';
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
  /** The strip of lawn that holds the companion, her speech bubble and the flowers. */
  lawnArea: Rect;
  companion: Rect;
  companionShadow: Rect;
  speechBubble: Rect;
  flowerArea: Rect;
  /** One per note of the longest sequence. */
  flowers: Rect[];
}

const LAWN_HEIGHT = { shortSideRatio: 0.18, minimum: 66, maximum: 136 };
const FLOWER_ASPECT_RATIO = 100 / 140;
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
  const artBounds = {
    x: bounds.x + (bounds.width - size) / 2,
    y: bounds.y + bounds.height - size,
    width: size,
    height: size,
  };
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

/** Crowded flowers alternate between the front and the back of the lawn. */
function computeFlowers(area: Rect): Rect[] {
  const pitch = area.width / MAX_LENGTH;
  const width = Math.min(pitch * 1.2, area.height * FLOWER_ASPECT_RATIO * 0.92);
  const height = width / FLOWER_ASPECT_RATIO;
  return Array.from({ length: MAX_LENGTH }, (_, index) => ({
    x: area.x + pitch * (index + 0.5) - width / 2,
    y: area.y + (area.height - height) * (index % 2 === 0 ? 1 : 0.2),
    width,
    height,
  }));
}

/** Centres the companion, her speech bubble and the flowers in `lawnArea`, in that order. */
function computeLawnItems(lawnArea: Rect): Omit<MemoryLayout, 'birds' | 'lawnArea'> {
  const { y, height } = lawnArea;
  const width = Math.min(lawnArea.width - 0.2 * height, 8.4 * height);
  const x = lawnArea.x + (lawnArea.width - width) / 2;
  const bubbleWidth = 0.78 * height;
  const speechBubble = {
    x: x + 0.9 * height,
    y: y - 0.16 * height,
    width: bubbleWidth,
    height: bubbleWidth / SPEECH_BUBBLE_ASPECT_RATIO,
  };
  const flowersX = speechBubble.x + bubbleWidth + 0.02 * width;
  const flowerArea = { x: flowersX, y, width: x + width - flowersX, height };
  return {
    companion: { x, y, width: height, height },
    companionShadow: createCentredRect(
      { x: x + 0.56 * height, y: y + 0.96 * height },
      0.66 * height,
      0.17 * height,
    ),
    speechBubble,
    flowerArea,
    flowers: computeFlowers(flowerArea),
  };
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
  return {
    birds: isPortrait ? computeZigzag(birdArea) : computeRow(birdArea),
    lawnArea,
    ...computeLawnItems(lawnArea),
  };
}

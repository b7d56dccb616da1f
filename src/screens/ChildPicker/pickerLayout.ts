import { createCentredRect, getCentre, type Rect, type Size } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';

export interface PickerLayout {
  title: Rect;
  /** In content coordinates. A tile is a square medallion above a name. */
  tiles: { bounds: Rect; snapIndex: number }[];
  contentWidth: number;
  snapOffsets: number[];
}

type Grid = Omit<PickerLayout, 'title'>;

// These sizes are multiplied by the frame's `controlScale`.
const TITLE_SIZE = { width: 298, height: 57 };
const MIN_TILE_WIDTH = 136;
const MAX_TILE_WIDTH = 240;
const NAME_HEIGHT = 40;
const CAPTION_HEIGHT = 44;
const MARGIN = 8;

/** The visible fraction of the next column, which shows that the grid scrolls. */
const NEXT_COLUMN_FRACTION = 0.4;

interface GridOptions {
  area: Rect;
  tileCount: number;
  windowWidth: number;
  controlScale: number;
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function createTileSize(width: number, { controlScale }: GridOptions): Size {
  return { width, height: width + NAME_HEIGHT * controlScale };
}

/** Returns the column count that gives the largest tiles when all of them are visible. */
function findBestFit(options: GridOptions): { columnCount: number; tileWidth: number } {
  const { area, tileCount, controlScale } = options;
  return createRange(tileCount)
    .map((index) => {
      const columnCount = index + 1;
      const rowHeight = area.height / Math.ceil(tileCount / columnCount);
      const tileWidth = Math.min(area.width / columnCount, rowHeight - NAME_HEIGHT * controlScale);
      return { columnCount, tileWidth };
    })
    .reduce((best, fit) => (fit.tileWidth > best.tileWidth ? fit : best));
}

function createCentredGrid(options: GridOptions, columnCount: number, tileWidth: number): Grid {
  const { area, tileCount, windowWidth } = options;
  const size = createTileSize(tileWidth, options);
  const top = area.y + (area.height - Math.ceil(tileCount / columnCount) * size.height) / 2;
  const tiles = createRange(tileCount).map((index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, tileCount - rowIndex * columnCount);
    const left = area.x + (area.width - rowLength * size.width) / 2;
    const x = left + (index % columnCount) * size.width;
    return { bounds: { ...size, x, y: top + rowIndex * size.height }, snapIndex: 0 };
  });
  return { tiles, contentWidth: windowWidth, snapOffsets: [0] };
}

function createScrollingGrid(options: GridOptions): Grid {
  const { area, tileCount, windowWidth, controlScale } = options;
  const minRowHeight = (MIN_TILE_WIDTH + NAME_HEIGHT) * controlScale;
  const rowCount = Math.max(1, Math.floor(area.height / minRowHeight));
  const rowHeight = area.height / rowCount;
  const maxTileWidth = rowHeight - NAME_HEIGHT * controlScale;
  const wholeColumnCount = Math.round(area.width / maxTileWidth - NEXT_COLUMN_FRACTION);
  const columnWidth = area.width / (wholeColumnCount + NEXT_COLUMN_FRACTION);
  const size = createTileSize(Math.min(columnWidth, maxTileWidth), options);

  const columnCount = Math.ceil(tileCount / rowCount);
  const maxOffset = Math.max(0, columnCount * columnWidth - area.width);
  const tiles = createRange(tileCount).map((index) => {
    const columnIndex = Math.floor(index / rowCount);
    const x = area.x + columnIndex * columnWidth + (columnWidth - size.width) / 2;
    const y = area.y + (index % rowCount) * rowHeight + (rowHeight - size.height) / 2;
    return { bounds: { ...size, x, y }, snapIndex: columnIndex };
  });
  const snapOffsets = createRange(columnCount).map((index) =>
    Math.min(maxOffset, index * columnWidth),
  );
  return { tiles, contentWidth: windowWidth + maxOffset, snapOffsets };
}

/** The title takes the caption's usual place, so the caption goes to the bottom of the window. */
export function computePickerCaptionArea({ safeArea, controlScale }: SceneFrame): Rect {
  const height = CAPTION_HEIGHT * controlScale;
  return { ...safeArea, y: safeArea.y + safeArea.height - height, height };
}

export function computePickerLayout(frame: SceneFrame, tileCount: number): PickerLayout {
  const { playArea, captionArea, controlScale } = frame;
  const margin = MARGIN * controlScale;
  const title = createCentredRect(
    { x: getCentre(playArea).x, y: getCentre(captionArea).y },
    TITLE_SIZE.width * controlScale,
    TITLE_SIZE.height * controlScale,
  );
  const area = {
    x: playArea.x + margin,
    y: playArea.y,
    width: playArea.width - 2 * margin,
    height: computePickerCaptionArea(frame).y - playArea.y,
  };
  const options = { area, tileCount, windowWidth: frame.width, controlScale };

  const { columnCount, tileWidth } = findBestFit(options);
  const grid =
    tileWidth >= MIN_TILE_WIDTH * controlScale
      ? createCentredGrid(options, columnCount, Math.min(tileWidth, MAX_TILE_WIDTH * controlScale))
      : createScrollingGrid(options);
  return { title, ...grid };
}

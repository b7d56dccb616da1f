import { createCentredRect, getCentre, type Point, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { CHORDS } from '../../music/chords';
import { TOP_STEP } from './pitchSteps';

interface ThreadLayout {
  /** The touch area of each thread, from left to right. */
  threads: Rect[];
  /** Where the threads are attached. */
  threadAnchorY: number;
  topStepY: number;
  /** From the top step to the bottom step. */
  threadLength: number;
  spiderSize: number;
}

interface WebLayout {
  /** The web's drawing. Its hub is at the centre, and its anchor lines end on the edges. */
  web: Rect;
  /** In portrait it extends behind the threads. */
  webTouchArea: Rect;
  /** The part of the web that no other target covers. */
  webTarget: Rect;
  cueCard: Rect;
  companion: Rect;
}

export interface PitchLayout extends ThreadLayout, WebLayout {
  /** In the order of `CHORDS`. */
  chordButtons: Rect[];
}

const SPIDER_COUNT = 3;
const WEB_ASPECT_RATIO = 640 / 520;
const MARGIN = 8;
const MIN_THREAD_LENGTH = 25 * TOP_STEP;
const CHORD_BUTTON_GAP = 3;
const MAX_CHORD_BUTTON_SPACING = 136;
/** Leaves each chord button wide enough for the longest chord name. */
const MIN_PANEL_WIDTH = 352;

export function getStepY({ topStepY, threadLength }: PitchLayout, step: number): number {
  return topStepY + (1 - step / TOP_STEP) * threadLength;
}

export function getStepCentre(layout: PitchLayout, spiderIndex: number, step: number): Point {
  return { x: getCentre(layout.threads[spiderIndex]).x, y: getStepY(layout, step) };
}

export function getSpiderBounds(layout: PitchLayout, spiderIndex: number, step: number): Rect {
  return createCentredRect(getStepCentre(layout, spiderIndex, step), layout.spiderSize);
}

function cropRectVertically(rect: Rect, top: number, bottom: number): Rect {
  return { ...rect, y: top, height: bottom - top };
}

/** Returns a centred row along the bottom edge of `area`. */
function computeChordButtons(area: Rect): Rect[] {
  const spacing = Math.min((area.width - MARGIN) / CHORDS.length, MAX_CHORD_BUTTON_SPACING);
  const size = spacing - CHORD_BUTTON_GAP;
  const firstX = getCentre(area).x - (spacing * (CHORDS.length - 1)) / 2;
  const y = area.y + area.height - MARGIN / 2 - size / 2;
  return CHORDS.map((_, index) => createCentredRect({ x: firstX + index * spacing, y }, size));
}

function computeThreadLayout(area: Rect, threadAnchorY: number): ThreadLayout {
  const sideMargin = area.width * 0.025;
  const columnWidth = (area.width - 2 * sideMargin) / SPIDER_COUNT;
  const spiderSize = Math.min(columnWidth, area.height * 0.4, area.height - MIN_THREAD_LENGTH);
  const threadWidth = Math.max(MIN_TARGET_SIZE, spiderSize * 0.6);
  const threads = Array.from({ length: SPIDER_COUNT }, (_, index) => {
    const x = area.x + sideMargin + (index + 0.5) * columnWidth;
    return createCentredRect({ x, y: getCentre(area).y }, threadWidth, area.height);
  });
  const topStepY = area.y + spiderSize / 2;
  return { threads, threadAnchorY, topStepY, threadLength: area.height - spiderSize, spiderSize };
}

/** The web spans `webTarget`. The cue card is left of its hub, and the bird on the right. */
function computeWebLayout(webTarget: Rect): WebLayout {
  const { x, width } = webTarget;
  const hub = { x: x + width / 2, y: webTarget.y + webTarget.height * 0.46 };
  const web = createCentredRect(hub, width, width / WEB_ASPECT_RATIO);
  const ringsBottom = web.y + web.height * 0.92;
  const bottom = Math.max(ringsBottom, webTarget.y + webTarget.height);
  return {
    web,
    webTarget,
    webTouchArea: cropRectVertically(webTarget, webTarget.y, bottom),
    cueCard: createCentredRect({ x: x + width * 0.18, y: hub.y }, width * 0.24),
    companion: createCentredRect({ x: x + width * 0.86, y: hub.y }, width * 0.2),
  };
}

/** From top to bottom: the web, the threads that hang from it, and the chord buttons. */
function computePortraitLayout(area: Rect): PitchLayout {
  const chordButtons = computeChordButtons(area);
  const bottom = chordButtons[0].y - MARGIN;
  const threadTop = area.y + (bottom - area.y) * 0.27;
  const webLayout = computeWebLayout(cropRectVertically(area, area.y, threadTop));
  const threadAnchorY = webLayout.web.y + webLayout.web.height * 0.6;
  const threadArea = cropRectVertically(area, threadTop, bottom);
  return { ...webLayout, ...computeThreadLayout(threadArea, threadAnchorY), chordButtons };
}

/** The threads hang from a bough on the left. The web is on the right, above the chord buttons. */
function computeLandscapeLayout(area: Rect): PitchLayout {
  const panelWidth = Math.max(area.width * 0.47, MIN_PANEL_WIDTH);
  const panel = { ...area, x: area.x + area.width - panelWidth, width: panelWidth };
  const chordButtons = computeChordButtons(panel);
  const webLayout = computeWebLayout(cropRectVertically(panel, area.y, chordButtons[0].y - MARGIN));
  const threadArea = { ...area, width: area.width - panelWidth, height: area.height - MARGIN };
  return { ...webLayout, ...computeThreadLayout(threadArea, area.y - MARGIN), chordButtons };
}

export function computePitchLayout({ isPortrait, playArea }: SceneFrame): PitchLayout {
  return isPortrait ? computePortraitLayout(playArea) : computeLandscapeLayout(playArea);
}

import { clamp, createCentredRect, getCentre, type Point, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { CHORDS } from '../../music/chords';
import { TOP_STEP } from './pitchSteps';

export interface PitchLayout {
  /** The web's drawing. Its hub is at the centre, and its anchor lines end on the edges. */
  web: Rect;
  webTouchArea: Rect;
  /** The part of the web that nothing covers, for screen readers. */
  webTarget: Rect;
  /** The touch area of each thread, from left to right. */
  threads: Rect[];
  /** Where the threads are attached. */
  threadAnchorY: number;
  topStepY: number;
  /** From the top step to the bottom step. */
  threadLength: number;
  spiderSize: number;
  /** In the order of `CHORDS`. */
  chordButtons: Rect[];
  cueCard: Rect;
  companion: Rect;
}

type ThreadLayout = Pick<PitchLayout, 'threads' | 'topStepY' | 'threadLength' | 'spiderSize'>;

const SPIDER_COUNT = 3;
const WEB_ASPECT_RATIO = 640 / 520;
const MARGIN = 8;
const MAX_CHORD_BUTTON_WIDTH = 132;
const CUE_CARD_SIZE = 84;
const COMPANION_SIZE = 76;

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
  const spacing = Math.min((area.width - MARGIN) / CHORDS.length, MAX_CHORD_BUTTON_WIDTH + MARGIN);
  const width = spacing - MARGIN;
  const height = clamp(area.height * 0.15, MIN_TARGET_SIZE + MARGIN, width);
  const firstX = getCentre(area).x - (spacing * (CHORDS.length - 1)) / 2;
  const y = area.y + area.height - MARGIN - height / 2;
  return CHORDS.map((_, index) =>
    createCentredRect({ x: firstX + index * spacing, y }, width, height),
  );
}

function computeThreads(area: Rect): ThreadLayout {
  const columnWidth = area.width / SPIDER_COUNT;
  const spiderSize = Math.min(columnWidth, area.height * 0.38);
  const threadWidth = Math.max(MIN_TARGET_SIZE, spiderSize * 0.6);
  const threads = Array.from({ length: SPIDER_COUNT }, (_, index) => {
    const centre = { x: area.x + (index + 0.5) * columnWidth, y: getCentre(area).y };
    return createCentredRect(centre, threadWidth, area.height);
  });
  const threadLength = area.height - spiderSize;
  return { threads, spiderSize, threadLength, topStepY: area.y + spiderSize / 2 };
}

/** From top to bottom: the web, the threads that hang from it, and the chord buttons. */
function computePortraitLayout({ playArea, controlScale }: SceneFrame): PitchLayout {
  const chordButtons = computeChordButtons(playArea);
  const bottom = chordButtons[0].y - MARGIN;
  const threadTop = playArea.y + (bottom - playArea.y) * 0.27;
  const webTarget = cropRectVertically(playArea, playArea.y, threadTop);
  const hub = { x: getCentre(playArea).x, y: playArea.y + webTarget.height * 0.42 };
  const web = createCentredRect(hub, playArea.width, playArea.width / WEB_ASPECT_RATIO);
  const threadArea = { ...playArea, x: playArea.x + MARGIN, width: playArea.width - 2 * MARGIN };
  return {
    ...computeThreads(cropRectVertically(threadArea, threadTop, bottom)),
    threadAnchorY: hub.y + web.height * 0.1,
    web,
    webTarget,
    webTouchArea: cropRectVertically(web, playArea.y, web.y + web.height * 0.9),
    chordButtons,
    cueCard: createCentredRect(
      { ...hub, x: web.x + web.width * 0.19 },
      CUE_CARD_SIZE * controlScale,
    ),
    companion: createCentredRect(
      { ...hub, x: web.x + web.width * 0.86 },
      COMPANION_SIZE * controlScale,
    ),
  };
}

/** The threads hang on the left. The web is on the right, above the chord buttons. */
function computeLandscapeLayout({ playArea, controlScale }: SceneFrame): PitchLayout {
  const panelWidth = Math.max(playArea.width * 0.47, 340);
  const panel = { ...playArea, x: playArea.x + playArea.width - panelWidth, width: panelWidth };
  const chordButtons = computeChordButtons(panel);
  const webTarget = cropRectVertically(panel, panel.y, chordButtons[0].y - MARGIN);
  const hub = { x: getCentre(panel).x, y: panel.y + webTarget.height * 0.46 };
  const web = createCentredRect(hub, panelWidth, panelWidth / WEB_ASPECT_RATIO);
  const threadArea = {
    x: playArea.x + MARGIN,
    y: playArea.y,
    width: playArea.width - panelWidth - 2 * MARGIN,
    height: playArea.height - MARGIN,
  };
  return {
    ...computeThreads(threadArea),
    threadAnchorY: playArea.y - 3 * MARGIN,
    web,
    webTarget,
    webTouchArea: webTarget,
    chordButtons,
    cueCard: createCentredRect(
      { ...hub, x: web.x + web.width * 0.2 },
      CUE_CARD_SIZE * controlScale,
    ),
    companion: createCentredRect(
      { x: web.x + web.width * 0.86, y: hub.y + web.height * 0.2 },
      COMPANION_SIZE * controlScale,
    ),
  };
}

export function computePitchLayout(frame: SceneFrame): PitchLayout {
  return frame.isPortrait ? computePortraitLayout(frame) : computeLandscapeLayout(frame);
}

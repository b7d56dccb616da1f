import { clamp, type Rect, type Size } from './geometry';
import { MIN_TARGET_SIZE } from './touchTargets';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What every child screen's layout starts from. All rectangles are in window coordinates. */
export interface SceneFrame extends Size {
  isPortrait: boolean;
  /** 1 on phones, up to 1.4 on tablets. Multiplies the size of controls and labels. */
  controlScale: number;
  safeArea: Rect;
  /** Top left: back, or the avatar on the map. */
  leadingButton: Rect;
  /** Top right: repeats the instruction. */
  trailingButton: Rect;
  /** Left of `trailingButton`: the listening exercise in a game, the padlock elsewhere. */
  secondaryButton: Rect;
  captionArea: Rect;
  /** The safe area below the buttons and the caption. Art may extend beyond it. */
  playArea: Rect;
}

const MARGIN = 8;
const PORTRAIT_CAPTION_HEIGHT = 56;
const PHONE_SHORT_SIDE = 480;
const MAX_CONTROL_SCALE = 1.4;

export function computeSceneFrame({ width, height }: Size, insets: Insets): SceneFrame {
  const isPortrait = height > width;
  const controlScale = clamp(Math.min(width, height) / PHONE_SHORT_SIDE, 1, MAX_CONTROL_SCALE);
  const margin = MARGIN * controlScale;
  const buttonSize = MIN_TARGET_SIZE * controlScale;
  const safeArea = {
    x: insets.left,
    y: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };

  const left = safeArea.x + margin;
  const right = safeArea.x + safeArea.width - margin;
  const top = safeArea.y + margin;
  const createButton = (x: number): Rect => ({ x, y: top, width: buttonSize, height: buttonSize });
  const buttonPitch = buttonSize + margin;

  const captionArea = isPortrait
    ? {
        x: left,
        y: top + buttonPitch,
        width: right - left,
        height: PORTRAIT_CAPTION_HEIGHT * controlScale,
      }
    : { x: left + buttonPitch, y: top, width: right - left - 3 * buttonPitch, height: buttonSize };
  const playTop = captionArea.y + captionArea.height + margin / 2;

  return {
    width,
    height,
    isPortrait,
    controlScale,
    safeArea,
    leadingButton: createButton(left),
    trailingButton: createButton(right - buttonSize),
    secondaryButton: createButton(right - buttonSize - buttonPitch),
    captionArea,
    playArea: { ...safeArea, y: playTop, height: safeArea.y + safeArea.height - playTop },
  };
}

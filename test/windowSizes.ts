import type { Size } from '../src/layout/geometry';
import type { Insets } from '../src/layout/sceneFrame';

export interface WindowSize extends Size {
  name: string;
  insets: Insets;
}

function createWindowSize(width: number, height: number, insets: Partial<Insets>): WindowSize {
  return {
    name: `${width}x${height}`,
    width,
    height,
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  };
}

/** The supported extremes, each with the insets of a typical device of that size. */
export const WINDOW_SIZES: WindowSize[] = [
  createWindowSize(360, 640, { top: 24, bottom: 24 }),
  createWindowSize(390, 844, { top: 47, bottom: 34 }),
  createWindowSize(667, 375, {}),
  createWindowSize(844, 390, { left: 47, right: 47, bottom: 21 }),
  createWindowSize(820, 1180, { top: 24, bottom: 20 }),
  createWindowSize(1180, 820, { top: 24, bottom: 20 }),
];

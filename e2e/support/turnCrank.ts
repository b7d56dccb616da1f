import type { Page } from '@playwright/test';
import { getPointOnCircle } from '../../src/games/tempo/crankAngles';
import { getCentre } from '../../src/layout/geometry';
import { getBounds, type TouchScreen } from './TouchScreen';

/** In radians. On a loaded machine, a step beyond π would read as a turn in the other direction. */
const MAX_STEP_ANGLE = 2.5;

interface TurnOptions {
  /** In radians per second; positive is clockwise. */
  angularSpeed: number;
  fingerId?: number;
}

/** Turns the tempo game's crank for as long as `observe` runs, and returns its result. */
export async function turnCrankWhile<Result>(
  { page, touch }: { page: Page; touch: TouchScreen },
  { angularSpeed, fingerId = 0 }: TurnOptions,
  observe: () => Promise<Result>,
): Promise<Result> {
  const bounds = await getBounds(page.getByTestId('crank'));
  const getPoint = (angle: number) => getPointOnCircle(getCentre(bounds), bounds.width / 3, angle);
  const stopSignal = new AbortController();

  async function moveFinger(): Promise<void> {
    let angle = 0;
    let previousTimeMs = performance.now();
    while (!stopSignal.signal.aborted) {
      const timeMs = performance.now();
      const stepAngle = (Math.abs(angularSpeed) * (timeMs - previousTimeMs)) / 1000;
      angle += Math.sign(angularSpeed) * Math.min(stepAngle, MAX_STEP_ANGLE);
      previousTimeMs = timeMs;
      await touch.move(getPoint(angle), fingerId);
    }
    await touch.lift(fingerId);
  }

  await touch.press(getPoint(0), fingerId);
  const [result] = await Promise.all([observe().finally(() => stopSignal.abort()), moveFinger()]);
  return result;
}

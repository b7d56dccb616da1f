import type { Page } from '@playwright/test';
import { clamp, type Point } from '../../src/layout/geometry';
import { pickRandomItem, type Random } from '../../src/random';
import { WINDOW_SIZES } from '../../test/windowSizes';
import type { AppDriver } from './AppDriver';
import type { TouchScreen } from './TouchScreen';

const FINGER_IDS = [0, 1, 2, 3, 4];
const REST_DURATION_MS = 150;

/** A toddler's hands: up to five fingers that tap, drag, rest and get cancelled. */
export class RandomInput {
  constructor(
    private readonly context: { page: Page; app: AppDriver; touch: TouchScreen },
    private readonly random: Random,
  ) {}

  async performAction(): Promise<void> {
    const { page, app, touch } = this.context;
    const actionsByWeight: [number, () => Promise<void>][] = [
      [70, () => this.tapWithFreeFinger()],
      [30, () => this.pressFreeFinger()],
      [55, () => this.moveFinger()],
      [30, () => this.liftFinger()],
      [8, () => page.waitForTimeout(REST_DURATION_MS)],
      [4, () => touch.cancelAll()],
      [2, () => app.setWindowSize(pickRandomItem(WINDOW_SIZES, this.random))],
      [1, () => this.visitBackground()],
    ];
    const actions = actionsByWeight.flatMap(([weight, action]) => Array(weight).fill(action));
    await pickRandomItem(actions, this.random)();
  }

  private findFreeFingerId(): number | undefined {
    return FINGER_IDS.find((id) => !this.context.touch.fingerIds.includes(id));
  }

  /** Half of the points are the centre of a visible control, the others anywhere in the window. */
  private async drawPoint(): Promise<Point> {
    const { page } = this.context;
    const { width, height } = page.viewportSize() ?? WINDOW_SIZES[0];
    const centres = await page.evaluate(() =>
      [...document.querySelectorAll('[role=button], [role=slider], [role=radio], [role=switch]')]
        .map((control) => control.getBoundingClientRect())
        .map((bounds) => ({ x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 })),
    );
    const visibleCentres = centres.filter(
      ({ x, y }) => x === clamp(x, 1, width) && y === clamp(y, 1, height),
    );
    if (visibleCentres.length > 0 && this.random() < 0.5)
      return pickRandomItem(visibleCentres, this.random);
    return { x: this.random() * width, y: this.random() * height };
  }

  private async tapWithFreeFinger(): Promise<void> {
    const fingerId = this.findFreeFingerId();
    if (fingerId !== undefined) await this.context.touch.tap(await this.drawPoint(), fingerId);
  }

  private async pressFreeFinger(): Promise<void> {
    const fingerId = this.findFreeFingerId();
    if (fingerId !== undefined) await this.context.touch.press(await this.drawPoint(), fingerId);
  }

  private async moveFinger(): Promise<void> {
    const { touch } = this.context;
    if (touch.fingerIds.length > 0)
      await touch.move(await this.drawPoint(), pickRandomItem(touch.fingerIds, this.random));
  }

  private async liftFinger(): Promise<void> {
    const { touch } = this.context;
    if (touch.fingerIds.length > 0) await touch.lift(pickRandomItem(touch.fingerIds, this.random));
  }

  private async visitBackground(): Promise<void> {
    const { page, app, touch } = this.context;
    await touch.cancelAll();
    await app.setInBackground(true);
    await page.waitForTimeout(REST_DURATION_MS);
    await app.setInBackground(false);
  }
}

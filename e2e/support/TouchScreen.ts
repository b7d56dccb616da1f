import type { CDPSession, Locator } from '@playwright/test';
import { getCentre, type Point, type Rect } from '../../src/layout/geometry';

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

export async function getBounds(locator: Locator): Promise<Rect> {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible.`);
  return bounds;
}

export async function getLocatorCentre(locator: Locator): Promise<Point> {
  return getCentre(await getBounds(locator));
}

/** Sends real touch events through Chromium's input pipeline, with any number of fingers. */
export class TouchScreen {
  private readonly fingers = new Map<number, Point>();

  constructor(private readonly session: CDPSession) {}

  get fingerIds(): number[] {
    return [...this.fingers.keys()];
  }

  async press(point: Point, fingerId = 0): Promise<void> {
    this.fingers.set(fingerId, point);
    await this.dispatch('touchStart', this.fingers);
  }

  /** Puts one finger on each point in a single event. Their ids are the indices of `points`. */
  async pressTogether(points: Point[]): Promise<void> {
    points.forEach((point, fingerId) => this.fingers.set(fingerId, point));
    await this.dispatch('touchStart', this.fingers);
  }

  async move(point: Point, fingerId = 0): Promise<void> {
    this.fingers.set(fingerId, point);
    await this.dispatch('touchMove', this.fingers);
  }

  async lift(fingerId = 0): Promise<void> {
    const liftedFingers = [...this.fingers].filter(([id]) => id === fingerId);
    this.fingers.delete(fingerId);
    await this.dispatch('touchEnd', liftedFingers);
  }

  async liftAll(): Promise<void> {
    await this.endAll('touchEnd');
  }

  async cancelAll(): Promise<void> {
    await this.endAll('touchCancel');
  }

  async tap(target: Locator | Point, fingerId = 0): Promise<void> {
    await this.press('x' in target ? target : await getLocatorCentre(target), fingerId);
    await this.lift(fingerId);
  }

  async drag(start: Point, end: Point, stepCount = 10): Promise<void> {
    await this.press(start);
    for (let step = 1; step <= stepCount; step += 1) {
      const progress = step / stepCount;
      await this.move({
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      });
    }
    await this.lift();
  }

  private async endAll(type: TouchEventType): Promise<void> {
    if (this.fingers.size === 0) return;
    this.fingers.clear();
    await this.dispatch(type, []);
  }

  private async dispatch(type: TouchEventType, fingers: Iterable<[number, Point]>): Promise<void> {
    const touchPoints = [...fingers].map(([id, { x, y }]) => ({ id, x, y }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

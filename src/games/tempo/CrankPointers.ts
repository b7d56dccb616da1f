import { getDistance, type Point } from '../../layout/geometry';
import type { Pointer } from '../../touch/pointerTracker';
import { computeSweptAngle, type Crank } from './crankAngles';
import type { CrankMovement } from './tempoRules';

/** In points. A resting finger trembles by less than this. */
const MIN_MOVE_DISTANCE = 3;
/** Another finger takes over once the driving one has been still for this long. */
export const TAKEOVER_DELAY_MS = 150;

interface Sample extends Point {
  timeMs: number;
}

/** Turns the movements of any number of fingers into those of one crank. One finger drives it. */
export class CrankPointers {
  private readonly samples = new Map<number, Sample>();
  private activePointerId?: number;

  get hasPointers(): boolean {
    return this.samples.size > 0;
  }

  addPointer({ id, x, y }: Pointer, timeMs: number): void {
    this.samples.set(id, { x, y, timeMs });
  }

  removePointer({ id }: Pointer): void {
    this.samples.delete(id);
    if (id === this.activePointerId) this.activePointerId = undefined;
  }

  /** Returns null when this movement does not turn the crank. */
  movePointer(pointer: Pointer, timeMs: number, crank: Crank): CrankMovement | null {
    const previous = this.samples.get(pointer.id);
    if (!previous || getDistance(previous, pointer) < MIN_MOVE_DISTANCE) return null;
    this.addPointer(pointer, timeMs);
    if (!this.canTurnCrank(pointer.id, timeMs)) return null;
    this.activePointerId = pointer.id;
    return {
      angle: computeSweptAngle(crank, previous, pointer),
      durationMs: timeMs - previous.timeMs,
    };
  }

  private canTurnCrank(pointerId: number, timeMs: number): boolean {
    if (this.activePointerId === undefined || this.activePointerId === pointerId) return true;
    const activeSample = this.samples.get(this.activePointerId);
    return !activeSample || timeMs - activeSample.timeMs >= TAKEOVER_DELAY_MS;
  }
}

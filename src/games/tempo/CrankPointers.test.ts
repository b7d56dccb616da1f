import type { Pointer } from '../../touch/pointerTracker';
import { getPointOnCircle } from './crankAngles';
import { CrankPointers, TAKEOVER_DELAY_MS } from './CrankPointers';

const CRANK = { axis: { x: 200, y: 200 }, handleRadius: 40 };

function createPointer(id: number, angle: number): Pointer {
  return { id, ...getPointOnCircle(CRANK.axis, 50, angle) };
}

/** Finger 0 has driven the crank at 100 ms, and finger 1 rests on the opposite side. */
function createTwoFingers(): CrankPointers {
  const pointers = new CrankPointers();
  pointers.addPointer(createPointer(1, 3), 0);
  pointers.addPointer(createPointer(0, 0), 0);
  pointers.movePointer(createPointer(0, 0.5), 100, CRANK);
  return pointers;
}

describe('CrankPointers', () => {
  it('measures a movement from the previous position of the same finger', () => {
    const movement = createTwoFingers().movePointer(createPointer(0, 0.8), 120, CRANK);
    expect(movement).toEqual({ angle: expect.closeTo(0.3), durationMs: 20 });
  });

  it('ignores the trembling of a resting finger', () => {
    expect(createTwoFingers().movePointer(createPointer(1, 3.04), 1000, CRANK)).toBeNull();
  });

  it('adds up steps that are each too small to count', () => {
    const pointers = createTwoFingers();
    pointers.movePointer(createPointer(0, 0.54), 110, CRANK);
    expect(pointers.movePointer(createPointer(0, 0.58), 120, CRANK)?.angle).toBeCloseTo(0.08);
  });

  it('ignores a second finger while the first one moves', () => {
    const timeMs = 100 + TAKEOVER_DELAY_MS - 1;
    expect(createTwoFingers().movePointer(createPointer(1, 3.5), timeMs, CRANK)).toBeNull();
  });

  it('hands the crank to a second finger once the first one rests', () => {
    const timeMs = 100 + TAKEOVER_DELAY_MS;
    expect(createTwoFingers().movePointer(createPointer(1, 3.5), timeMs, CRANK)).not.toBeNull();
  });

  it('hands the crank to a second finger as soon as the first one lifts', () => {
    const pointers = createTwoFingers();
    pointers.removePointer(createPointer(0, 0.5));
    expect(pointers.movePointer(createPointer(1, 3.5), 101, CRANK)).not.toBeNull();
  });

  it('counts neither the distance nor the time that a finger spends lifted', () => {
    const pointers = createTwoFingers();
    pointers.removePointer(createPointer(0, 0.5));
    pointers.addPointer(createPointer(0, 2), 300);
    const movement = pointers.movePointer(createPointer(0, 2.1), 316, CRANK);
    expect(movement).toEqual({ angle: expect.closeTo(0.1), durationMs: 16 });
  });
});

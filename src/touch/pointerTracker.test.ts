import { createPointerTracker } from './pointerTracker';

const pointer = { id: 0, x: 10, y: 20 };

function pressPointer() {
  const handlers = { onPointerDown: jest.fn(), onPointerMove: jest.fn(), onPointerEnd: jest.fn() };
  const tracker = createPointerTracker();
  tracker.setHandlers(handlers);
  tracker.addPointer(pointer);
  return { tracker, ...handlers };
}

it('ends a pointer once when a cancellation follows its release', () => {
  const { tracker, onPointerEnd } = pressPointer();
  tracker.liftPointer(pointer);
  tracker.cancelPointer(pointer);
  expect(onPointerEnd.mock.calls).toEqual([[pointer, false]]);
});

it('cancels a pointer whose id is reused without a release', () => {
  const { tracker, onPointerEnd } = pressPointer();
  tracker.addPointer(pointer);
  expect(onPointerEnd.mock.calls).toEqual([[pointer, true]]);
});

it('ignores the move of a resting finger', () => {
  const { tracker, onPointerMove } = pressPointer();
  tracker.movePointer({ ...pointer });
  expect(onPointerMove).not.toHaveBeenCalled();
});

it('ignores a finger that went down elsewhere', () => {
  const { tracker, onPointerEnd } = pressPointer();
  tracker.liftPointer({ ...pointer, id: 1 });
  expect(onPointerEnd).not.toHaveBeenCalled();
});

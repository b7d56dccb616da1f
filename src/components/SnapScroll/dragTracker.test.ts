import { createDragTracker, DRAG_THRESHOLD, VELOCITY_WINDOW_MS } from './dragTracker';

const FINGER = { id: 0, x: 200, y: 100 };
const OTHER_FINGER = { id: 1, x: 20, y: 300 };

function createPressedTracker() {
  const listener = {
    onDragStart: jest.fn(),
    onDrag: jest.fn(),
    onDragEnd: jest.fn(),
    onTap: jest.fn(),
  };
  const tracker = createDragTracker(listener);
  tracker.addPointer(FINGER);
  return { tracker, listener };
}

it('taps where the finger touched down when it slips by the threshold', () => {
  const { tracker, listener } = createPressedTracker();
  const slippedFinger = { ...FINGER, x: FINGER.x + DRAG_THRESHOLD };
  tracker.movePointer(slippedFinger, 10);
  tracker.endPointer(slippedFinger, 20, false);
  expect(listener.onTap).toHaveBeenCalledWith(FINGER);
});

it('does not tap after moving beyond the threshold', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.movePointer({ ...FINGER, x: FINGER.x + DRAG_THRESHOLD + 1 }, 10);
  tracker.endPointer(FINGER, 20, false);
  expect(listener.onTap).not.toHaveBeenCalled();
});

it('does not tap when the touch is cancelled', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.endPointer(FINGER, 20, true);
  expect(listener.onTap).not.toHaveBeenCalled();
});

it('taps while another finger rests', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.addPointer(OTHER_FINGER);
  tracker.endPointer(OTHER_FINGER, 20, false);
  expect(listener.onTap).toHaveBeenCalledWith(OTHER_FINGER);
});

it('drags while another finger rests', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.addPointer(OTHER_FINGER);
  tracker.movePointer({ ...OTHER_FINGER, x: OTHER_FINGER.x + 50 }, 10);
  expect(listener.onDrag).toHaveBeenLastCalledWith(50);
});

it('does not tap with a finger under which the content has scrolled', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.addPointer(OTHER_FINGER);
  tracker.movePointer({ ...OTHER_FINGER, x: OTHER_FINGER.x + 50 }, 10);
  tracker.endPointer(FINGER, 20, false);
  expect(listener.onTap).not.toHaveBeenCalled();
});

it('reports the velocity of a fling', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.movePointer({ ...FINGER, x: 160 }, 10);
  tracker.endPointer({ ...FINGER, x: 60 }, 60, false);
  expect(listener.onDragEnd).toHaveBeenCalledWith(-2);
});

it('reports no velocity when the finger paused before lifting', () => {
  const { tracker, listener } = createPressedTracker();
  tracker.movePointer({ ...FINGER, x: 160 }, 10);
  tracker.movePointer({ ...FINGER, x: 60 }, 60);
  tracker.endPointer({ ...FINGER, x: 60 }, 61 + VELOCITY_WINDOW_MS, false);
  expect(listener.onDragEnd).toHaveBeenCalledWith(0);
});

import { computeLayerShift, isInRange } from './parallax';

const RANGE = { offset: 1000, windowWidth: 400, margin: 100 };

function createSlice(x: number) {
  return { x, y: 0, width: 50, height: 50 };
}

it('moves the path layer with the scroll offset', () => {
  expect(computeLayerShift(1000, 1, 400)).toBe(-1000);
});

it('aligns a slower layer with the path at the centre of the window', () => {
  const centreOnPath = 1200;
  expect(centreOnPath * 0.8 + computeLayerShift(1000, 0.8, 400)).toBe(200);
});

it('mounts a slice inside the margin', () => {
  expect(isInRange(createSlice(1499), RANGE)).toBe(true);
});

it.each([850, 1500])('does not mount a slice beyond the margin, at x = %d', (x) => {
  expect(isInRange(createSlice(x), RANGE)).toBe(false);
});

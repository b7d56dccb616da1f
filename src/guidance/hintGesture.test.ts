import { computeHintPose, computeHintTimeline } from './hintGesture';

const start = { x: 0, y: 100 };
const end = { x: 0, y: 0 };

it('keeps the finger down halfway through a drag', () => {
  const timeline = computeHintTimeline([[start, end]]);
  expect(computeHintPose(timeline, timeline.durationMs / 2)).toEqual({
    x: 0,
    y: 50,
    pressure: 1,
    opacity: 1,
  });
});

it('lifts the finger halfway between two taps', () => {
  const timeline = computeHintTimeline([[start], [end]]);
  expect(computeHintPose(timeline, timeline.durationMs / 2)).toMatchObject({ y: 50, pressure: 0 });
});

it('keeps the hand invisible for an empty gesture', () => {
  const timeline = computeHintTimeline([]);
  expect(computeHintPose(timeline, timeline.durationMs / 2).opacity).toBe(0);
});

import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { getDistanceToRect } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { DYNAMICS } from '../../music/dynamics';
import { computeBubbleCentre, computeBubblePath } from './bubblePath';
import { BUBBLE_LIFETIME_MS } from './bubbleRules';
import { computeDynamicsLayout } from './dynamicsLayout';

const ROUTE_COUNT = 21;
const SAMPLE_COUNT = 50;

describe.each(WINDOW_SIZES)('the dynamics layout at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const layout = computeDynamicsLayout(frame);

  function sampleBubbles(ageMs: number) {
    return DYNAMICS.flatMap((size) =>
      Array.from({ length: ROUTE_COUNT }, (_, id) => {
        const bubble = { id, note: 'C4', size, spawnTimeMs: 0, popTimeMs: null } as const;
        const centre = computeBubbleCentre(computeBubblePath(layout, bubble), ageMs);
        return { ...centre, radius: layout.bubbleDiameters[size] / 2 };
      }),
    );
  }

  const circles = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    sampleBubbles((index / SAMPLE_COUNT) * BUBBLE_LIFETIME_MS),
  ).flat();

  it('keeps the toad and the bird in the safe area, clear of the buttons and the caption', () => {
    const { toad, companion, captionArea } = layout;

    expect(findLayoutViolations(frame, { toad, companion }, captionArea)).toEqual([]);
  });

  it('makes the smallest bubble at least 64 pt', () => {
    expect(layout.bubbleDiameters.p).toBeGreaterThanOrEqual(64);
  });

  it('makes each louder bubble at least a third wider', () => {
    const { p, mf, f } = layout.bubbleDiameters;

    expect(Math.min(mf / p, f / mf)).toBeGreaterThanOrEqual(4 / 3);
  });

  it('keeps every bubble between the sides of the safe area', () => {
    const { x: left, width } = frame.safeArea;

    const outside = circles.filter(
      ({ x, radius }) => x - radius < left || x + radius > left + width,
    );

    expect(outside).toEqual([]);
  });

  it('keeps every bubble clear of the caption', () => {
    const covered = circles.filter(
      (circle) => getDistanceToRect(circle, layout.captionArea) < circle.radius,
    );

    expect(covered).toEqual([]);
  });

  it('never moves the centre of a bubble under the back button', () => {
    expect(
      circles.filter((circle) => getDistanceToRect(circle, frame.leadingButton) === 0),
    ).toEqual([]);
  });

  it('floats every bubble off the top of the window', () => {
    const bottoms = sampleBubbles(BUBBLE_LIFETIME_MS).map(({ y, radius }) => y + radius);

    expect(Math.max(...bottoms)).toBeCloseTo(0);
  });
});

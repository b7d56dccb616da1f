import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { computeMapLayout, getBirdWaitingX } from './mapLayout';

const MIN_VISIBLE_WIDTH_OF_NEXT_STOP = 56;
const ROUNDING_ERROR = 0.01;

describe.each(WINDOW_SIZES)('$name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { stops, snapOffsets, panorama, bird, scale } = computeMapLayout(frame);

  it('presents each stop as a valid target', () => {
    const violations = stops.flatMap(({ gameId, bounds }, index) =>
      findLayoutViolations(frame, { [gameId]: { ...bounds, x: bounds.x - snapOffsets[index] } }),
    );
    expect(violations).toEqual([]);
  });

  it('shows the edge of the next stop', () => {
    const visibleWidths = stops
      .slice(1)
      .map(({ bounds }, index) => snapOffsets[index] + frame.width - bounds.x);
    expect(Math.min(...visibleWidths)).toBeGreaterThanOrEqual(MIN_VISIBLE_WIDTH_OF_NEXT_STOP);
  });

  it('covers the height of the window', () => {
    expect(panorama.y).toBeLessThan(ROUNDING_ERROR);
    expect(panorama.y + panorama.height).toBeGreaterThan(frame.height - ROUNDING_ERROR);
  });

  it('shows the waiting bird whole at the first stop', () => {
    expect(bird.x + getBirdWaitingX(0) * scale - snapOffsets[0]).toBeGreaterThanOrEqual(0);
  });
});

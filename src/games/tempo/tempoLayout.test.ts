import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { ROPE, SPEED_DIAL } from './artGeometry';
import { computeTempoLayout } from './tempoLayout';

const ROUNDING_TOLERANCE = 0.01;

describe.each(WINDOW_SIZES)('computeTempoLayout at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { crankTarget, speedDial, clearing } = computeTempoLayout(frame);

  it('keeps the crank and the dial in the safe area, clear of the controls', () => {
    expect(findLayoutViolations(frame, { crankTarget, speedDial })).toEqual([]);
  });

  it('makes the crank at least 160 pt wide', () => {
    expect(crankTarget.width).toBeGreaterThanOrEqual(160);
  });

  it('covers the window with the clearing', () => {
    const gaps = [
      clearing.x,
      clearing.y,
      frame.width - clearing.x - clearing.width,
      frame.height - clearing.y - clearing.height,
    ];
    expect(Math.max(...gaps)).toBeLessThan(ROUNDING_TOLERANCE);
  });

  it('hangs the dial on ropes that reach the top of the window', () => {
    const scale = speedDial.width / SPEED_DIAL.width;
    expect(speedDial.y + (SPEED_DIAL.shelfY - ROPE.height) * scale).toBeLessThanOrEqual(0);
  });
});

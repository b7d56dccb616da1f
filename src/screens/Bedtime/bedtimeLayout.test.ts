import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { computeBedtimeLayout } from './bedtimeLayout';

describe.each(WINDOW_SIZES)('$name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { bird, message, nest } = computeBedtimeLayout(frame);

  it('keeps the bird and the message apart and inside the safe area', () => {
    expect(findLayoutViolations(frame, { bird, message })).toEqual([]);
  });

  it('extends the bough beyond the left edge', () => {
    expect(nest.x).toBeLessThan(0);
  });
});

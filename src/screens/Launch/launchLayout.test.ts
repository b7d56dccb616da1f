import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { computeLaunchLayout } from './launchLayout';

it.each(WINDOW_SIZES)('keeps the play button valid at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { playButton } = computeLaunchLayout(frame);
  expect(findLayoutViolations(frame, { playButton })).toEqual([]);
});

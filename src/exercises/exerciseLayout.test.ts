import { findLayoutViolations } from '../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../test/windowSizes';
import { computeSceneFrame } from '../layout/sceneFrame';
import { computeExerciseLayout } from './exerciseLayout';

it.each(WINDOW_SIZES)('keeps the options, the card and the bird apart at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { options, cueCard, companion } = computeExerciseLayout(frame);
  const targets = { left: options[0], right: options[1], cueCard, companion };
  expect(findLayoutViolations(frame, targets)).toEqual([]);
});

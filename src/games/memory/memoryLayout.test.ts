import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { getCentre } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { findNearestTarget } from '../../layout/touchTargets';
import { computeMemoryLayout } from './memoryLayout';

describe.each(WINDOW_SIZES)('at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { birds, flowers, companion } = computeMemoryLayout(frame);

  it('has large, separate targets inside the safe area', () => {
    const targets = Object.fromEntries(birds.map(({ note, bounds }) => [note, bounds]));
    expect(findLayoutViolations(frame, targets)).toEqual([]);
  });

  it('keeps the companion out of the targets', () => {
    const companionCentre = getCentre(companion);
    expect(findNearestTarget(birds, companionCentre)).toBeUndefined();
  });

  it('perches each note above the previous one', () => {
    birds
      .slice(1)
      .forEach(({ bounds }, index) => expect(bounds.y).toBeLessThan(birds[index].bounds.y));
  });

  it('keeps the companion and the flowers inside the safe area', () => {
    const { safeArea } = frame;
    for (const { x, y, width, height } of [companion, ...flowers]) {
      expect(x).toBeGreaterThanOrEqual(safeArea.x);
      expect(x + width).toBeLessThanOrEqual(safeArea.x + safeArea.width);
      expect(y + height).toBeLessThanOrEqual(safeArea.y + safeArea.height);
    }
  });
});

import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { getCentre } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { findNearestTarget } from '../../layout/touchTargets';
import { NOTES } from '../../music/notes';
import { computeHarmonyLayout } from './harmonyLayout';

/** The eyes, as ratios of an owl's drawing. */
const EYE_RATIOS = { xs: [0.42, 0.58], y: 0.37 };

function isAscending(values: number[]): boolean {
  return values.slice(1).every((value, index) => value > values[index]);
}

describe.each(WINDOW_SIZES)('computeHarmonyLayout at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const { owls, captionArea } = computeHarmonyLayout(frame);

  it('keeps the touch areas large, apart and inside the safe area', () => {
    const targets = Object.fromEntries(owls.map(({ note, bounds }) => [note, bounds]));

    expect(findLayoutViolations(frame, targets, captionArea)).toEqual([]);
  });

  it('gives every owl an equal touch area', () => {
    const sizes = owls.map(({ bounds }) => `${bounds.width}x${bounds.height}`);

    expect(new Set(sizes).size).toBe(1);
  });

  it('orders the scale from left to right', () => {
    expect(isAscending(owls.map(({ bounds }) => getCentre(bounds).x))).toBe(true);
  });

  it('perches each owl higher than the one before', () => {
    expect(isAscending(owls.map(({ art }) => -(art.y + art.height)))).toBe(true);
  });

  it('draws each owl smaller than the one before', () => {
    expect(isAscending(owls.map(({ art }) => -art.height))).toBe(true);
  });

  it('draws the low C more than one and a half times as large as the high C', () => {
    expect(owls[0].art.height / owls[7].art.height).toBeGreaterThan(1.5);
  });

  it.each(EYE_RATIOS.xs)('selects an owl by the eye at %d of its drawing', (xRatio) => {
    const selectedNotes = owls.map(({ art }) => {
      const eye = { x: art.x + art.width * xRatio, y: art.y + art.height * EYE_RATIOS.y };
      return findNearestTarget(owls, eye)?.note;
    });

    expect(selectedNotes).toEqual(NOTES);
  });
});

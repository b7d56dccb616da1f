import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { rhythmSprites } from '../../assets/images/rhythm';
import { getCentre, type Rect } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { RACE_DURATION_MS } from '../../music/noteValues';
import { computeSignLayout } from './courseLayout';
import { computeFootprints } from './footprintLayout';
import { BEFORE_RUN_TIME_MS } from './hopRules';
import {
  computeRhythmLayout,
  findRhythmTarget,
  getHareBounds,
  getRhythmCaptionArea,
} from './rhythmLayout';

function isSeparate(first: Rect, second: Rect): boolean {
  return first.x + first.width < second.x || Math.abs(first.y - second.y) > first.height - 0.01;
}

describe.each(WINDOW_SIZES)('the rhythm layout at $name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const layout = computeRhythmLayout(frame);

  it.each([BEFORE_RUN_TIME_MS, 5000, RACE_DURATION_MS])('has valid targets at %d ms', (timeMs) => {
    const hares = layout.lanes.map((lane) => [lane.noteValue, getHareBounds(lane, timeMs)]);
    const targets = { startFlag: layout.startFlag, ...Object.fromEntries(hares) };

    expect(findLayoutViolations(frame, targets, getRhythmCaptionArea(frame))).toEqual([]);
  });

  it('finds a running hare where it is, and not where it started', () => {
    const [lane] = layout.lanes;
    const timeMs = 10_000;

    expect(findRhythmTarget(layout, getCentre(getHareBounds(lane, timeMs)), timeMs)).toBe('half');
    expect(findRhythmTarget(layout, getCentre(lane.hare), timeMs)).toBeUndefined();
  });

  it('selects a hare that is touched on its eye', () => {
    const eyeOffset = { x: -10, y: -330 };
    const selectedTargets = layout.lanes.map(({ start, hareScale }) => {
      const eye = { x: start.x + eyeOffset.x * hareScale, y: start.y + eyeOffset.y * hareScale };
      return findRhythmTarget(layout, eye, BEFORE_RUN_TIME_MS);
    });

    expect(selectedTargets).toEqual(['half', 'quarter', 'eighth']);
  });

  it('leaves 8, 16 and 32 footprints', () => {
    expect(layout.lanes.map((lane) => computeFootprints(lane).length)).toEqual([8, 16, 32]);
  });

  it('keeps the footprints apart, so that they can be counted', () => {
    for (const footprints of layout.lanes.map(computeFootprints)) {
      const overlappingFootprints = footprints.filter((footprint, index) =>
        footprints.slice(index + 1).some((other) => !isSeparate(footprint, other)),
      );

      expect(overlappingFootprints).toEqual([]);
    }
  });

  it('extends the two halves of each track past the right edge', () => {
    for (const { track } of layout.lanes) {
      const trackWidth = 2 * track.height * rhythmSprites.track.aspectRatio;

      expect(track.x + trackWidth).toBeGreaterThan(frame.width);
    }
  });

  it('starts the three hares on one straight line', () => {
    const [far, middle, near] = layout.lanes.map(({ start }) => start);

    expect((middle.x - far.x) / (middle.y - far.y)).toBeCloseTo(
      (near.x - far.x) / (near.y - far.y),
    );
  });

  it('keeps each sign inside the safe area and before the first footprint', () => {
    for (const lane of layout.lanes) {
      const { board } = computeSignLayout(lane);

      expect(board.x).toBeGreaterThanOrEqual(frame.safeArea.x);
      expect(board.x + board.width).toBeLessThan(computeFootprints(lane)[0].x);
    }
  });

  it('writes each note value at 15 pt or more', () => {
    for (const lane of layout.lanes) {
      expect(computeSignLayout(lane).fontSize).toBeGreaterThanOrEqual(15);
    }
  });
});

import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { getCentre, type Rect } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { findPitchTarget } from './findPitchTarget';
import { computePitchLayout, getSpiderBounds } from './pitchLayout';
import { TOP_STEP } from './pitchSteps';

function nameTargets(prefix: string, rects: Rect[]): Record<string, Rect> {
  return Object.fromEntries(rects.map((rect, index) => [`${prefix}${index}`, rect]));
}

describe.each(WINDOW_SIZES)('the pitch layout at $name', ({ insets, ...size }) => {
  const frame = computeSceneFrame(size, insets);
  const layout = computePitchLayout(frame);
  const fixedTargets = { web: layout.webTarget, ...nameTargets('chord', layout.chordButtons) };

  it('has valid threads, chord buttons and web', () => {
    const threads = nameTargets('thread', layout.threads);
    expect(findLayoutViolations(frame, { ...fixedTargets, ...threads })).toEqual([]);
  });

  it.each([0, TOP_STEP])('has valid spiders on step %d', (step) => {
    const spiders = layout.threads.map((_, index) => getSpiderBounds(layout, index, step));
    const targets = { ...fixedTargets, ...nameTargets('spider', spiders) };
    expect(findLayoutViolations(frame, targets)).toEqual([]);
  });

  it('leaves at least 24 pt between two steps', () => {
    expect(layout.threadLength / TOP_STEP).toBeGreaterThanOrEqual(24);
  });

  it('leaves the hub of the web free with every spider at the top', () => {
    const spiderSteps = [TOP_STEP, TOP_STEP, TOP_STEP];
    expect(findPitchTarget(layout, spiderSteps, getCentre(layout.web))?.kind).toBe('web');
  });
});

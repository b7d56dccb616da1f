import { FakeAudioEngine } from '../../../test/FakeAudioEngine';
import { createNarrator } from '../../guidance/narrator';
import { MIN_STEP_DURATION_MS, playExplanation, type ExplanationProgress } from './explanation';

function startExplanation(isNarrationOn: boolean) {
  const engine = new FakeAudioEngine();
  const narrator = createNarrator(engine);
  narrator.setEnabled(isNarrationOn);
  const steps: (ExplanationProgress & { line: string | null })[] = [];
  const onEnd = jest.fn();
  const cancel = playExplanation(narrator, {
    onProgress: (progress) => steps.push({ ...progress, line: narrator.getLine() }),
    onEnd,
  });
  return { engine, steps, onEnd, cancel };
}

beforeEach(() => jest.useFakeTimers());

describe('playExplanation', () => {
  it('highlights each hare while its count is spoken', () => {
    const { steps } = startExplanation(true);

    jest.runAllTimers();

    expect(steps.map(({ line, highlightedLane }) => [line, highlightedLane])).toEqual([
      ['narr_hare_finish', undefined],
      ['narr_hare_count_half', 'half'],
      ['narr_hare_count_quarter', 'quarter'],
      ['narr_hare_count_eighth', 'eighth'],
      [null, undefined],
    ]);
  });

  it('lets every line finish', () => {
    const { engine } = startExplanation(true);

    jest.runAllTimers();

    expect(engine.voices.map(({ state }) => state)).toEqual(['ended', 'ended', 'ended', 'ended']);
  });

  it('shows the counts one by one with narration off', () => {
    const { steps } = startExplanation(false);

    jest.advanceTimersByTime(2 * MIN_STEP_DURATION_MS);

    expect(steps.map(({ countedLanes }) => countedLanes)).toEqual([
      [],
      ['half'],
      ['half', 'quarter'],
    ]);
  });

  it('goes no further after it is cancelled', () => {
    const { steps, onEnd, cancel } = startExplanation(true);

    cancel();
    jest.runAllTimers();

    expect(steps).toHaveLength(1);
    expect(onEnd).not.toHaveBeenCalled();
  });
});

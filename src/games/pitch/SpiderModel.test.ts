import * as fc from 'fast-check';
import { MAX_QUEUED_STEP_COUNT, SpiderModel, type SpiderEvent } from './SpiderModel';

const MIN_NOTE_INTERVAL_MS = 60;

function createSpider(initialStep: number) {
  const playedSteps: number[] = [];
  const playTimesMs: number[] = [];
  const arrivalSteps: number[] = [];
  const events: SpiderEvent[] = [];
  const spider = new SpiderModel(initialStep, {
    playStep(step) {
      playedSteps.push(step);
      playTimesMs.push(Date.now());
    },
    onArrival: (step) => arrivalSteps.push(step),
  });
  spider.subscribe((event) => events.push(event));
  return { spider, playedSteps, playTimesMs, arrivalSteps, events };
}

function listDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SpiderModel', () => {
  it('sounds the first crossed step at once', () => {
    const { spider, playedSteps } = createSpider(0);
    spider.climbTo(7);
    expect(playedSteps).toEqual([1]);
  });

  it('sounds every step of a climb made in one move', () => {
    const { spider, playedSteps } = createSpider(0);
    spider.climbTo(7);
    jest.runAllTimers();
    expect(playedSteps).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('finishes a climb before the descent that follows it', () => {
    const { spider, playedSteps } = createSpider(0);
    spider.climbTo(3);
    spider.climbTo(1);
    jest.runAllTimers();
    expect(playedSteps).toEqual([1, 2, 3, 2, 1]);
  });

  it('is silent while it moves within one step', () => {
    const { spider, playedSteps } = createSpider(2);
    spider.climbTo(2.49);
    expect(playedSteps).toEqual([]);
  });

  it('settles on the nearest step when released', () => {
    const { spider, events } = createSpider(2);
    spider.climbTo(2.4);
    spider.snapToStep();
    expect(events.at(-1)).toEqual({ type: 'moved', position: 2 });
  });

  it('reports an arrival only at the end of a climb', () => {
    const { spider, arrivalSteps } = createSpider(0);
    spider.climbTo(7);
    jest.runAllTimers();
    expect(arrivalSteps).toEqual([7]);
  });

  it('sounds its note when sent to the step that it is on', () => {
    const { spider, playedSteps } = createSpider(4);
    spider.sendToStep(4);
    expect(playedSteps).toEqual([4]);
  });

  it('drops its queued steps when it joins a chord', () => {
    const { spider, playedSteps } = createSpider(0);
    spider.climbTo(7);
    spider.joinChord(3);
    jest.runAllTimers();
    expect(playedSteps).toEqual([1]);
  });

  it('stops sounding soon after a long scrub', () => {
    const { spider, playedSteps } = createSpider(0);
    for (let moveIndex = 0; moveIndex < 50; moveIndex += 1) spider.climbTo(moveIndex % 2 ? 0 : 7);
    jest.runAllTimers();
    expect(playedSteps.length).toBeLessThanOrEqual(1 + MAX_QUEUED_STEP_COUNT);
  });
});

describe('any drag', () => {
  const move = fc.record({
    position: fc.double({ min: 0, max: 7, noNaN: true }),
    delayMs: fc.nat(150),
  });

  function assertForEveryDrag(
    check: (result: ReturnType<typeof createSpider>, endPosition: number) => void,
  ): void {
    const property = fc.property(fc.array(move, { minLength: 1, maxLength: 20 }), (moves) => {
      const result = createSpider(0);
      result.spider.soundCurrentStep();
      for (const { position, delayMs } of moves) {
        result.spider.climbTo(position);
        jest.advanceTimersByTime(delayMs);
      }
      jest.runAllTimers();
      check(result, moves[moves.length - 1].position);
    });
    fc.assert(property, { seed: 1 });
  }

  it('skips no step', () => {
    assertForEveryDrag(({ playedSteps }) => {
      expect(
        listDifferences(playedSteps).filter((difference) => Math.abs(difference) !== 1),
      ).toEqual([]);
    });
  });

  it('leaves at least 60 ms between two notes', () => {
    assertForEveryDrag(({ playTimesMs }) => {
      expect(Math.min(...listDifferences(playTimesMs))).toBeGreaterThanOrEqual(
        MIN_NOTE_INTERVAL_MS,
      );
    });
  });

  it('ends on the step under the finger', () => {
    assertForEveryDrag(({ spider }, endPosition) => {
      expect(spider.getStep()).toBeCloseTo(Math.round(endPosition));
    });
  });
});

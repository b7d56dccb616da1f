import { DRIFT_TOLERANCE_MS, RaceClock, START_LATENCY_MS } from './RaceClock';

describe('RaceClock', () => {
  it('follows the wall clock without reports', () => {
    expect(new RaceClock(1000).getPosition(6000)).toBe(5000 - START_LATENCY_MS);
  });

  it('moves to the first reported position', () => {
    const clock = new RaceClock(0);

    clock.applyReport(250, 400);

    expect(clock.getPosition(500)).toBe(350);
  });

  it.each([
    [DRIFT_TOLERANCE_MS, false],
    [DRIFT_TOLERANCE_MS + 1, true],
  ])('on a drift of %d ms, reports a move: %s', (driftMs, isMoved) => {
    expect(new RaceClock(0).applyReport(250, 250 + START_LATENCY_MS + driftMs)).toBe(isMoved);
  });

  it('ignores one report that is delivered late', () => {
    const clock = new RaceClock(0);
    clock.applyReport(250, 350);

    clock.applyReport(500, 780);

    expect(clock.getPosition(1100)).toBe(1000);
  });

  it('follows audio that resumes after a pause', () => {
    const clock = new RaceClock(0);
    clock.applyReport(250, 350);

    for (const positionMs of [500, 750, 1000]) clock.applyReport(positionMs, positionMs + 2100);

    expect(clock.getPosition(3100)).toBe(1000);
  });

  it('ignores a position left over from the previous playback', () => {
    expect(new RaceClock(0).applyReport(900, 20)).toBe(false);
  });
});

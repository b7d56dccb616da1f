import { applyGain, measurePeak, mixAtIntervals, type Signal } from '../dsp/signal';
import { readWavSound } from '../soundFiles';

const ONSET_THRESHOLD_RATIO = 0.1;
/** Longer than any drum stays above the threshold, and shorter than an eighth note. */
const MIN_ONSET_INTERVAL_MS = 300;
/** Each file is rounded to 16 bits separately. */
const ROUNDING_TOLERANCE = 4 / 32767;

function subtractSignal(signal: Signal, subtrahend: Signal): Signal {
  return mixAtIntervals([signal, applyGain(subtrahend, -1)], 0);
}

function readMixWithoutClick(mask: string): Signal {
  return subtractSignal(readWavSound(`race_${mask}`), readWavSound('race_000'));
}

function detectOnsetsMs(signal: Signal): number[] {
  const threshold = ONSET_THRESHOLD_RATIO * measurePeak(signal);
  const onsetsMs: number[] = [];
  let previousOnsetMs = -Infinity;
  signal.samples.forEach((sample, index) => {
    const timeMs = (1000 * index) / signal.sampleRate;
    if (Math.abs(sample) > threshold && timeMs - previousOnsetMs > MIN_ONSET_INTERVAL_MS) {
      onsetsMs.push(timeMs);
      previousOnsetMs = timeMs;
    }
  });
  return onsetsMs;
}

function measureGridErrorMs(onsetsMs: number[], intervalMs: number): number {
  return Math.max(...onsetsMs.map((onsetMs, index) => Math.abs(onsetMs - index * intervalMs)));
}

describe('the race', () => {
  it.each([
    { mask: '100', onsetCount: 8, intervalMs: 1500 },
    { mask: '010', onsetCount: 16, intervalMs: 750 },
    { mask: '001', onsetCount: 32, intervalMs: 375 },
  ])('has $onsetCount onsets within 1 ms of the grid in lane $mask', (lane) => {
    const onsetsMs = detectOnsetsMs(readMixWithoutClick(lane.mask));

    expect(onsetsMs).toHaveLength(lane.onsetCount);
    expect(measureGridErrorMs(onsetsMs, lane.intervalMs)).toBeLessThanOrEqual(1);
  });

  it('has a click within 1 ms of each of its 16 beats', () => {
    const onsetsMs = detectOnsetsMs(readWavSound('race_000'));

    expect(onsetsMs).toHaveLength(16);
    expect(measureGridErrorMs(onsetsMs, 750)).toBeLessThanOrEqual(1);
  });

  it.each(['000', '001', '010', '011', '100', '101', '110', '111'])(
    'lasts exactly 12 s in mix %s',
    (mask) => {
      const { samples, sampleRate } = readWavSound(`race_${mask}`);

      expect(samples.length).toBe(12 * sampleRate);
    },
  );

  it.each([
    { mask: '011', laneMasks: ['010', '001'] },
    { mask: '101', laneMasks: ['100', '001'] },
    { mask: '110', laneMasks: ['100', '010'] },
    { mask: '111', laneMasks: ['100', '010', '001'] },
  ])('has the samples of its single lanes in mix $mask', ({ mask, laneMasks }) => {
    const expectedMix = mixAtIntervals(laneMasks.map(readMixWithoutClick), 0);

    const difference = subtractSignal(readMixWithoutClick(mask), expectedMix);

    expect(measurePeak(difference)).toBeLessThan(ROUNDING_TOLERANCE);
  });
});

describe.each([
  { key: 'race_steps_half', onsetCount: 2, intervalMs: 1500 },
  { key: 'race_steps_quarter', onsetCount: 4, intervalMs: 750 },
  { key: 'race_steps_eighth', onsetCount: 8, intervalMs: 375 },
])('$key', ({ key, onsetCount, intervalMs }) => {
  it(`has ${onsetCount} onsets within 1 ms of the grid`, () => {
    const onsetsMs = detectOnsetsMs(readWavSound(key));

    expect(onsetsMs).toHaveLength(onsetCount);
    expect(measureGridErrorMs(onsetsMs, intervalMs)).toBeLessThanOrEqual(1);
  });

  it('has the same stroke as the other note values', () => {
    const readFirstStroke = ({ samples, sampleRate }: Signal) => samples.slice(0, 0.3 * sampleRate);

    expect(readFirstStroke(readWavSound(key))).toEqual(
      readFirstStroke(readWavSound('race_steps_quarter')),
    );
  });
});

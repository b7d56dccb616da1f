/** Mono audio. Full scale is ±1. */
export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

export interface TimedSignal {
  signal: Signal;
  startSeconds: number;
}

export const TWO_PI = 2 * Math.PI;

export function convertMidiToHz(midiNumber: number): number {
  return 440 * 2 ** ((midiNumber - 69) / 12);
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Raised-cosine ramp: 0 for `position` ≤ 0, and 1 for `position` ≥ 1. */
export function computeRamp(position: number): number {
  return 0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, position)));
}

/** Returns a linear congruential generator of uniform values in [-1, 1). */
export function createNoiseGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 31 - 1;
  };
}

export function createSignal(
  durationSeconds: number,
  sampleRate: number,
  computeSample: (timeSeconds: number, index: number) => number,
): Signal {
  const length = Math.round(durationSeconds * sampleRate);
  const samples = new Float32Array(length).map((_, index) =>
    computeSample(index / sampleRate, index),
  );
  return { samples, sampleRate };
}

export function getDurationSeconds({ samples, sampleRate }: Signal): number {
  return samples.length / sampleRate;
}

export function measurePeak({ samples }: Signal): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function applyGain(signal: Signal, gain: number): Signal {
  return { ...signal, samples: signal.samples.map((sample) => sample * gain) };
}

export function normalisePeak(signal: Signal, peakDb: number): Signal {
  return applyGain(signal, convertDbToGain(peakDb) / measurePeak(signal));
}

export function applyFadeOut({ samples, sampleRate }: Signal, fadeSeconds: number): Signal {
  const lastIndex = samples.length - 1;
  const fadeLength = fadeSeconds * sampleRate;
  return {
    samples: samples.map((sample, index) => sample * computeRamp((lastIndex - index) / fadeLength)),
    sampleRate,
  };
}

/**
 * Sums `parts`, which share one sample rate. The result lasts `durationSeconds`, by default until
 * the last part ends.
 */
export function mixSignals(parts: TimedSignal[], durationSeconds?: number): Signal {
  const { sampleRate } = parts[0].signal;
  const endTimes = parts.map((part) => part.startSeconds + getDurationSeconds(part.signal));
  const mix = createSignal(durationSeconds ?? Math.max(...endTimes), sampleRate, () => 0);
  for (const { signal, startSeconds } of parts) {
    const offset = Math.round(startSeconds * sampleRate);
    const length = Math.min(signal.samples.length, mix.samples.length - offset);
    for (let index = 0; index < length; index++) {
      mix.samples[offset + index] += signal.samples[index];
    }
  }
  return mix;
}

/** Sums `signals`, starting one every `intervalSeconds`; with 0, they all start together. */
export function mixAtIntervals(
  signals: Signal[],
  intervalSeconds: number,
  durationSeconds?: number,
): Signal {
  const parts = signals.map((signal, index) => ({ signal, startSeconds: index * intervalSeconds }));
  return mixSignals(parts, durationSeconds);
}

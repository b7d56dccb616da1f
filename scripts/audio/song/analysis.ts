// Spectral envelope estimation by the CheapTrick method (Morise, 2015).
import { computePowers, createFourierTransform } from '../dsp/fourierTransform';
import type { Signal } from '../dsp/signal';
import { PICO_SAMPLE_RATE } from '../programs/pico';

/** The shape of the vocal tract at one instant, without the pitch. */
export interface Envelope {
  powers: Float64Array;
  /** The minimum phase of each bin, in radians. */
  phases: Float64Array;
  /** Normalised autocorrelation at the pitch period: 1 is fully voiced. */
  periodicity: number;
}

export const FRAME_SECONDS = 0.004;

const FFT_SIZE = 1024;
const BIN_COUNT = FFT_SIZE / 2 + 1;
const BIN_HZ = PICO_SAMPLE_RATE / FFT_SIZE;
const FOURIER_TRANSFORM = createFourierTransform(FFT_SIZE);
const EPSILON = 1e-12;

// Periods and lengths are in samples of the speech.
const MIN_PERIOD = 85;
const MAX_PERIOD = 200;
const UNVOICED_PERIOD = 64;
const CORRELATION_LENGTH = 320;
const MIN_VOICED_PERIODICITY = 0.5;

/** Raises the formants by 5 %, for a younger voice. */
const FORMANT_RATIO = 1.05;

function measureAutocorrelation(samples: Float32Array, centreIndex: number, lag: number): number {
  const startIndex = centreIndex - CORRELATION_LENGTH / 2 - Math.floor(lag / 2);
  let product = 0;
  let earlyEnergy = EPSILON;
  let lateEnergy = EPSILON;
  for (let index = startIndex; index < startIndex + CORRELATION_LENGTH; index++) {
    const early = samples[index] ?? 0;
    const late = samples[index + lag] ?? 0;
    product += early * late;
    earlyEnergy += early ** 2;
    lateEnergy += late ** 2;
  }
  return product / Math.sqrt(earlyEnergy * lateEnergy);
}

function estimatePeriod(
  samples: Float32Array,
  centreIndex: number,
): { period: number; periodicity: number } {
  const correlations = Array.from({ length: MAX_PERIOD - MIN_PERIOD + 1 }, (_, index) =>
    measureAutocorrelation(samples, centreIndex, MIN_PERIOD + index),
  );
  const periodicity = Math.max(0, ...correlations);
  const isVoiced = periodicity >= MIN_VOICED_PERIODICITY;
  const period = isVoiced ? MIN_PERIOD + correlations.indexOf(periodicity) : UNVOICED_PERIOD;
  return { period, periodicity };
}

/** Returns the power spectrum of three periods under a Hann window. */
function measurePowers(samples: Float32Array, centreIndex: number, period: number): Float64Array {
  const radius = Math.round(1.5 * period);
  const windowed = Array.from({ length: 2 * radius + 1 }, (_, index) => {
    const offset = index - radius;
    const weight = 0.5 + 0.5 * Math.cos((Math.PI * offset) / radius);
    return (samples[centreIndex + offset] ?? 0) * weight;
  });
  const windowEnergy = 0.75 * radius;
  const powers = computePowers(FOURIER_TRANSFORM.computeSpectrum(windowed));
  return powers.map((power) => power / windowEnergy);
}

/** Averages `powers` over two thirds of the distance between harmonics. */
function smoothPowers(powers: Float64Array, period: number): Float64Array {
  const radius = Math.max(1, Math.round(FFT_SIZE / period / 3));
  return powers.map((_, bin) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += powers[(bin + offset + FFT_SIZE) % FFT_SIZE];
    }
    return sum / (2 * radius + 1);
  });
}

/** Removes the harmonics from a cepstrum, and folds it so that its spectrum has minimum phase. */
function computeLifterWeight(quefrency: number, period: number): number {
  if (quefrency === 0) return 1;
  if (quefrency >= FFT_SIZE / 2) return 0;
  const angle = (Math.PI * quefrency) / period;
  const smoothing = Math.sin(angle) / angle;
  const formantRecovery = 1.3 - 0.3 * Math.cos(2 * angle);
  return 2 * smoothing * formantRecovery;
}

function estimateEnvelope(samples: Float32Array, centreIndex: number): Envelope {
  const { period, periodicity } = estimatePeriod(samples, centreIndex);
  const powers = smoothPowers(measurePowers(samples, centreIndex, period), period);
  const cepstrum = FOURIER_TRANSFORM.computeInverse({
    real: powers.map((power) => 0.5 * Math.log(power + EPSILON)),
    imaginary: new Float64Array(FFT_SIZE),
  });
  const logSpectrum = FOURIER_TRANSFORM.computeSpectrum(
    cepstrum.map((value, quefrency) => value * computeLifterWeight(quefrency, period)),
  );
  return {
    powers: logSpectrum.real.slice(0, BIN_COUNT).map((logAmplitude) => Math.exp(2 * logAmplitude)),
    phases: logSpectrum.imaginary.slice(0, BIN_COUNT),
    periodicity,
  };
}

/** Returns one envelope every `FRAME_SECONDS`. */
export function analyseSpeech({ samples, sampleRate }: Signal): Envelope[] {
  const frameLength = FRAME_SECONDS * sampleRate;
  return Array.from({ length: Math.floor(samples.length / frameLength) }, (_, frameIndex) =>
    estimateEnvelope(samples, frameIndex * frameLength),
  );
}

/** Returns the triangular average of `envelopes` within `frameRadius` of `speechSeconds`. */
export function interpolateEnvelope(
  envelopes: Envelope[],
  speechSeconds: number,
  frameRadius: number,
): Envelope {
  const position = speechSeconds / FRAME_SECONDS;
  const powers = new Float64Array(BIN_COUNT);
  const phases = new Float64Array(BIN_COUNT);
  let periodicity = 0;
  for (let index = Math.ceil(position - frameRadius); index <= position + frameRadius; index++) {
    const weight = (1 - Math.abs(index - position) / frameRadius) / frameRadius;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      powers[bin] += weight * envelopes[index].powers[bin];
      phases[bin] += weight * envelopes[index].phases[bin];
    }
    periodicity += weight * envelopes[index].periodicity;
  }
  return { powers, phases, periodicity };
}

function convertHzToBin(frequencyHz: number): number {
  return frequencyHz / FORMANT_RATIO / BIN_HZ;
}

/** Averages over `radiusHz`, so that a formant between two sung harmonics keeps its energy. */
export function getPowerDensity(envelope: Envelope, frequencyHz: number, radiusHz: number): number {
  const centreBin = convertHzToBin(frequencyHz);
  const radius = Math.max(1, radiusHz / BIN_HZ);
  let sum = 0;
  let weightSum = EPSILON;
  for (let bin = Math.ceil(centreBin - radius); bin <= centreBin + radius; bin++) {
    const weight = 1 - Math.abs(bin - centreBin) / radius;
    sum += weight * (envelope.powers[bin] ?? 0);
    weightSum += weight;
  }
  return sum / weightSum;
}

export function getPhase(envelope: Envelope, frequencyHz: number): number {
  return envelope.phases[Math.round(convertHzToBin(frequencyHz))];
}

// Harmonic-plus-noise synthesis.
import { createFourierTransform } from '../dsp/fourierTransform';
import {
  computeRamp,
  createNoiseGenerator,
  mixAtIntervals,
  TWO_PI,
  type Signal,
} from '../dsp/signal';
import { FRAME_SECONDS, getPhase, getPowerDensity } from './analysis';
import { UNVOICED_CONSONANTS, VOICED_OBSTRUENTS } from './phones';
import type { SungFrame } from './sungFrames';

/** The complex amplitude of one harmonic. */
interface Phasor {
  real: number;
  imaginary: number;
}

const SAMPLE_RATE = 32000;
const FRAME_LENGTH = FRAME_SECONDS * SAMPLE_RATE;
const SILENT_PHASOR: Phasor = { real: 0, imaginary: 0 };

const NOISE_WINDOW_LENGTH = 2 * FRAME_LENGTH;
const NOISE_BIN_HZ = SAMPLE_RATE / NOISE_WINDOW_LENGTH;
const NOISE_BAND_HZ = { min: 250, max: 8300 };
const NOISE_SEED = 1;
const FOURIER_TRANSFORM = createFourierTransform(NOISE_WINDOW_LENGTH);

/** In a voiced sound, the noise fraction rises from `min` to `max` around a crossover frequency. */
const VOICED_NOISE_FRACTION = { min: 0.001, max: 0.6 };
const NOISE_CROSSOVER_HZ = { obstruent: 2200, sonorant: 6000 };

/** Returns the fraction of the frame's power at `frequencyHz` that is rendered as noise. */
function computeNoiseFraction({ symbol, voicing }: SungFrame, frequencyHz: number): number {
  const isObstruent = UNVOICED_CONSONANTS.has(symbol) || VOICED_OBSTRUENTS.has(symbol);
  const crossoverHz = isObstruent ? NOISE_CROSSOVER_HZ.obstruent : NOISE_CROSSOVER_HZ.sonorant;
  const { min, max } = VOICED_NOISE_FRACTION;
  const voicedFraction = min + (max - min) * computeRamp(frequencyHz / crossoverHz - 0.5);
  return interpolate(1, voicedFraction, voicing);
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function computePhasors(frame: SungFrame): Phasor[] {
  return frame.harmonicPowers.map((power, index) => {
    const frequencyHz = (index + 1) * frame.fundamentalHz;
    const harmonicFraction = 1 - computeNoiseFraction(frame, frequencyHz);
    const amplitude = frame.gain * Math.sqrt(2 * power * harmonicFraction);
    const phase = getPhase(frame.envelope, frequencyHz);
    return { real: amplitude * Math.cos(phase), imaginary: amplitude * Math.sin(phase) };
  });
}

/** Returns one sample, at `fraction` of the way between two frames' harmonics. */
function sumHarmonics(from: Phasor[], to: Phasor[], fraction: number, phase: number): number {
  let sum = 0;
  for (let index = 0; index < Math.max(from.length, to.length); index++) {
    const start = from[index] ?? SILENT_PHASOR;
    const end = to[index] ?? SILENT_PHASOR;
    const angle = (index + 1) * phase;
    sum += interpolate(start.real, end.real, fraction) * Math.cos(angle);
    sum -= interpolate(start.imaginary, end.imaginary, fraction) * Math.sin(angle);
  }
  return sum;
}

function synthesiseHarmonics(frames: SungFrame[]): Signal {
  const phasors = frames.map(computePhasors);
  let phase = 0;
  const samples = new Float32Array((frames.length - 1) * FRAME_LENGTH).map((_, sampleIndex) => {
    const index = Math.floor(sampleIndex / FRAME_LENGTH);
    const fraction = sampleIndex / FRAME_LENGTH - index;
    const [from, to] = [frames[index], frames[index + 1]];
    phase += (TWO_PI * interpolate(from.fundamentalHz, to.fundamentalHz, fraction)) / SAMPLE_RATE;
    return sumHarmonics(phasors[index], phasors[index + 1], fraction, phase);
  });
  return { samples, sampleRate: SAMPLE_RATE };
}

/** Returns two frames' length of noise with the spectrum of `frame`, under a sine window. */
function synthesiseNoiseWindow(frame: SungFrame, generateNoise: () => number): Signal {
  const real = new Float64Array(NOISE_WINDOW_LENGTH);
  const imaginary = new Float64Array(NOISE_WINDOW_LENGTH);
  const firstBin = Math.ceil(NOISE_BAND_HZ.min / NOISE_BIN_HZ);
  for (let bin = firstBin; bin * NOISE_BIN_HZ < NOISE_BAND_HZ.max; bin++) {
    const frequencyHz = bin * NOISE_BIN_HZ;
    const power = getPowerDensity(frame.envelope, frequencyHz, NOISE_BIN_HZ) * NOISE_BIN_HZ;
    const noisePower = power * computeNoiseFraction(frame, frequencyHz);
    const amplitude = NOISE_WINDOW_LENGTH * frame.gain * Math.sqrt(2 * noisePower);
    const phase = Math.PI * generateNoise();
    real[bin] = amplitude * Math.cos(phase);
    imaginary[bin] = amplitude * Math.sin(phase);
  }
  const samples = Float32Array.from(
    FOURIER_TRANSFORM.computeInverse({ real, imaginary }),
    (sample, index) => sample * Math.sin((Math.PI * index) / NOISE_WINDOW_LENGTH),
  );
  return { samples, sampleRate: SAMPLE_RATE };
}

function synthesiseNoise(frames: SungFrame[]): Signal {
  const generateNoise = createNoiseGenerator(NOISE_SEED);
  // A window is centred one frame after its start, so the first belongs to the second frame.
  const windows = frames.slice(1, -1).map((frame) => synthesiseNoiseWindow(frame, generateNoise));
  return mixAtIntervals(windows, FRAME_SECONDS);
}

export function synthesiseFrames(frames: SungFrame[]): Signal {
  return mixAtIntervals([synthesiseHarmonics(frames), synthesiseNoise(frames)], 0);
}

import {
  computeRamp,
  convertMidiToHz,
  createNoiseGenerator,
  createSignal,
  TWO_PI,
  type Signal,
} from '../dsp/signal';
import { applyFilters } from '../programs/ffmpeg';

const DURATION_SECONDS = 0.85;
const ATTACK_SECONDS = 0.04;
const RELEASE_SECONDS = 0.4;
const HARMONIC_NUMBERS = [1, 2, 3, 4, 5];
/** Harmonics roll off above this frequency, as in the vowel /u/. */
const VOWEL_CUTOFF_HZ = 700;
const VIBRATO_HZ = 6;

function computeHarmonicAmplitude(harmonicNumber: number, fundamentalHz: number): number {
  if (harmonicNumber === 1) return 0.8;
  return 0.9 / (1 + ((harmonicNumber * fundamentalHz) / VOWEL_CUTOFF_HZ) ** 4);
}

function computeDetuneCents(timeSeconds: number): number {
  const initialGlide = -60 * Math.exp(-timeSeconds / 0.025);
  const vibratoDepth = 9 * computeRamp((timeSeconds - 0.15) / 0.2);
  const finalFall = -35 * computeRamp((timeSeconds - 0.68) / 0.17);
  return initialGlide + vibratoDepth * Math.sin(TWO_PI * VIBRATO_HZ * timeSeconds) + finalFall;
}

function synthesiseTone(fundamentalHz: number, sampleRate: number): Signal {
  let phase = 0;
  return createSignal(DURATION_SECONDS, sampleRate, (timeSeconds) => {
    phase += (TWO_PI * fundamentalHz * 2 ** (computeDetuneCents(timeSeconds) / 1200)) / sampleRate;
    // Quadratic phase offsets lower the peak, which leaves headroom for four owls.
    return HARMONIC_NUMBERS.reduce((sum, harmonicNumber, index) => {
      const amplitude = computeHarmonicAmplitude(harmonicNumber, fundamentalHz);
      return sum + amplitude * Math.sin(harmonicNumber * phase + index ** 2);
    }, 0);
  });
}

/** Synthesises an owl's hoot: five harmonics, and breath noise that is strongest at the attack. */
export function synthesiseHoot(midiNumber: number, sampleRate: number): Signal {
  const fundamentalHz = convertMidiToHz(midiNumber);
  const tone = synthesiseTone(fundamentalHz, sampleRate);
  const noise = createSignal(DURATION_SECONDS, sampleRate, createNoiseGenerator(midiNumber));
  const breath = applyFilters(noise, [`bandpass=f=${2 * fundamentalHz}:t=q:w=2`, 'lowpass=f=1500']);

  return createSignal(DURATION_SECONDS, sampleRate, (timeSeconds, index) => {
    const attack = computeRamp(timeSeconds / ATTACK_SECONDS);
    const release = computeRamp((DURATION_SECONDS - timeSeconds) / RELEASE_SECONDS);
    const breathGain = 0.5 + 2.5 * Math.exp(-timeSeconds / 0.06);
    return attack * release * (tone.samples[index] + breathGain * breath.samples[index]);
  });
}

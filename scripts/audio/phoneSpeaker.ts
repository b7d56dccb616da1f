import { applyGain, convertDbToGain, type Signal } from './dsp/signal';
import { measureLoudness } from './programs/ffmpeg';

/** A phone speaker is modelled as a 4th-order Butterworth high-pass filter at this frequency. */
const CUTOFF_HZ = 450;
const SPEAKER_FILTERS = [0.5412, 1.3066].map((q) => `highpass=f=${CUTOFF_HZ}:t=q:w=${q}`);

/** The share of full-band loudness in a sound's level, so that it is also even on headphones. */
const FULL_BAND_WEIGHT = 0.25;

/** Returns the fraction of the power at `frequencyHz` that the speaker reproduces. */
export function computeSpeakerResponse(frequencyHz: number): number {
  return 1 / (1 + (CUTOFF_HZ / frequencyHz) ** 8);
}

export function measureSpeakerLufs(signal: Signal): number {
  return measureLoudness(signal, SPEAKER_FILTERS).momentaryLufs;
}

export function measureSpeakerLossLu(signal: Signal): number {
  return measureLoudness(signal).momentaryLufs - measureSpeakerLufs(signal);
}

/** Sets the weighted mean of the speaker's and the full band's momentary loudness. */
export function normaliseForSpeaker(signal: Signal, targetLufs: number): Signal {
  const currentLufs =
    FULL_BAND_WEIGHT * measureLoudness(signal).momentaryLufs +
    (1 - FULL_BAND_WEIGHT) * measureSpeakerLufs(signal);
  return applyGain(signal, convertDbToGain(targetLufs - currentLufs));
}

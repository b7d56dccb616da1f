import { computeRamp, convertMidiToHz, TWO_PI } from '../dsp/signal';
import { BEAT_SECONDS, type ScoreNote } from './score';

const PORTAMENTO = { seconds: 0.07, anticipationSeconds: 0.055 };
const VIBRATO = {
  frequencyHz: 5.5,
  depthSemitones: 0.2,
  delaySeconds: 0.15,
  attackSeconds: 0.2,
  releaseSeconds: 0.05,
};

function computeVibratoSemitones(elapsedSeconds: number, noteSeconds: number): number {
  const attack = computeRamp((elapsedSeconds - VIBRATO.delaySeconds) / VIBRATO.attackSeconds);
  const release = computeRamp((noteSeconds - elapsedSeconds) / VIBRATO.releaseSeconds);
  const oscillation = Math.sin(TWO_PI * VIBRATO.frequencyHz * elapsedSeconds);
  return VIBRATO.depthSemitones * attack * release * oscillation;
}

/** At most 4 cents: a perfectly steady pitch sounds mechanical. */
function computeDriftSemitones(timeSeconds: number): number {
  const slowDrift = 0.025 * Math.sin(TWO_PI * 1.7 * timeSeconds);
  const fastDrift = 0.015 * Math.sin(TWO_PI * 11.3 * timeSeconds);
  return slowDrift + fastDrift;
}

/** Returns the sung pitch at `timeSeconds` after the start of the first of `notes`. */
export function computeFundamentalHz(notes: ScoreNote[], timeSeconds: number): number {
  let midiNumber = notes[0].midiNumber + computeDriftSemitones(timeSeconds);
  let previousNote = notes[0];
  let elapsedSeconds = timeSeconds;
  for (const note of notes) {
    const noteSeconds = note.beatCount * BEAT_SECONDS;
    const glidePosition = (elapsedSeconds + PORTAMENTO.anticipationSeconds) / PORTAMENTO.seconds;
    midiNumber += (note.midiNumber - previousNote.midiNumber) * computeRamp(glidePosition);
    midiNumber += computeVibratoSemitones(elapsedSeconds, noteSeconds);
    previousNote = note;
    elapsedSeconds -= noteSeconds;
  }
  return convertMidiToHz(midiNumber);
}

import type { Signal } from '../dsp/signal';
import { synthesiseSpeech } from '../programs/pico';
import phoneLabels from './phoneLabels.json';

/** One speech sound, in Pico's X-SAMPA symbols; `u_c` is the closure of an unvoiced stop. */
export interface Phone {
  symbol: string;
  startSeconds: number;
  endSeconds: number;
}

export interface SpokenPhrase {
  speech: Signal;
  phones: Phone[];
}

/** Pico's speaking rate, relative to normal speech. */
export const SOURCE_SPEED = 0.6;

/** A low pitch has closely spaced harmonics, which sample the spectral envelope densely. */
const VOICE_MARKUP = `<speed level="${SOURCE_SPEED * 100}"><pitch level="65">`;

export const VOWELS = new Set('a e E i o O u y 2 9 6 @ a~ o~ e~ 9~'.split(' '));
export const UNVOICED_CONSONANTS = new Set('p t k f s S u_c'.split(' '));
export const VOICED_OBSTRUENTS = new Set('v z Z b d g R'.split(' '));
/** Consonants that the sung vowels would mask at their spoken level. */
export const WEAK_CONSONANTS = new Set('p t k f R'.split(' '));

/** Has Pico speak `syllables`, and returns the speech with its stored phone boundaries. */
export function synthesiseSpokenPhrase(syllables: string[]): SpokenPhrase {
  const stressedText = syllables.map((syllable) => `'${syllable}`).join('.');
  const markup = `${VOICE_MARKUP}<phoneme ph="${stressedText}"/>`;
  const labels = phoneLabels.find((candidate) => candidate.markup === markup);
  if (!labels) throw new Error(`phoneLabels.json has no entry for the markup ${markup}`);

  const speech = synthesiseSpeech(markup);
  if (speech.samples.length !== labels.sampleCount) {
    throw new Error(
      `Expected ${labels.sampleCount} samples from Pico for ${markup}: ${speech.samples.length}`,
    );
  }
  return { speech, phones: labels.phones };
}

import { mixSignals, normalisePeak, type Signal, type TimedSignal } from '../dsp/signal';
import { applyFilters } from '../programs/ffmpeg';
import { writeVoiceSound } from '../voice/voiceFiles';
import { analyseSpeech } from './analysis';
import { synthesiseSpokenPhrase, VOWELS } from './phones';
import { computePhraseSeconds, SONG_PHRASES, type Phrase } from './score';
import { computeSungFrames } from './sungFrames';
import { synthesiseFrames } from './synthesis';
import { mapPhonesToMelody, MAX_LEADING_CONSONANT_SECONDS } from './timeMapping';

/** The first beat leaves room for the consonant before it. */
const FIRST_BEAT_SECONDS = MAX_LEADING_CONSONANT_SECONDS + 0.01;
const BREATH_SECONDS = { beforeConsonant: 0.14, beforeVowel: 0.035 };
const EQUALISER = ['highpass=f=120', 'highshelf=f=500:t=q:w=0.707:g=7'];
const PEAK_DB = -6;
const KILOBIT_RATE = 80;

function getBreathSeconds(phrase: Phrase, nextPhrase: Phrase): number {
  if (phrase.restBeatCount > 0) return 0;
  const startsWithVowel = VOWELS.has(nextPhrase.syllables[0][0]);
  return startsWithVowel ? BREATH_SECONDS.beforeVowel : BREATH_SECONDS.beforeConsonant;
}

/** `startSeconds` of the result is relative to the phrase's first beat. */
function synthesisePhrase(phrase: Phrase, nextPhrase: Phrase): TimedSignal {
  const { speech, phones } = synthesiseSpokenPhrase(phrase.syllables);
  const segments = mapPhonesToMelody(phones, phrase.melody, getBreathSeconds(phrase, nextPhrase));
  const frames = computeSungFrames(analyseSpeech(speech), segments, phrase.melody.flat());
  return { signal: synthesiseFrames(frames), startSeconds: segments[0].song.start };
}

/** The result lasts a whole number of beats and ends in a breath, so it loops in time. */
function synthesiseSong(phrases: Phrase[]): Signal {
  let elapsedSeconds = 0;
  const parts = phrases.map((phrase, index) => {
    const beatSeconds = FIRST_BEAT_SECONDS + elapsedSeconds;
    elapsedSeconds += computePhraseSeconds(phrase);
    const part = synthesisePhrase(phrase, phrases[(index + 1) % phrases.length]);
    return { ...part, startSeconds: beatSeconds + part.startSeconds };
  });
  return normalisePeak(applyFilters(mixSignals(parts, elapsedSeconds), EQUALISER), PEAK_DB);
}

function writeSong(key: string, phrases: Phrase[]): void {
  const text = phrases.flatMap((phrase) => phrase.syllables).join(' ');
  const synthesiseSignal = (): Signal => synthesiseSong(phrases);
  writeVoiceSound({ key, text, kilobitRate: KILOBIT_RATE, synthesiseSignal });
}

export function buildSong(): void {
  writeSong('song_volette', SONG_PHRASES);
  writeSong('song_excerpt', SONG_PHRASES.slice(0, 1));
}

import { SOURCE_SPEED, VOWELS, type Phone } from './phones';
import { computeNotesSeconds, type ScoreNote } from './score';

interface Interval {
  start: number;
  end: number;
}

/**
 * Maps an interval of the speech linearly onto an interval of the song. Both are in seconds; the
 * song's time is 0 on the phrase's first beat, so a leading consonant has a negative time.
 */
export interface TimeSegment {
  symbol: string;
  speech: Interval;
  song: Interval;
}

/** A point of a vowel, as a fraction of its spoken duration, and its time in the song. */
interface VowelAnchor {
  fraction: number;
  songSeconds: number;
}

export const MAX_LEADING_CONSONANT_SECONDS = 0.11;
const MAX_CONSONANT_FRACTION_OF_SYLLABLE = 0.45;
/** Consonants are sung 15 % slower than in normal speech. */
const CONSONANT_TIME_SCALE = 1.15 * SOURCE_SPEED;
/** The fraction of a vowel, at each end, that is a transition from or to a consonant. */
const TRANSITION_FRACTION = 0.35;
const MAX_TRANSITION_FRACTION_OF_SUNG_VOWEL = 0.3;

function getPhoneSeconds(phone: Phone): number {
  return phone.endSeconds - phone.startSeconds;
}

/** Maps `consonants` so that they end at `endSeconds` and last at most `maxSeconds`. */
function mapConsonants(consonants: Phone[], endSeconds: number, maxSeconds: number): TimeSegment[] {
  if (consonants.length === 0) return [];
  const speechEndSeconds = consonants[consonants.length - 1].endSeconds;
  const spokenSeconds = speechEndSeconds - consonants[0].startSeconds;
  const scale = Math.min(CONSONANT_TIME_SCALE, maxSeconds / spokenSeconds);
  const mapTime = (seconds: number): number => endSeconds - (speechEndSeconds - seconds) * scale;
  return consonants.map((phone) => ({
    symbol: phone.symbol,
    speech: { start: phone.startSeconds, end: phone.endSeconds },
    song: { start: mapTime(phone.startSeconds), end: mapTime(phone.endSeconds) },
  }));
}

/** The transitions keep the rate of normal speech; only the centre of the vowel is stretched. */
function getVowelAnchors(vowel: Phone, { start, end }: Interval, isFinal: boolean): VowelAnchor[] {
  const transitionSeconds = Math.min(
    TRANSITION_FRACTION * getPhoneSeconds(vowel) * SOURCE_SPEED,
    MAX_TRANSITION_FRACTION_OF_SUNG_VOWEL * (end - start),
  );
  if (isFinal) {
    // The second half of a final vowel decays into noise, and is left out.
    return [
      { fraction: 0, songSeconds: start },
      { fraction: 0.3, songSeconds: start + transitionSeconds },
      { fraction: 0.5, songSeconds: end },
    ];
  }
  return [
    { fraction: 0, songSeconds: start },
    { fraction: TRANSITION_FRACTION, songSeconds: start + transitionSeconds },
    { fraction: 1 - TRANSITION_FRACTION, songSeconds: end - transitionSeconds },
    { fraction: 1, songSeconds: end },
  ];
}

function mapVowel(vowel: Phone, song: Interval, isFinal: boolean): TimeSegment[] {
  const anchors = getVowelAnchors(vowel, song, isFinal);
  const getSpeechSeconds = ({ fraction }: VowelAnchor): number =>
    vowel.startSeconds + fraction * getPhoneSeconds(vowel);
  return anchors.slice(1).map((anchor, index) => ({
    symbol: vowel.symbol,
    speech: { start: getSpeechSeconds(anchors[index]), end: getSpeechSeconds(anchor) },
    song: { start: anchors[index].songSeconds, end: anchor.songSeconds },
  }));
}

/**
 * Starts each vowel on its beat, with its consonants just before the beat. The final vowel ends
 * `breathSeconds` early.
 */
export function mapPhonesToMelody(
  phones: Phone[],
  melody: ScoreNote[][],
  breathSeconds: number,
): TimeSegment[] {
  const vowelIndices = phones.flatMap((phone, index) => (VOWELS.has(phone.symbol) ? [index] : []));
  if (vowelIndices.length !== melody.length) {
    throw new Error(`Expected ${melody.length} vowels in the phrase: ${vowelIndices.length}`);
  }

  const syllableSegments = vowelIndices.flatMap((vowelIndex, syllableIndex) => {
    const vowel = phones[vowelIndex];
    const start = computeNotesSeconds(melody.slice(0, syllableIndex).flat());
    const end = start + computeNotesSeconds(melody[syllableIndex]);
    if (syllableIndex === melody.length - 1) {
      return mapVowel(vowel, { start, end: end - breathSeconds }, true);
    }
    const consonants = mapConsonants(
      phones.slice(vowelIndex + 1, vowelIndices[syllableIndex + 1]),
      end,
      MAX_CONSONANT_FRACTION_OF_SYLLABLE * (end - start),
    );
    const vowelEnd = consonants[0]?.song.start ?? end;
    return [...mapVowel(vowel, { start, end: vowelEnd }, false), ...consonants];
  });

  const leadingConsonants = phones.slice(0, vowelIndices[0]);
  return [
    ...mapConsonants(leadingConsonants, 0, MAX_LEADING_CONSONANT_SECONDS),
    ...syllableSegments,
  ];
}

/** Returns the phone that is sung at `songSeconds`, and the matching time in the speech. */
export function findSpeechPosition(
  segments: TimeSegment[],
  songSeconds: number,
): { symbol: string; speechSeconds: number } {
  const { symbol, speech, song } =
    segments.find((segment) => songSeconds < segment.song.end) ?? segments[segments.length - 1];
  const fraction = (songSeconds - song.start) / (song.end - song.start);
  return { symbol, speechSeconds: speech.start + fraction * (speech.end - speech.start) };
}

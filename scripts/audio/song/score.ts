// « À la volette », traditional, written in F major.

export interface ScoreNote {
  midiNumber: number;
  beatCount: number;
}

export interface Phrase {
  /** Pico's X-SAMPA transcription, one item per syllable. */
  syllables: string[];
  /** The notes of each syllable; a melisma has several. */
  melody: ScoreNote[][];
  restBeatCount: number;
}

interface Verse {
  firstLine: string;
  secondLine: string;
}

export const BEAT_SECONDS = 60 / 96;

/** To D major. */
const TRANSPOSITION_SEMITONES = -3;
const [C4, F4, G4, A4, B_FLAT_4, C5] = [60, 65, 67, 69, 70, 72];

function createNote(writtenMidiNumber: number, beatCount: number): ScoreNote {
  return { midiNumber: writtenMidiNumber + TRANSPOSITION_SEMITONES, beatCount };
}

/** Returns one note per syllable. */
function createMelody(midiNumbers: number[], beatCounts: number[]): ScoreNote[][] {
  return midiNumbers.map((midiNumber, index) => [createNote(midiNumber, beatCounts[index])]);
}

const LINE_RHYTHM = [0.5, 0.5, 1, 1, 1];
const FRAGMENT_RHYTHM = [0.5, 0.5, 0.5];
const REFRAIN_RHYTHM = [0.5, 0.25, 0.25, 0.5, 0.5];

const OPENING = [
  ...createMelody([F4, C4, F4, G4], LINE_RHYTHM),
  [createNote(A4, 0.5), createNote(F4, 0.5)],
];
const ANSWER = createMelody([A4, C5, A4, G4, F4], LINE_RHYTHM);
const FIRST_FRAGMENT = createMelody([A4, B_FLAT_4, C5], FRAGMENT_RHYTHM);
const FIRST_REFRAIN = createMelody([C5, B_FLAT_4, A4, B_FLAT_4, B_FLAT_4], REFRAIN_RHYTHM);
const SECOND_FRAGMENT = createMelody([G4, A4, B_FLAT_4], FRAGMENT_RHYTHM);
const SECOND_REFRAIN = createMelody([B_FLAT_4, A4, G4, A4, A4], REFRAIN_RHYTHM);
const CADENCE = createMelody([F4, A4, G4, C4, F4], LINE_RHYTHM);

/** À la volette */
const REFRAIN_TEXT = 'a.la.vo.lE.t@';
const VERSES: Verse[] = [
  // Mon petit oiseau / A pris sa volée
  { firstLine: 'mO~.p@.ti.twa.zo', secondLine: 'a.pRi.sa.vo.le' },
  // Il s'est envolé / Sur un oranger
  { firstLine: 'il.sE.tA~.vo.le', secondLine: 'sy.R9~.no.RA~.Ze' },
];

/** Sets as many syllables of `text` as `melody` has, so a fragment breaks its line off. */
function createPhrase(text: string, melody: ScoreNote[][], restBeatCount = 0): Phrase {
  return { syllables: text.split('.').slice(0, melody.length), melody, restBeatCount };
}

function createVersePhrases({ firstLine, secondLine }: Verse): Phrase[] {
  return [
    createPhrase(firstLine, OPENING),
    createPhrase(secondLine, ANSWER),
    createPhrase(firstLine, OPENING),
    createPhrase(secondLine, ANSWER),
    createPhrase(secondLine, FIRST_FRAGMENT, 0.5),
    createPhrase(REFRAIN_TEXT, FIRST_REFRAIN),
    createPhrase(secondLine, SECOND_FRAGMENT, 0.5),
    createPhrase(REFRAIN_TEXT, SECOND_REFRAIN),
    createPhrase(secondLine, CADENCE),
  ];
}

export const SONG_PHRASES = VERSES.flatMap(createVersePhrases);

export function computeNotesSeconds(notes: ScoreNote[]): number {
  return notes.reduce((sum, note) => sum + note.beatCount * BEAT_SECONDS, 0);
}

export function computePhraseSeconds({ melody, restBeatCount }: Phrase): number {
  return computeNotesSeconds(melody.flat()) + restBeatCount * BEAT_SECONDS;
}

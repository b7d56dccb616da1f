import type { Note } from './notes';

export const CHORDS = ['C', 'F', 'G', 'Am'] as const;
export type Chord = (typeof CHORDS)[number];

/** Ascending voicings that stay within C4 to C5. */
export const CHORD_VOICINGS: Record<Chord, readonly [Note, Note, Note]> = {
  C: ['C4', 'E4', 'G4'],
  F: ['C4', 'F4', 'A4'],
  G: ['D4', 'G4', 'B4'],
  Am: ['C4', 'E4', 'A4'],
};

export const CHORD_ROOTS: Record<Chord, Note> = { C: 'C4', F: 'F4', G: 'G4', Am: 'A4' };

/** The C major scale, in ascending order. */
export const NOTES = ['C4', 'D4', 'E4', 'F4', 'G4', 'A4', 'B4', 'C5'] as const;
export type Note = (typeof NOTES)[number];

export const MIDI_NUMBERS: Record<Note, number> = {
  C4: 60,
  D4: 62,
  E4: 64,
  F4: 65,
  G4: 67,
  A4: 69,
  B4: 71,
  C5: 72,
};

/** The notes of the memory game, one per bird colour. */
export const PENTATONIC_NOTES = ['C4', 'D4', 'E4', 'G4', 'A4'] as const satisfies readonly Note[];
export type PentatonicNote = (typeof PENTATONIC_NOTES)[number];

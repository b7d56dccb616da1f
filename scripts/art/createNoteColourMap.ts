import { NOTE_COLOURS } from '../../src/music/noteColours';
import type { Note } from '../../src/music/notes';

/** Returns the `colourMap` that repaints, for `note`, a drawing made in the colours of C4. */
export function createNoteColourMap(note: Note): Record<string, string> {
  const drawn = NOTE_COLOURS.C4;
  const { pigment, tint, ink } = NOTE_COLOURS[note];
  return { [drawn.pigment]: pigment, [drawn.tint]: tint, [drawn.ink]: ink };
}

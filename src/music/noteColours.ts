import type { Note } from './notes';

export interface NoteColour {
  /** The note's pigment, in the art and in the interface. */
  pigment: string;
  /** A pale surface for a label. */
  tint: string;
  /** Text and contours on `tint`. */
  ink: string;
}

/** Red, orange, yellow, green, teal, blue, violet and pink: a note keeps its colour in every game. */
export const NOTE_COLOURS: Record<Note, NoteColour> = {
  C4: { pigment: '#e85a48', tint: '#fcd8c4', ink: '#7c3034' },
  D4: { pigment: '#f6a04a', tint: '#fee6c4', ink: '#834320' },
  E4: { pigment: '#f9d850', tint: '#fff5c8', ink: '#72541c' },
  F4: { pigment: '#8cc455', tint: '#e2f0c8', ink: '#3c5e28' },
  G4: { pigment: '#45b5a0', tint: '#d0eee4', ink: '#205a52' },
  A4: { pigment: '#5fa0e0', tint: '#d6ecf4', ink: '#34507e' },
  B4: { pigment: '#a283d6', tint: '#e8dff6', ink: '#54407e' },
  C5: { pigment: '#f590bc', tint: '#fde2ec', ink: '#84345a' },
};

import music from '../i18n/fr/music.json';
import { NOTE_COLOURS } from './noteColours';
import { NOTES } from './notes';

it('gives each note, the two Cs included, a pigment of its own', () => {
  expect(new Set(NOTES.map((note) => NOTE_COLOURS[note].pigment)).size).toBe(NOTES.length);
});

it('gives each note, the two Cs included, a screen-reader label of its own', () => {
  expect(new Set(NOTES.map((note) => music.noteLabels[note])).size).toBe(NOTES.length);
});

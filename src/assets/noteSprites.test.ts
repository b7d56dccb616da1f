/** @jest-environment node */
import path from 'node:path';
import sharp from 'sharp';
import { NOTE_COLOURS } from '../music/noteColours';
import { NOTES, PENTATONIC_NOTES, type Note } from '../music/notes';

/** In RGB space. The two nearest pigments are further apart than this. */
const MAX_COLOUR_DISTANCE = 40;
const CHANNEL_COUNT = 3;

function countPigmentPixels(pixels: Buffer, note: Note): number {
  const pigment = [...Buffer.from(NOTE_COLOURS[note].pigment.slice(1), 'hex')];
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const differences = pigment.map((value, channel) => value - pixels[offset + channel]);
    if (Math.hypot(...differences) <= MAX_COLOUR_DISTANCE) pixelCount += 1;
  }
  return pixelCount;
}

/** Returns the note whose pigment covers the largest part of the committed sprite. */
async function identifyNote(spriteName: string): Promise<Note | undefined> {
  const filePath = path.join(__dirname, 'images', `${spriteName}.webp`);
  const pixels = await sharp(filePath).resize(64).removeAlpha().raw().toBuffer();
  const pixelCounts = NOTES.map((note) => countPigmentPixels(pixels, note));
  const maxCount = Math.max(...pixelCounts);
  return maxCount > 0 ? NOTES[pixelCounts.indexOf(maxCount)] : undefined;
}

it.each([
  { prefix: 'pitch/dewdrop', notes: NOTES },
  { prefix: 'harmony/star', notes: NOTES },
  { prefix: 'dynamics/bubble', notes: NOTES },
  { prefix: 'memory/bloom', notes: PENTATONIC_NOTES },
])('paints each $prefix sprite in the colour of its note', async ({ prefix, notes }) => {
  expect(await Promise.all(notes.map((note) => identifyNote(prefix + note)))).toEqual(notes);
});

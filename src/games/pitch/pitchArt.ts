import { pitchSprites } from '../../assets/images/pitch';
import type { SpriteAsset } from '../../assets/spriteAsset';
import type { Chord } from '../../music/chords';
import type { Note } from '../../music/notes';

export const SPIDER_SPECIES = ['gardenSpider', 'jumpingSpider', 'waspSpider'] as const;
export type SpiderSpecies = (typeof SPIDER_SPECIES)[number];

export const SILK_COLOUR = '#fffef8';

/** Each chord has a plant with its own silhouette, in the colour of the chord's root. */
export const CHORD_EMBLEMS: Record<Chord, { sprite: SpriteAsset; root: Note }> = {
  C: { sprite: pitchSprites.poppy, root: 'C4' },
  F: { sprite: pitchSprites.clover, root: 'F4' },
  G: { sprite: pitchSprites.starflower, root: 'G4' },
  Am: { sprite: pitchSprites.bellflower, root: 'A4' },
};

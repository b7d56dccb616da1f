import { pitchSprites } from '../../assets/images/pitch';
import type { SpriteAsset } from '../../assets/spriteAsset';
import type { Chord } from '../../music/chords';

export const SPIDER_SPECIES = ['gardenSpider', 'jumpingSpider', 'waspSpider'] as const;
export type SpiderSpecies = (typeof SPIDER_SPECIES)[number];

export const SILK_COLOUR = '#fffef8';

/** Each chord has a plant with its own silhouette, in the colour of the chord's root. */
export const CHORD_EMBLEMS: Record<Chord, SpriteAsset> = {
  C: pitchSprites.poppy,
  F: pitchSprites.clover,
  G: pitchSprites.starflower,
  Am: pitchSprites.bellflower,
};

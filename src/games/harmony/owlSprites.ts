import { harmonySprites } from '../../assets/images/harmony';
import type { SpriteAsset } from '../../assets/spriteAsset';
import type { Note } from '../../music/notes';
import type { OwlGroup } from './harmonyRules';

type OwlPart = 'body' | 'head' | 'foldedWings' | 'openWing' | 'eyelids' | 'openBeak';

const SPECIES = {
  C4: 'eagleOwl',
  D4: 'greyOwl',
  E4: 'tawnyOwl',
  F4: 'snowyOwl',
  G4: 'barnOwl',
  A4: 'longEaredOwl',
  B4: 'littleOwl',
  C5: 'owlet',
} as const satisfies Record<Note, string>;

export const GROUP_SPRITES: Record<OwlGroup, SpriteAsset> = {
  solo: harmonySprites.solo,
  duet: harmonySprites.duet,
  chord: harmonySprites.trio,
};

export function getOwlSprites(note: Note): Record<OwlPart, SpriteAsset> {
  const species = SPECIES[note];
  return {
    body: harmonySprites[`${species}Body`],
    head: harmonySprites[`${species}Head`],
    foldedWings: harmonySprites[`${species}FoldedWings`],
    openWing: harmonySprites[`${species}OpenWing`],
    eyelids: harmonySprites[`${species}Eyelids`],
    openBeak: harmonySprites[`${species}OpenBeak`],
  };
}

import { rhythmSprites } from '../../assets/images/rhythm';
import type { SpriteAsset } from '../../assets/spriteAsset';
import type { NoteValue } from '../../music/noteValues';

type HarePart = 'Sit' | 'Crouch' | 'Stretch' | 'Land' | 'Ears' | 'Head' | 'Eyelids';
type LaneProp = 'Verge' | 'Footprint' | 'Rosette' | 'Note';

export function getLaneSprite(noteValue: NoteValue, name: HarePart | LaneProp): SpriteAsset {
  return rhythmSprites[`${noteValue}${name}`];
}

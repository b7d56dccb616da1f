import { PENTATONIC_NOTES } from '../../music/notes';
import type { GameDefinition } from '../gameDefinition';
import { HedgeBackdrop } from './HedgeBackdrop';
import { MemoryPlayArea } from './MemoryPlayArea';

export const memoryGame: GameDefinition = {
  id: 'memory',
  animal: 'bird',
  introLine: 'narr_bird_intro',
  instructionLine: 'narr_bird_instruction',
  soundKeys: [
    ...PENTATONIC_NOTES.map((note) => `bird_${note}` as const),
    'sfx_success',
    'sfx_celebration',
  ],
  Backdrop: HedgeBackdrop,
  PlayArea: MemoryPlayArea,
};

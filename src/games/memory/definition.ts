import { PENTATONIC_NOTES } from '../../music/notes';
import type { GameDefinition } from '../gameDefinition';
import { MemoryPlayArea } from './MemoryPlayArea';
import { OrchardBackdrop } from './OrchardBackdrop';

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
  Backdrop: OrchardBackdrop,
  PlayArea: MemoryPlayArea,
};

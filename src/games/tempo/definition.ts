import { tempoSprites } from '../../assets/images/tempo';
import type { GameDefinition } from '../gameDefinition';
import { ClearingBackdrop } from './ClearingBackdrop';
import { RevealedTempo } from './RevealedTempo';
import { tempoContrasts } from './tempoContrasts';
import { TempoPlayArea } from './TempoPlayArea';

export const tempoGame: GameDefinition = {
  id: 'tempo',
  animal: 'bear',
  introLine: 'narr_bear_intro',
  instructionLine: 'narr_bear_instruction',
  soundKeys: ['song_volette'],
  Backdrop: ClearingBackdrop,
  PlayArea: TempoPlayArea,
  exercise: {
    ...tempoContrasts,
    soundKeys: ['song_excerpt'],
    questions: [
      { line: 'narr_question_faster', answer: 'more', cue: tempoSprites.swallow },
      { line: 'narr_question_slower', answer: 'less', cue: tempoSprites.snail },
    ],
    cover: tempoSprites.musicBox,
    RevealedOption: RevealedTempo,
  },
};

import { dynamicsSprites } from '../../assets/images/dynamics';
import type { GameDefinition } from '../gameDefinition';
import { BUBBLE_SOUND_KEYS, dynamicsContrasts } from './dynamicsContrasts';
import { computeDynamicsLayout } from './dynamicsLayout';
import { DynamicsPlayArea } from './DynamicsPlayArea';
import { PondBackdrop } from './PondBackdrop';
import { SingingToad } from './SingingToad';

export const dynamicsGame: GameDefinition = {
  id: 'dynamics',
  animal: 'toad',
  introLine: 'narr_toad_intro',
  instructionLine: 'narr_toad_instruction',
  soundKeys: BUBBLE_SOUND_KEYS,
  Backdrop: PondBackdrop,
  PlayArea: DynamicsPlayArea,
  getCaptionArea: (frame) => computeDynamicsLayout(frame).captionArea,
  exercise: {
    ...dynamicsContrasts,
    soundKeys: BUBBLE_SOUND_KEYS,
    questions: [
      { line: 'narr_question_louder', answer: 'more', cue: dynamicsSprites.forteToad },
      { line: 'narr_question_softer', answer: 'less', cue: dynamicsSprites.pianoToad },
    ],
    cover: dynamicsSprites.lilyLeaves,
    RevealedOption: SingingToad,
  },
};

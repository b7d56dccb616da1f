import { harmonySprites } from '../../assets/images/harmony';
import { NOTES } from '../../music/notes';
import type { GameDefinition } from '../gameDefinition';
import { HarmonyBackdrop } from './HarmonyBackdrop';
import { harmonyContrasts } from './harmonyContrasts';
import { computeHarmonyLayout } from './harmonyLayout';
import { HarmonyPlayArea } from './HarmonyPlayArea';
import { getHootKey } from './harmonyRules';
import { RevealedOwls } from './RevealedOwls';

const HOOT_KEYS = NOTES.map(getHootKey);

export const harmonyGame: GameDefinition = {
  id: 'harmony',
  animal: 'owl',
  introLine: 'narr_owl_intro',
  instructionLine: 'narr_owl_instruction',
  soundKeys: HOOT_KEYS,
  Backdrop: HarmonyBackdrop,
  PlayArea: HarmonyPlayArea,
  getCaptionArea: (frame) => computeHarmonyLayout(frame).captionArea,
  exercise: {
    ...harmonyContrasts,
    soundKeys: HOOT_KEYS,
    questions: [{ line: 'narr_question_together', answer: 'more', cue: harmonySprites.trio }],
    cover: harmonySprites.bush,
    RevealedOption: RevealedOwls,
  },
};

import { rhythmSprites } from '../../assets/images/rhythm';
import { NOTE_VALUES } from '../../music/noteValues';
import type { GameDefinition } from '../gameDefinition';
import { MeadowBackdrop } from './MeadowBackdrop';
import { RACE_MIX_KEYS } from './raceMixes';
import { RevealedHare } from './RevealedHare';
import { getStepSoundKey, rhythmContrasts } from './rhythmContrasts';
import { getRhythmCaptionArea } from './rhythmLayout';
import { RhythmPlayArea } from './RhythmPlayArea';

export const rhythmGame: GameDefinition = {
  id: 'rhythm',
  animal: 'hare',
  introLine: 'narr_hare_intro',
  instructionLine: 'narr_hare_instruction',
  soundKeys: RACE_MIX_KEYS,
  Backdrop: MeadowBackdrop,
  PlayArea: RhythmPlayArea,
  getCaptionArea: getRhythmCaptionArea,
  exercise: {
    ...rhythmContrasts,
    soundKeys: NOTE_VALUES.map(getStepSoundKey),
    questions: [
      { line: 'narr_question_quick_steps', answer: 'more', cue: rhythmSprites.quickStepsCue },
      { line: 'narr_question_slow_steps', answer: 'less', cue: rhythmSprites.slowStepsCue },
    ],
    cover: rhythmSprites.haystack,
    RevealedOption: RevealedHare,
  },
};

import { pitchSprites } from '../../assets/images/pitch';
import { CHORDS } from '../../music/chords';
import { NOTES } from '../../music/notes';
import type { GameDefinition } from '../gameDefinition';
import { PitchBackdrop } from './PitchBackdrop';
import { pitchContrasts } from './pitchContrasts';
import { PitchPlayArea } from './PitchPlayArea';
import { RevealedSpider } from './RevealedSpider';

const NOTE_KEYS = NOTES.map((note) => `spider_${note}` as const);
const CHORD_KEYS = CHORDS.map((chord) => `chord_${chord}` as const);

export const pitchGame: GameDefinition = {
  id: 'pitch',
  animal: 'spider',
  introLine: 'narr_spider_intro',
  instructionLine: 'narr_spider_instruction',
  soundKeys: [...NOTE_KEYS, ...CHORD_KEYS],
  Backdrop: PitchBackdrop,
  PlayArea: PitchPlayArea,
  exercise: {
    ...pitchContrasts,
    soundKeys: NOTE_KEYS,
    questions: [
      { line: 'narr_question_higher', answer: 'more', cue: pitchSprites.highCue },
      { line: 'narr_question_lower', answer: 'less', cue: pitchSprites.lowCue },
    ],
    cover: pitchSprites.leafCover,
    RevealedOption: RevealedSpider,
  },
};

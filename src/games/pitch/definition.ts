import { View } from 'react-native';
import type { GameDefinition } from '../gameDefinition';

export const pitchGame: GameDefinition = {
  id: 'pitch',
  animal: 'spider',
  introLine: 'narr_spider_intro',
  instructionLine: 'narr_spider_instruction',
  soundKeys: [],
  Backdrop: View,
  PlayArea: View,
};

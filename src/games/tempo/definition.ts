import { View } from 'react-native';
import type { GameDefinition } from '../gameDefinition';

export const tempoGame: GameDefinition = {
  id: 'tempo',
  animal: 'bear',
  introLine: 'narr_bear_intro',
  instructionLine: 'narr_bear_instruction',
  soundKeys: [],
  Backdrop: View,
  PlayArea: View,
};

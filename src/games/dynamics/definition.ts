import { View } from 'react-native';
import type { GameDefinition } from '../gameDefinition';

export const dynamicsGame: GameDefinition = {
  id: 'dynamics',
  animal: 'toad',
  introLine: 'narr_toad_intro',
  instructionLine: 'narr_toad_instruction',
  soundKeys: [],
  Backdrop: View,
  PlayArea: View,
};

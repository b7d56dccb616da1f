import { View } from 'react-native';
import type { GameDefinition } from '../gameDefinition';

export const rhythmGame: GameDefinition = {
  id: 'rhythm',
  animal: 'hare',
  introLine: 'narr_hare_intro',
  instructionLine: 'narr_hare_instruction',
  soundKeys: [],
  Backdrop: View,
  PlayArea: View,
};

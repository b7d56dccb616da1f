import { View } from 'react-native';
import type { GameDefinition } from '../gameDefinition';

export const memoryGame: GameDefinition = {
  id: 'memory',
  animal: 'bird',
  introLine: 'narr_bird_intro',
  instructionLine: 'narr_bird_instruction',
  soundKeys: [],
  Backdrop: View,
  PlayArea: View,
};

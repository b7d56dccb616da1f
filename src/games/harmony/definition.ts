import { View } from 'react-native';
import type { GameDefinition } from '../gameDefinition';

export const harmonyGame: GameDefinition = {
  id: 'harmony',
  animal: 'owl',
  introLine: 'narr_owl_intro',
  instructionLine: 'narr_owl_instruction',
  soundKeys: [],
  Backdrop: View,
  PlayArea: View,
};

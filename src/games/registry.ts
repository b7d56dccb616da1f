import { dynamicsGame } from './dynamics/definition';
import type { GameDefinition } from './gameDefinition';
import type { GameId } from './gameIds';
import { harmonyGame } from './harmony/definition';
import { memoryGame } from './memory/definition';
import { pitchGame } from './pitch/definition';
import { rhythmGame } from './rhythm/definition';
import { tempoGame } from './tempo/definition';

export const GAMES: Record<GameId, GameDefinition> = {
  tempo: tempoGame,
  pitch: pitchGame,
  harmony: harmonyGame,
  dynamics: dynamicsGame,
  rhythm: rhythmGame,
  memory: memoryGame,
};

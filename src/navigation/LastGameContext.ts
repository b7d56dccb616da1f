import { createContext, useContext } from 'react';
import type { GameId } from '../games/gameIds';

export const LastGameContext = createContext<GameId | null>(null);

/** Returns the game opened last since the app started, at whose stop the bird stands. */
export function useLastGameId(): GameId | null {
  return useContext(LastGameContext);
}

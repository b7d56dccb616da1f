import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { GameId } from '../../games/gameIds';

type ShownLeavesState = [readonly GameId[], (gameIds: readonly GameId[]) => void];

const ShownLeavesContext = createContext<ShownLeavesState | null>(null);

/** Remembers the map's leaves while the map is unmounted. */
export function ShownLeavesProvider({ children }: { children: ReactNode }): ReactNode {
  const state = useState<readonly GameId[]>([]);
  return <ShownLeavesContext value={state}>{children}</ShownLeavesContext>;
}

/** Records the leaves that the map shows, and returns those that it showed on its previous visit. */
export function usePreviousLeaves(visitedGameIds: readonly GameId[]): readonly GameId[] {
  const [shownGameIds, setShownGameIds] = useRequiredContext(
    ShownLeavesContext,
    'ShownLeavesProvider',
  );
  const [previousGameIds] = useState(shownGameIds);
  useEffect(() => setShownGameIds(visitedGameIds), [setShownGameIds, visitedGameIds]);
  return previousGameIds;
}

import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { GameId } from '../games/gameIds';
import type { ChildRoute, RootRoute } from './routes';
import { useEntryRoute, useHomeRoute } from './useHomeRoute';
import { useResetToRoute } from './useResetToRoute';

/** A double tap must not press a button of the screen that its first tap opened. */
export const NAVIGATION_DELAY_MS = 400;

interface ChildNavigation {
  /** False during `NAVIGATION_DELAY_MS`. Check it before an action that precedes a navigation. */
  canNavigate(): boolean;
  openEntry(): void;
  openHome(): void;
  openMap(): void;
  openGame(gameId: GameId): void;
  openGate(): void;
}

/** Navigation caused by a child's touch. Call it in a component that mounts with its screen. */
export function useChildNavigation(): ChildNavigation {
  const resetToRoute = useResetToRoute();
  const { name, params } = useRoute();
  const entryRoute = useEntryRoute();
  const homeRoute = useHomeRoute();
  const [mountTimeMs] = useState(() => performance.now());

  const canNavigate = (): boolean => performance.now() - mountTimeMs >= NAVIGATION_DELAY_MS;
  const openRoute = (route: RootRoute): void => {
    if (canNavigate()) resetToRoute(route);
  };

  return {
    canNavigate,
    openEntry: () => openRoute(entryRoute),
    openHome: () => openRoute(homeRoute),
    openMap: () => openRoute({ name: 'ForestMap' }),
    openGame: (gameId) => openRoute({ name: 'Game', params: { gameId } }),
    openGate: () =>
      openRoute({ name: 'ParentalGate', params: { returnRoute: { name, params } as ChildRoute } }),
  };
}

import { useActivePlayer, useProfiles } from '../context/storeHooks';
import { usePlayLimit } from '../playLimit/PlayLimitContext';
import type { ChildRoute } from './routes';

/** Returns the screen on which a player is chosen. */
export function useEntryRoute(): ChildRoute {
  return { name: useProfiles().length > 0 ? 'ChildPicker' : 'Launch' };
}

/** Returns where the app starts, and where it returns from the background or the Parent Area. */
export function useHomeRoute(): ChildRoute {
  const { isExpired } = usePlayLimit();
  const activePlayer = useActivePlayer();
  const entryRoute = useEntryRoute();
  if (isExpired) return { name: 'Bedtime' };
  return activePlayer ? { name: 'ForestMap' } : entryRoute;
}

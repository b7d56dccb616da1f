import { useMemo, useSyncExternalStore } from 'react';
import type { GameId } from '../games/gameIds';
import { DEFAULT_BIRD_COLOUR, type BirdColour, type ChildProfile } from '../profiles/childProfile';
import type { Settings } from '../storage/storedData';
import type { Store, StoreState } from './Store';
import { StoreContext } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

export interface ActivePlayer {
  /** Null for the guest. */
  profile: ChildProfile | null;
  birdColour: BirdColour;
}

type StoreActions = Omit<Store, 'getState' | 'subscribe'>;

/** The object and its functions never change, and using them causes no render. */
export function useStoreActions(): StoreActions {
  return useRequiredContext(StoreContext, 'StoreProvider');
}

/** Renders only when the selected value changes. `selectValue` must not create an object. */
export function useStoreSelector<Value>(selectValue: (state: StoreState) => Value): Value {
  const store = useRequiredContext(StoreContext, 'StoreProvider');
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

/** Also true after a failed read or a timeout, when the defaults apply. */
export function useIsStoreLoaded(): boolean {
  return useStoreSelector((state) => state.readStatus !== 'pending');
}

export function useSettings(): Settings {
  return useStoreSelector((state) => state.data.settings);
}

export function useProfiles(): readonly ChildProfile[] {
  return useStoreSelector((state) => state.data.profiles);
}

/** Null until a player is chosen, and after the active profile is deleted. */
export function useActivePlayer(): ActivePlayer | null {
  const player = useStoreSelector((state) => state.player);
  const profiles = useProfiles();
  return useMemo(() => {
    if (player === null) return null;
    const profile = profiles.find(({ id }) => id === player.profileId) ?? null;
    return { profile, birdColour: profile?.birdColour ?? DEFAULT_BIRD_COLOUR };
  }, [player, profiles]);
}

/** The games that the active player has visited. Renders on every progress write. */
export function useVisitedGameIds(): readonly GameId[] {
  const profileId = useStoreSelector((state) => state.player?.profileId ?? null);
  const guestVisitedGameIds = useStoreSelector((state) => state.guestVisitedGameIds);
  const gameProgress = useStoreSelector((state) => state.data.gameProgress);
  return useMemo(() => {
    if (profileId === null) return guestVisitedGameIds;
    return gameProgress
      .filter((row) => row.profileId === profileId && row.visitCount >= 1)
      .map(({ gameId }) => gameId);
  }, [profileId, guestVisitedGameIds, gameProgress]);
}

import { useStoreActions } from '../context/storeHooks';
import { useChildNavigation } from './useChildNavigation';

/** Returns a function that selects a profile, or the guest for null, and opens the map. */
export function useStartPlaying(): (profileId: string | null) => void {
  const { canNavigate, openMap } = useChildNavigation();
  const { selectPlayer } = useStoreActions();
  return (profileId) => {
    if (!canNavigate()) return;
    selectPlayer(profileId);
    openMap();
  };
}

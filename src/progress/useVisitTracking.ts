import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStoreActions } from '../context/storeHooks';
import type { GameId } from '../games/gameIds';
import { VisitTracker } from './VisitTracker';

/** Records one visit to `gameId`, and its foreground time, from mount to unmount. */
export function useVisitTracking(gameId: GameId): void {
  const { addProgress } = useStoreActions();
  useEffect(() => {
    const tracker = new VisitTracker(
      () => performance.now(),
      (increment) => addProgress(gameId, increment),
    );
    tracker.resume();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') tracker.resume();
      else tracker.pause();
    });
    return () => {
      subscription.remove();
      tracker.pause();
    };
  }, [gameId, addProgress]);
}

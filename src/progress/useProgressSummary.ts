import { useStoreSelector } from '../context/storeHooks';
import { summariseProgress, type ProgressSummary } from './summariseProgress';

export function useProgressSummary(profileId: string): ProgressSummary {
  const gameProgress = useStoreSelector((state) => state.data.gameProgress);
  const memoryRecords = useStoreSelector((state) => state.data.memoryRecords);
  return summariseProgress({ gameProgress, memoryRecords }, profileId);
}

import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useSoundPlayer } from '../../audio/SoundProvider';
import { useStoreActions } from '../../context/storeHooks';
import {
  useDeclareSceneMode,
  useGuidance,
  useIsSceneRunning,
} from '../../guidance/GuidanceContext';
import { MemorySession, type MemoryState } from './MemorySession';

export function useMemorySession(): MemoryState & Pick<MemorySession, 'tapBird'> {
  const { narrator } = useGuidance();
  const { play } = useSoundPlayer();
  const { recordMemoryLength } = useStoreActions();
  const isSceneRunning = useIsSceneRunning();
  const session = useMemo(
    () =>
      new MemorySession({
        narrator,
        playSound: play,
        recordLength: recordMemoryLength,
        random: Math.random,
      }),
    [narrator, play, recordMemoryLength],
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);

  useDeclareSceneMode(state.isInputLocked ? 'performing' : 'answering');
  useEffect(() => {
    if (!isSceneRunning) return undefined;
    session.start();
    return () => session.stop();
  }, [session, isSceneRunning]);

  return { ...state, tapBird: session.tapBird };
}

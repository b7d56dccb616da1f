import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useGuidance, useIsSceneRunning, useSceneMode } from '../guidance/GuidanceContext';
import { useResetToRoute } from '../navigation/useResetToRoute';
import { usePlayLimit } from './PlayLimitContext';

const YAWN_DURATION_MS = 3000;

const YawnContext = createContext(false);

/** Makes the bird yawn, then opens Bedtime. Both wait for a race or a sequence to finish. */
export function PlayLimitWatcher({ children }: { children: ReactNode }): ReactNode {
  const { isExpired, isYawnDue, markYawned } = usePlayLimit();
  const { narrator } = useGuidance();
  const resetToRoute = useResetToRoute();
  const isBedtimeOpen = useRoute().name === 'Bedtime';
  const isSceneRunning = useIsSceneRunning();
  const canInterrupt = useSceneMode() !== 'performing' && isSceneRunning;
  const [isYawning, setIsYawning] = useState(false);

  useEffect(() => {
    if (!isYawnDue || !canInterrupt) return undefined;
    return narrator.waitForSilence(() => {
      narrator.speak('narr_yawn');
      setIsYawning(true);
      markYawned();
    });
  }, [isYawnDue, canInterrupt, narrator, markYawned]);

  useEffect(() => {
    if (!isYawning) return undefined;
    const timer = setTimeout(() => setIsYawning(false), YAWN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isYawning]);

  useEffect(() => {
    if (isExpired && canInterrupt && !isBedtimeOpen) resetToRoute({ name: 'Bedtime' });
  }, [isExpired, canInterrupt, isBedtimeOpen, resetToRoute]);

  return <YawnContext value={isYawning}>{children}</YawnContext>;
}

/** True while the bird yawns, with narration on or off. */
export function useIsYawning(): boolean {
  return useContext(YawnContext);
}

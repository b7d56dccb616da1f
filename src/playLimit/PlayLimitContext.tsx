import {
  createContext,
  useCallback,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { useSettings } from '../context/storeHooks';
import { useRequiredContext } from '../context/useRequiredContext';
import { computePlayLimitStatus, type PlayLimitPhase } from './playLimitPhase';

interface PlayLimit {
  isExpired: boolean;
  /** True in the last minute, until `markYawned` is called. */
  isYawnDue: boolean;
  markYawned(): void;
}

const PlayLimitContext = createContext<PlayLimit | null>(null);

function usePlayLimitPhase(playDeadlineAt: string | null): PlayLimitPhase {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const refresh = (): void => {
        clearTimeout(timer);
        const { nextChangeInMs } = computePlayLimitStatus(playDeadlineAt, Date.now());
        if (nextChangeInMs !== null) timer = setTimeout(refresh, nextChangeInMs);
        notify();
      };
      refresh();
      // Timers do not run in the background.
      const subscription = AppState.addEventListener('change', refresh);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [playDeadlineAt],
  );
  return useSyncExternalStore(
    subscribe,
    () => computePlayLimitStatus(playDeadlineAt, Date.now()).phase,
  );
}

export function PlayLimitProvider({ children }: { children: ReactNode }): ReactNode {
  const { playDeadlineAt } = useSettings();
  const phase = usePlayLimitPhase(playDeadlineAt);
  const [yawnedDeadline, setYawnedDeadline] = useState<string | null>(null);

  const playLimit = useMemo(
    () => ({
      isExpired: phase === 'expired',
      isYawnDue: phase === 'ending' && yawnedDeadline !== playDeadlineAt,
      markYawned: () => setYawnedDeadline(playDeadlineAt),
    }),
    [phase, yawnedDeadline, playDeadlineAt],
  );
  return <PlayLimitContext value={playLimit}>{children}</PlayLimitContext>;
}

export function usePlayLimit(): PlayLimit {
  return useRequiredContext(PlayLimitContext, 'PlayLimitProvider');
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';
import { GateLock } from './GateLock';

type GateStatus = 'idle' | 'holding' | 'failed' | 'unlocked' | 'rejected';

interface GateOutcomes {
  onUnlock(): void;
  onRejection(): void;
}

/** Runs a `GateLock` while the screen is active. */
export function useGateLock(outcomes: GateOutcomes): { lock: GateLock; status: GateStatus } {
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<GateStatus>('idle');
  const [lock] = useState(
    () =>
      new GateLock({
        onHoldStart: () => setStatus('holding'),
        onAttemptFailure: () => setStatus('failed'),
        onUnlock: () => setStatus('unlocked'),
        onRejection: () => setStatus('rejected'),
      }),
  );
  const handleUnlock = useEffectEvent(outcomes.onUnlock);
  const handleRejection = useEffectEvent(outcomes.onRejection);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    lock.start();
    return () => lock.stop();
  }, [lock, isScreenActive]);

  useEffect(() => {
    if (status === 'unlocked') handleUnlock();
    if (status === 'rejected') handleRejection();
  }, [status]);

  return { lock, status };
}

import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useServices } from '../context/ServicesContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { useSettings } from '../context/storeHooks';
import { useIsScreenActive } from '../navigation/useIsScreenActive';
import type { SoundKey } from './soundManifest';
import { createSoundScope, type SoundPlayer } from './soundScope';

const SoundPlayerContext = createContext<SoundPlayer | null>(null);

interface SoundProviderProps {
  /** Loaded while the screen is active. Must be referentially stable. */
  soundKeys: readonly SoundKey[];
  children: ReactNode;
}

export function SoundProvider({ soundKeys, children }: SoundProviderProps): ReactNode {
  const { audioEngine } = useServices();
  const { musicVolume } = useSettings();
  const isScreenActive = useIsScreenActive();
  const scope = useMemo(
    () => createSoundScope(audioEngine, soundKeys, musicVolume),
    [audioEngine, soundKeys, musicVolume],
  );

  useEffect(() => {
    if (!isScreenActive) return undefined;
    scope.open();
    return scope.close;
  }, [scope, isScreenActive]);

  return <SoundPlayerContext value={scope}>{children}</SoundPlayerContext>;
}

export function useSoundPlayer(): SoundPlayer {
  return useRequiredContext(SoundPlayerContext, 'SoundProvider');
}

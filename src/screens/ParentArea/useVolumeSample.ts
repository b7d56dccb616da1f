import { useEffect, useState } from 'react';
import type { SoundKey } from '../../audio/soundManifest';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';

const MAX_SAMPLE_DURATION_MS = 2500;

/** Returns a function that plays the start of a sound. One sample plays at a time. */
export function useVolumeSample(): (key: SoundKey, volume: number) => void {
  const { audioEngine } = useServices();
  const isScreenActive = useIsScreenActive();
  const [sample, setSample] = useState<{ key: SoundKey; volume: number } | null>(null);
  if (sample !== null && !isScreenActive) setSample(null);

  useEffect(() => {
    if (sample === null) return undefined;
    const voiceId = audioEngine.play(sample.key, { volume: sample.volume });
    const timer = setTimeout(() => setSample(null), MAX_SAMPLE_DURATION_MS);
    return () => {
      clearTimeout(timer);
      audioEngine.stop(voiceId);
    };
  }, [audioEngine, sample]);

  return (key, volume) => setSample({ key, volume });
}

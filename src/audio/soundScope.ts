import type { AudioEngine, PlayOptions, VoiceId } from './audioEngine';
import type { SoundKey } from './soundManifest';

/** A screen's view of the engine. Volumes default to 1 and are multiplied by `musicVolume`. */
export interface SoundPlayer extends Pick<
  AudioEngine,
  'stop' | 'setRate' | 'setVolume' | 'pauseVoice' | 'resumeVoice'
> {
  play(key: SoundKey, options?: Partial<PlayOptions>): VoiceId;
}

export interface SoundScope extends SoundPlayer {
  open(): void;
  /** Releases every player that the scope used. Until `open`, `play` is silent. */
  close(): void;
}

const SILENT_VOICE_ID: VoiceId = -1;

export function createSoundScope(
  engine: AudioEngine,
  preloadedKeys: readonly SoundKey[],
  musicVolume: number,
): SoundScope {
  const usedKeys = new Set(preloadedKeys);
  let isOpen = false;

  return {
    open() {
      isOpen = true;
      engine.load(preloadedKeys);
    },
    close() {
      isOpen = false;
      engine.releasePlayers([...usedKeys]);
    },
    play(key, options) {
      if (!isOpen) return SILENT_VOICE_ID;
      usedKeys.add(key);
      return engine.play(key, { ...options, volume: (options?.volume ?? 1) * musicVolume });
    },
    setVolume: (voiceId, volume) => engine.setVolume(voiceId, volume * musicVolume),
    stop: engine.stop,
    setRate: engine.setRate,
    pauseVoice: engine.pauseVoice,
    resumeVoice: engine.resumeVoice,
  };
}

import type { AudioEngine, VoiceId } from './audioEngine';
import type { AudioBackend } from './nativePlayer';
import { SoundChannel } from './SoundChannel';
import type { SoundKey } from './soundManifest';

export function createAudioEngine(backend: AudioBackend): AudioEngine {
  const channels = new Map<SoundKey, SoundChannel>();
  const loadedKeys = new Set<SoundKey>();
  let lastVoiceId = 0;
  let isSuspended = false;

  function releaseChannel(key: SoundKey): void {
    channels.get(key)?.release();
    channels.delete(key);
    loadedKeys.delete(key);
  }

  function openChannel(key: SoundKey): SoundChannel {
    const releaseUnlessLoaded = (): void => {
      if (!loadedKeys.has(key)) releaseChannel(key);
    };
    const channel =
      channels.get(key) ?? new SoundChannel(key, backend, isSuspended, releaseUnlessLoaded);
    channels.set(key, channel);
    return channel;
  }

  function findChannel(voiceId: VoiceId): SoundChannel | undefined {
    return [...channels.values()].find((channel) => channel.voiceId === voiceId);
  }

  function setSuspended(value: boolean): void {
    isSuspended = value;
    for (const channel of channels.values()) channel.setSuspended(value);
  }

  return {
    prepare: () =>
      backend.setAudioMode().catch((error: unknown) => {
        console.error('Setting the audio mode failed:', error);
      }),
    load(keys) {
      for (const key of keys) {
        loadedKeys.add(key);
        openChannel(key);
      }
    },
    releasePlayers: (keys) => keys.forEach(releaseChannel),
    play(key, options) {
      lastVoiceId += 1;
      openChannel(key).start(lastVoiceId, options);
      return lastVoiceId;
    },
    stop: (voiceId) => findChannel(voiceId)?.stop(),
    setRate: (voiceId, rate) => findChannel(voiceId)?.setRate(rate),
    setVolume: (voiceId, volume) => findChannel(voiceId)?.setVolume(volume),
    pauseVoice: (voiceId) => findChannel(voiceId)?.setPaused(true),
    resumeVoice: (voiceId) => findChannel(voiceId)?.setPaused(false),
    pause: () => setSuspended(true),
    resume: () => setSuspended(false),
  };
}

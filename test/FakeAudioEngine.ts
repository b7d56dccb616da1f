import type { AudioEngine, PlayOptions, VoiceId } from '../src/audio/audioEngine';
import { SOUND_MANIFEST, type SoundKey } from '../src/audio/soundManifest';

export interface FakeVoice extends PlayOptions {
  id: VoiceId;
  key: SoundKey;
  state: 'playing' | 'paused' | 'stopped' | 'ended';
}

/** Records every voice. With Jest's fake timers, a voice ends after its real duration. */
export class FakeAudioEngine implements AudioEngine {
  /** Every audible voice so far, in starting order. */
  readonly voices: FakeVoice[] = [];
  readonly loadedKeys = new Set<SoundKey>();
  /** These keys stay silent and are not recorded, but they still end, as in the real engine. */
  readonly failingKeys = new Set<SoundKey>();
  isPaused = false;
  private readonly activeVoices = new Map<VoiceId, FakeVoice>();
  private lastVoiceId = 0;

  prepare = async (): Promise<void> => {};
  pause = (): void => void (this.isPaused = true);
  resume = (): void => void (this.isPaused = false);
  load = (keys: readonly SoundKey[]): void => keys.forEach((key) => this.loadedKeys.add(key));

  releasePlayers = (keys: readonly SoundKey[]): void => {
    for (const key of keys) {
      this.loadedKeys.delete(key);
      this.stopKey(key);
    }
  };

  play = (key: SoundKey, options: PlayOptions): VoiceId => {
    this.stopKey(key);
    this.lastVoiceId += 1;
    const voice: FakeVoice = { ...options, id: this.lastVoiceId, key, state: 'playing' };
    this.activeVoices.set(voice.id, voice);
    if (!this.failingKeys.has(key)) this.voices.push(voice);
    if (!options.isLooping) {
      setTimeout(
        () => this.finishVoice(voice),
        SOUND_MANIFEST[key].durationMs / (options.rate ?? 1),
      );
    }
    return voice.id;
  };

  stop = (voiceId: VoiceId): void => {
    this.updateVoice(voiceId, { state: 'stopped' });
    this.activeVoices.delete(voiceId);
  };

  setRate = (voiceId: VoiceId, rate: number): void => this.updateVoice(voiceId, { rate });
  setVolume = (voiceId: VoiceId, volume: number): void => this.updateVoice(voiceId, { volume });
  pauseVoice = (voiceId: VoiceId): void => this.updateVoice(voiceId, { state: 'paused' });
  resumeVoice = (voiceId: VoiceId): void => this.updateVoice(voiceId, { state: 'playing' });

  getVoices(keyPrefix = ''): FakeVoice[] {
    return this.voices.filter(({ key }) => key.startsWith(keyPrefix));
  }

  getPlayedKeys(keyPrefix = ''): SoundKey[] {
    return this.getVoices(keyPrefix).map(({ key }) => key);
  }

  getPlayingKeys(keyPrefix = ''): SoundKey[] {
    return this.getVoices(keyPrefix)
      .filter(({ state }) => state === 'playing')
      .map(({ key }) => key);
  }

  private stopKey(key: SoundKey): void {
    for (const voice of this.activeVoices.values()) if (voice.key === key) this.stop(voice.id);
  }

  private updateVoice(voiceId: VoiceId, changes: Partial<FakeVoice>): void {
    const voice = this.activeVoices.get(voiceId);
    if (voice) Object.assign(voice, changes);
  }

  private finishVoice(voice: FakeVoice): void {
    if (!this.activeVoices.delete(voice.id)) return;
    voice.state = 'ended';
    voice.onEnd?.();
  }
}

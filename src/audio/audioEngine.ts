import type { SoundKey } from './soundManifest';

/** Identifies one playback of a sound. Calls that name a finished voice do nothing. */
export type VoiceId = number;

export interface PlayOptions {
  /** Linear gain from 0 to 1. */
  volume: number;
  /** Playback rate up to 2, with the pitch preserved. Defaults to 1. */
  rate?: number;
  isLooping?: boolean;
  /**
   * Called once when the sound finishes. A sound that fails, or that the system pauses, finishes
   * after a timeout. Not called for a loop, nor after `stop`, a restart or `releasePlayers`.
   */
  onEnd?: () => void;
  /** Called a few times a second while the sound is audibly playing. */
  onProgress?: (positionMs: number) => void;
}

/** A key has at most one voice: playing a key that still sounds restarts it. No call throws. */
export interface AudioEngine {
  /** Sets the audio mode. Call it before the first sound. */
  prepare(): Promise<void>;
  /** Creates players that stay alive until `releasePlayers`, so that `play` starts at once. */
  load(keys: readonly SoundKey[]): void;
  releasePlayers(keys: readonly SoundKey[]): void;
  /** A key that is not loaded gets a player for the duration of this voice. */
  play(key: SoundKey, options: PlayOptions): VoiceId;
  stop(voiceId: VoiceId): void;
  setRate(voiceId: VoiceId, rate: number): void;
  setVolume(voiceId: VoiceId, volume: number): void;
  pauseVoice(voiceId: VoiceId): void;
  /** Continues from the pause. Also restarts a voice that the system paused. */
  resumeVoice(voiceId: VoiceId): void;
  /** Pauses every voice, including those started before `resume`. */
  pause(): void;
  resume(): void;
}

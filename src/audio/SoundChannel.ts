import type { PlayOptions, VoiceId } from './audioEngine';
import { GuardedPlayer } from './GuardedPlayer';
import type { AudioBackend, PlayerStatus } from './nativePlayer';
import { SOUND_MANIFEST, type SoundKey } from './soundManifest';

/** How long past its expected end a voice may stay silent before it counts as finished. */
export const END_TIMEOUT_MARGIN_MS = 1500;

interface Voice extends PlayOptions {
  id: VoiceId;
  rate: number;
  isPaused: boolean;
  isRestart: boolean;
  startTimeMs: number;
  positionMs: number;
}

/** Plays one sound key, one voice at a time. Between voices the player is paused at 0. */
export class SoundChannel {
  private readonly player: GuardedPlayer;
  private readonly durationMs: number;
  private voice?: Voice;
  private endTimer?: ReturnType<typeof setTimeout>;
  /** Mirrors the native state from status events, because Android's getters block. */
  private isPlaying = false;

  constructor(
    key: SoundKey,
    backend: AudioBackend,
    private isSuspended: boolean,
    private readonly onIdle: () => void,
  ) {
    this.durationMs = SOUND_MANIFEST[key].durationMs;
    this.player = new GuardedPlayer(key, backend, (status) => this.handleStatus(status));
  }

  get voiceId(): VoiceId | undefined {
    return this.voice?.id;
  }

  start(id: VoiceId, options: PlayOptions): void {
    const isRestart = this.voice !== undefined;
    const rate = options.rate ?? 1;
    this.player.setVolume(options.volume);
    // The rate precedes the loop: iOS copies the pitch algorithm to the item that it queues.
    if (options.rate !== undefined) this.player.setRate(rate);
    this.player.setLooping(options.isLooping ?? false);
    if (isRestart) this.player.rewind();
    const startTimeMs = performance.now();
    this.voice = { ...options, id, rate, isRestart, startTimeMs, isPaused: false, positionMs: 0 };
    this.updatePlayback();
  }

  stop(): void {
    clearTimeout(this.endTimer);
    this.voice = undefined;
    this.resetPlayer();
    this.onIdle();
  }

  setRate(rate: number): void {
    if (this.voice) this.voice.rate = rate;
    this.player.setRate(rate);
  }

  setVolume(volume: number): void {
    this.player.setVolume(volume);
  }

  setPaused(isPaused: boolean): void {
    if (this.voice) this.voice.isPaused = isPaused;
    this.updatePlayback();
  }

  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.updatePlayback();
  }

  release(): void {
    clearTimeout(this.endTimer);
    this.voice = undefined;
    this.player.release();
  }

  private get shouldPlay(): boolean {
    return this.voice !== undefined && !this.voice.isPaused && !this.isSuspended;
  }

  private updatePlayback(): void {
    if (this.shouldPlay && !this.isPlaying) this.player.play();
    if (this.voice && !this.shouldPlay) this.player.pause();
    this.isPlaying = this.shouldPlay;
    this.scheduleEndTimeout();
  }

  /** Android does not pause at the end, and play() never rewinds. */
  private resetPlayer(): void {
    this.isPlaying = false;
    this.player.pause();
    this.player.rewind();
  }

  private scheduleEndTimeout(): void {
    clearTimeout(this.endTimer);
    if (!this.voice || this.voice.isLooping || !this.shouldPlay) return;
    const remainingMs = (this.durationMs - this.voice.positionMs) / this.voice.rate;
    const marginMs = this.player.hasFailed ? 0 : END_TIMEOUT_MARGIN_MS;
    this.endTimer = setTimeout(() => this.finishVoice(), remainingMs + marginMs);
  }

  private finishVoice(): void {
    const onEnd = this.voice?.onEnd;
    this.stop();
    onEnd?.();
  }

  private handleStatus(status: PlayerStatus): void {
    const { voice } = this;
    if (!voice || !this.shouldPlay) {
      // After an interruption, both platforms resume players that were stopped during it.
      if (status.playing) this.player.pause();
      // Android can report each seek of a paused player as playing, so a seek at 0 would loop.
      if (status.playing && !voice && status.currentTime > 0) this.player.rewind();
      return;
    }
    this.isPlaying = status.playing;
    if (status.error) this.scheduleEndTimeout();
    else if (status.playing) this.handleProgress(voice, status.currentTime * 1000);
    else if (this.isEarlyInRestart(voice)) this.updatePlayback();
    else if (status.didJustFinish && !voice.isLooping) this.finishVoice();
  }

  /** The previous voice can end, and stop the player, while the seek of a restart is pending. */
  private isEarlyInRestart(voice: Voice): boolean {
    const elapsedMs = (performance.now() - voice.startTimeMs) * voice.rate;
    return voice.isRestart && elapsedMs < this.durationMs / 2;
  }

  private handleProgress(voice: Voice, positionMs: number): void {
    if (positionMs === voice.positionMs) return;
    voice.positionMs = positionMs;
    this.scheduleEndTimeout();
    voice.onProgress?.(positionMs);
  }
}

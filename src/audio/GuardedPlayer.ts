import type { AudioBackend, NativePlayer, PlayerStatus } from './nativePlayer';
import { SOUND_MANIFEST, type SoundKey } from './soundManifest';

export const LOAD_TIMEOUT_MS = 10_000;

/**
 * One native player whose calls never throw. It logs failures, and skips calls that would change
 * nothing, because Android blocks JavaScript on the main thread for most of them.
 */
export class GuardedPlayer {
  /** True once the file is known to be missing or corrupt. */
  hasFailed = false;
  private player?: NativePlayer;
  private subscription?: { remove(): void };
  private loadTimer?: ReturnType<typeof setTimeout>;
  private volume = 1;
  private rate?: number;
  private isLooping = false;

  constructor(
    private readonly key: SoundKey,
    backend: AudioBackend,
    private readonly onStatus: (status: PlayerStatus) => void,
  ) {
    try {
      this.player = backend.createPlayer(SOUND_MANIFEST[key].file);
      this.subscription = this.player.addListener('playbackStatusUpdate', (status) =>
        this.handleStatus(status),
      );
      this.loadTimer = setTimeout(
        () => this.logError(`not loaded after ${LOAD_TIMEOUT_MS} ms`),
        LOAD_TIMEOUT_MS,
      );
    } catch (error) {
      this.hasFailed = true;
      this.logError(error);
    }
  }

  play(): void {
    this.callPlayer((player) => player.play());
  }

  pause(): void {
    this.callPlayer((player) => player.pause());
  }

  rewind(): void {
    // The tolerances are explicit because iOS defaults them to infinity.
    this.callPlayer((player) => {
      player.seekTo(0, 0, 0).catch((error: unknown) => this.logError(error));
    });
  }

  setVolume(volume: number): void {
    if (volume === this.volume) return;
    this.volume = volume;
    this.callPlayer((player) => (player.volume = volume));
  }

  setRate(rate: number): void {
    if (rate === this.rate) return;
    this.rate = rate;
    // Only the 'high' quality preserves the pitch on every platform.
    this.callPlayer((player) => player.setPlaybackRate(rate, 'high'));
  }

  setLooping(isLooping: boolean): void {
    if (isLooping === this.isLooping) return;
    this.isLooping = isLooping;
    this.callPlayer((player) => (player.loop = isLooping));
  }

  release(): void {
    clearTimeout(this.loadTimer);
    this.subscription?.remove();
    // On Android, pause() blocks until a queued seek has run, which would otherwise reject on the
    // released player. remove() alone only unregisters the player.
    this.callPlayer((player) => {
      player.pause();
      player.remove();
      player.release();
    });
    this.player = undefined;
  }

  private handleStatus(status: PlayerStatus): void {
    if (status.isLoaded) clearTimeout(this.loadTimer);
    if (status.error) {
      this.hasFailed = true;
      this.logError(status.error);
      this.release();
    }
    this.onStatus(status);
  }

  private callPlayer(call: (player: NativePlayer) => void): void {
    if (!this.player) return;
    try {
      call(this.player);
    } catch (error) {
      this.logError(error);
    }
  }

  private logError(cause: unknown): void {
    console.error(`Sound "${this.key}" failed:`, cause);
  }
}

import type { AudioBackend, NativePlayer, PlayerStatus } from '../src/audio/nativePlayer';

/** Records the calls that expo-audio's player would get, and emits its status events on demand. */
export class FakeNativePlayer implements NativePlayer {
  volume = 1;
  /** Each call as `name` or `name(arguments)`. */
  calls: string[] = [];
  private listener?: (status: PlayerStatus) => void;

  set loop(isLooping: boolean) {
    this.calls.push(`loop(${isLooping})`);
  }

  play = (): void => void this.calls.push('play');
  pause = (): void => void this.calls.push('pause');
  remove = (): void => void this.calls.push('remove');
  release = (): void => void this.calls.push('release');
  seekTo = async (...values: number[]): Promise<void> => void this.calls.push(`seekTo(${values})`);
  setPlaybackRate = (rate: number, quality: string): void =>
    void this.calls.push(`setPlaybackRate(${rate},${quality})`);

  addListener(_eventName: string, listener: (status: PlayerStatus) => void): { remove(): void } {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }

  emitStatus(status: Partial<PlayerStatus>): void {
    this.listener?.({
      currentTime: 0,
      playing: false,
      isLoaded: true,
      didJustFinish: false,
      ...status,
    });
  }
}

export function createFakeAudioBackend(): AudioBackend & { players: FakeNativePlayer[] } {
  const players: FakeNativePlayer[] = [];
  return {
    players,
    setAudioMode: async () => {},
    createPlayer() {
      const player = new FakeNativePlayer();
      players.push(player);
      return player;
    },
  };
}

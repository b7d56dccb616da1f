/** The part of expo-audio's `AudioStatus` that playback depends on. */
export interface PlayerStatus {
  /** In seconds. */
  currentTime: number;
  playing: boolean;
  isLoaded: boolean;
  didJustFinish: boolean;
  error?: string | null;
}

/** The part of expo-audio's `AudioPlayer` that playback depends on. */
export interface NativePlayer {
  volume: number;
  loop: boolean;
  play(): void;
  pause(): void;
  seekTo(
    seconds: number,
    toleranceMillisBefore: number,
    toleranceMillisAfter: number,
  ): Promise<void>;
  setPlaybackRate(rate: number, pitchCorrectionQuality: 'high'): void;
  addListener(
    eventName: 'playbackStatusUpdate',
    listener: (status: PlayerStatus) => void,
  ): { remove(): void };
  remove(): void;
  release(): void;
}

export interface AudioBackend {
  setAudioMode(): Promise<void>;
  createPlayer(file: number): NativePlayer;
}

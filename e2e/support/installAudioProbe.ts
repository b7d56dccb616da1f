/** A sound starting: a `play()` on a paused element, or the rewind of a playing one. */
export interface SoundOnset {
  key: string;
  volume: number;
  rate: number;
  /** `performance.now()` in the page. */
  timeMs: number;
}

declare global {
  interface Window {
    audioProbe: {
      onsets: SoundOnset[];
      /** The elements that hold a source, with their sound keys. */
      players: Map<HTMLAudioElement, string>;
      maxPlayerCount: number;
    };
  }
}

/** Runs in the page before the app, and observes the audio elements that expo-audio creates. */
export function installAudioProbe(): void {
  const probe: Window['audioProbe'] = { onsets: [], players: new Map(), maxPlayerCount: 0 };
  window.audioProbe = probe;

  const recordOnset = (element: HTMLAudioElement): void => {
    const key = probe.players.get(element) ?? '';
    probe.onsets.push({
      key,
      volume: element.volume,
      rate: element.playbackRate,
      timeMs: performance.now(),
    });
  };

  window.Audio = class extends Audio {
    constructor(source = '') {
      super(source);
      // An exported file is named <key>.<hash>.<extension>.
      probe.players.set(this, source.split('/').at(-1)?.split('.')[0] ?? '');
      probe.maxPlayerCount = Math.max(probe.maxPlayerCount, probe.players.size);
    }

    play(): Promise<void> {
      if (this.paused) recordOnset(this);
      return super.play();
    }

    get currentTime(): number {
      return super.currentTime;
    }

    set currentTime(seconds: number) {
      if (!this.paused) recordOnset(this);
      super.currentTime = seconds;
    }

    removeAttribute(name: string): void {
      if (name === 'src') probe.players.delete(this);
      super.removeAttribute(name);
    }
  };
}

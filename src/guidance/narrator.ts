import type { AudioEngine, VoiceId } from '../audio/audioEngine';
import type { SoundKey } from '../audio/soundManifest';

export type NarrationKey = Extract<SoundKey, `narr_${string}`>;

export const LINE_GAP_MS = 250;

export interface Narrator {
  /** Speaks `lines` in order, replacing any speech under way. Does nothing while disabled. */
  speak(...lines: NarrationKey[]): void;
  stop(): void;
  /** The line being spoken, or null. */
  getLine(): NarrationKey | null;
  /** Calls back when no line is being spoken, synchronously if none is. Returns a cancel function. */
  waitForSilence(callback: () => void): () => void;
  subscribe(listener: () => void): () => void;
  /** Disabling stops the speech under way. */
  setEnabled(isEnabled: boolean): void;
}

export function createNarrator(engine: AudioEngine): Narrator {
  const listeners = new Set<() => void>();
  let isEnabled = false;
  let currentLine: NarrationKey | null = null;
  let voiceId: VoiceId | undefined;
  let gapTimer: ReturnType<typeof setTimeout> | undefined;

  function playLines([line, ...remainingLines]: (NarrationKey | undefined)[]): void {
    clearTimeout(gapTimer);
    if (voiceId !== undefined) engine.stop(voiceId);
    const onEnd = (): void => {
      gapTimer = setTimeout(() => playLines(remainingLines), LINE_GAP_MS);
    };
    voiceId = line && engine.play(line, { volume: 1, onEnd });
    currentLine = line ?? null;
    // The copy keeps a listener that subscribes during the notification out of this round.
    for (const listener of Array.from(listeners)) listener();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function stop(): void {
    if (currentLine !== null) playLines([]);
  }

  return {
    speak(...lines) {
      if (isEnabled) playLines(lines);
    },
    stop,
    getLine: () => currentLine,
    waitForSilence(callback) {
      const checkSilence = (): void => {
        if (currentLine === null && listeners.delete(checkSilence)) callback();
      };
      const unsubscribe = subscribe(checkSilence);
      checkSilence();
      return unsubscribe;
    },
    subscribe,
    setEnabled(value) {
      isEnabled = value;
      if (!isEnabled) stop();
    },
  };
}

import { clamp } from '../layout/geometry';
import type { AudioEngine, VoiceId } from './audioEngine';

export const AMBIENT_FADE_DURATION_MS = 600;
const FADE_STEP_COUNT = 12;

export interface AmbientLoop {
  /** Starts the forest recording if needed, and fades it to `volume`. At 0 its player is released. */
  fadeTo(volume: number): void;
  stop(): void;
}

export function createAmbientLoop(engine: AudioEngine): AmbientLoop {
  let voiceId: VoiceId | undefined;
  let currentVolume = 0;
  let fadeTimer: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(fadeTimer);
    if (voiceId !== undefined) engine.stop(voiceId);
    voiceId = undefined;
    currentVolume = 0;
  }

  function fadeTo(targetVolume: number): void {
    if (voiceId === undefined && targetVolume === 0) return;
    clearInterval(fadeTimer);
    const fadingVoiceId = voiceId ?? engine.play('ambient_forest', { volume: 0, isLooping: true });
    voiceId = fadingVoiceId;
    // The system may have paused the loop, for example when headphones were unplugged.
    engine.resumeVoice(fadingVoiceId);

    const startVolume = currentVolume;
    const startTimeMs = performance.now();
    fadeTimer = setInterval(() => {
      const progress = clamp((performance.now() - startTimeMs) / AMBIENT_FADE_DURATION_MS, 0, 1);
      currentVolume = startVolume * (1 - progress) + targetVolume * progress;
      engine.setVolume(fadingVoiceId, currentVolume);
      if (progress < 1) return;
      clearInterval(fadeTimer);
      if (targetVolume === 0) stop();
    }, AMBIENT_FADE_DURATION_MS / FADE_STEP_COUNT);
  }

  return { fadeTo, stop };
}

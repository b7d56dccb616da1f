import type { VoiceId } from './audioEngine';
import type { SoundKey } from './soundManifest';
import type { SoundPlayer } from './soundScope';

export const MAX_VOICE_COUNT = 4;

export interface ActiveVoice {
  id: VoiceId;
  key: SoundKey;
}

export interface VoiceLimiter {
  /** Starts `key`, or restarts it if it still sounds. Either way it becomes the newest voice. */
  play(key: SoundKey): void;
  /** Returns the sounding voices, oldest first. */
  getVoices(): readonly ActiveVoice[];
}

/** Keeps at most `MAX_VOICE_COUNT` voices sounding, by stopping the oldest. */
export function createVoiceLimiter(
  player: Pick<SoundPlayer, 'play' | 'stop'>,
  onChange: (voices: readonly ActiveVoice[]) => void,
): VoiceLimiter {
  let voices: readonly ActiveVoice[] = [];

  function setVoices(value: readonly ActiveVoice[]): void {
    voices = value;
    onChange(voices);
  }

  function removeVoice(voiceId: VoiceId): void {
    setVoices(voices.filter(({ id }) => id !== voiceId));
  }

  return {
    play(key) {
      // The engine restarts a key that still sounds, so its previous voice needs no stop.
      let otherVoices = voices.filter((voice) => voice.key !== key);
      if (otherVoices.length === MAX_VOICE_COUNT) {
        player.stop(otherVoices[0].id);
        otherVoices = otherVoices.slice(1);
      }
      const id: VoiceId = player.play(key, { onEnd: () => removeVoice(id) });
      setVoices([...otherVoices, { id, key }]);
    },
    getVoices: () => voices,
  };
}

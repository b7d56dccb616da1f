import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioBackend } from './nativePlayer';

const STATUS_INTERVAL_MS = 250;

export const expoAudioBackend: AudioBackend = {
  setAudioMode: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      // In the other modes Android requests and abandons the audio focus around every note.
      interruptionMode: 'mixWithOthers',
    }),
  createPlayer: (file) =>
    createAudioPlayer(file, {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the audio session 100 ms after any player stops.
      keepAudioSessionActive: true,
    }),
};

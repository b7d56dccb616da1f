import { useEffect, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSoundPlayer } from '../../audio/SoundProvider';
import { useGuidance } from '../../guidance/GuidanceContext';
import { SongController } from './SongController';

/** Connects the song to the narrator, and writes its playback rate to `rate`. */
export function useSongController(rate: SharedValue<number>): SongController {
  const soundPlayer = useSoundPlayer();
  const { narrator, conceptNamer } = useGuidance();

  const song = useMemo(
    () =>
      new SongController(soundPlayer, {
        onPlay(songRate) {
          narrator.stop();
          conceptNamer.cancel();
          rate.set(songRate);
        },
        onPause(sustainedTempo) {
          rate.set(0);
          if (sustainedTempo === 'slow') conceptNamer.nameConcept('narr_word_slow');
          if (sustainedTempo === 'fast') conceptNamer.nameConcept('narr_word_fast');
        },
      }),
    [soundPlayer, narrator, conceptNamer, rate],
  );

  useEffect(() => () => song.stop(), [song]);

  return song;
}

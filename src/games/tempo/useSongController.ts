import { useEffect, useMemo } from 'react';
import { useSoundPlayer } from '../../audio/SoundProvider';
import { useGuidance } from '../../guidance/GuidanceContext';
import { SongController } from './SongController';
import type { OrganMotion } from './useOrganMotion';

/** Connects the song to the narrator and to the animations. */
export function useSongController({ rate, tempo }: OrganMotion): SongController {
  const soundPlayer = useSoundPlayer();
  const { narrator, conceptNamer } = useGuidance();

  const song = useMemo(
    () =>
      new SongController(soundPlayer, {
        onPlay(songRate, songTempo) {
          narrator.stop();
          conceptNamer.cancel();
          rate.set(songRate);
          tempo.set(songTempo);
        },
        onPause(sustainedTempo) {
          rate.set(0);
          tempo.set(null);
          if (sustainedTempo === 'slow') conceptNamer.nameConcept('narr_word_slow');
          if (sustainedTempo === 'fast') conceptNamer.nameConcept('narr_word_fast');
        },
      }),
    [soundPlayer, narrator, conceptNamer, rate, tempo],
  );

  useEffect(() => () => song.stop(), [song]);

  return song;
}

import { useMemo, useState, useSyncExternalStore } from 'react';
import { useSoundPlayer } from '../../audio/SoundProvider';
import { createVoiceLimiter, type ActiveVoice } from '../../audio/voiceLimit';
import { useGuidance } from '../../guidance/GuidanceContext';
import type { Note } from '../../music/notes';
import type { Pointer, PointerHandlers } from '../../touch/pointerTracker';
import type { OwlLayout } from './harmonyLayout';
import {
  classifyGroup,
  countHeldSingers,
  findTouchedOwl,
  getHootKey,
  type OwlGroup,
} from './harmonyRules';

const GROUP_WORDS = { duet: 'narr_word_together', chord: 'narr_word_chord' } as const;

/** A new object for each group that the child plays, so that an equal group shows its cue again. */
export interface PlayedGroup {
  group: Exclude<OwlGroup, 'solo'>;
}

interface OwlChoir {
  voices: readonly ActiveVoice[];
  lastGroup?: PlayedGroup;
  pointerHandlers: PointerHandlers;
  playNote(note: Note): void;
}

/** Turns fingers into hoots. An owl sings for as long as its voice sounds, whatever its finger does. */
export function useOwlChoir(owls: readonly OwlLayout[]): OwlChoir {
  const soundPlayer = useSoundPlayer();
  const { conceptNamer } = useGuidance();
  const limiter = useMemo(() => createVoiceLimiter(soundPlayer), [soundPlayer]);
  const voices = useSyncExternalStore(limiter.subscribe, limiter.getVoices);
  const [notesByPointerId] = useState(() => new Map<number, Note>());
  const [lastGroup, setLastGroup] = useState<PlayedGroup>();

  const playNote = (note: Note): void => limiter.play(getHootKey(note));

  function nameHeldGroup(): void {
    const soundingKeys = limiter.getVoices().map(({ key }) => key);
    const group = classifyGroup(countHeldSingers(notesByPointerId.values(), soundingKeys));
    if (group === 'solo') return;
    setLastGroup({ group });
    conceptNamer.nameConcept(GROUP_WORDS[group]);
  }

  function trackPointer(pointer: Pointer): void {
    const currentOwl = owls.find(({ note }) => note === notesByPointerId.get(pointer.id));
    const owl = findTouchedOwl(owls, pointer, currentOwl);
    if (!owl) {
      notesByPointerId.delete(pointer.id);
    } else if (owl !== currentOwl) {
      playNote(owl.note);
      notesByPointerId.set(pointer.id, owl.note);
      nameHeldGroup();
    }
  }

  return {
    voices,
    lastGroup,
    playNote,
    pointerHandlers: {
      onPointerDown: trackPointer,
      onPointerMove: trackPointer,
      onPointerEnd: ({ id }) => notesByPointerId.delete(id),
    },
  };
}

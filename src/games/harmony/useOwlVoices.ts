import { startTransition, useEffect, useMemo, useState } from 'react';
import type { VoiceId } from '../../audio/audioEngine';
import { useSoundPlayer } from '../../audio/SoundProvider';
import { createVoiceLimiter, type ActiveVoice } from '../../audio/voiceLimit';
import { useGuidance } from '../../guidance/GuidanceContext';
import type { Note } from '../../music/notes';
import type { Pointer, PointerHandlers } from '../../touch/pointerTracker';
import type { OwlLayout } from './harmonyLayout';
import {
  classifyGroup,
  countHeldSingingOwls,
  findTouchedOwl,
  getHootKey,
  type OwlGroup,
} from './harmonyRules';

const GROUP_WORDS = { duet: 'narr_word_together', chord: 'narr_word_chord' } as const;
const CUE_DURATION_MS = 3200;

interface OwlVoices {
  /** The group that the child has just played, or `solo` if there is none. */
  recentGroup: OwlGroup;
  pointerHandlers: PointerHandlers;
  playNote(note: Note): void;
  /** Returns `undefined` while the owl is silent. */
  getVoiceId(note: Note): VoiceId | undefined;
}

/** Holds a group for `CUE_DURATION_MS` after the last time that it was reported. */
function useRecentGroup(): [OwlGroup, (group: OwlGroup) => void] {
  // A new object for each report, so that an equal group restarts the timer.
  const [report, setReport] = useState<{ group: OwlGroup }>();

  useEffect(() => {
    if (!report) return undefined;
    const timer = setTimeout(() => setReport(undefined), CUE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [report]);

  return [report?.group ?? 'solo', (group) => setReport({ group })];
}

/** Maps pointers to owl voices. A voice plays to its end, even after its pointer is released. */
export function useOwlVoices(owls: readonly OwlLayout[]): OwlVoices {
  const soundPlayer = useSoundPlayer();
  const { conceptNamer } = useGuidance();
  const [voices, setVoices] = useState<readonly ActiveVoice[]>([]);
  // State changes in a transition: an urgent render after each finger would stagger a chord's notes.
  const limiter = useMemo(
    () => createVoiceLimiter(soundPlayer, (value) => startTransition(() => setVoices(value))),
    [soundPlayer],
  );
  const [notesByPointerId] = useState(() => new Map<number, Note>());
  const [recentGroup, reportGroup] = useRecentGroup();

  const playNote = (note: Note): void => limiter.play(getHootKey(note));

  function nameHeldGroup(): void {
    const soundingKeys = limiter.getVoices().map(({ key }) => key);
    const group = classifyGroup(countHeldSingingOwls(notesByPointerId.values(), soundingKeys));
    if (group === 'solo') return;
    startTransition(() => reportGroup(group));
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
    recentGroup,
    playNote,
    getVoiceId: (note) => voices.find(({ key }) => key === getHootKey(note))?.id,
    pointerHandlers: {
      onPointerDown: trackPointer,
      onPointerMove: trackPointer,
      onPointerEnd: ({ id }) => notesByPointerId.delete(id),
    },
  };
}

import { useCallback, useEffect, useRef, useState } from 'react';
import { useSoundPlayer } from '../../audio/SoundProvider';
import type { ConceptWord } from '../../guidance/conceptNamer';
import { useGuidance, useIsSceneRunning } from '../../guidance/GuidanceContext';
import { DYNAMIC_VOLUMES, type Dynamic } from '../../music/dynamics';
import {
  addBubble,
  createBubble,
  isFloating,
  markPopped,
  SPAWN_INTERVAL_MS,
  type Bubble,
} from './bubbleRules';

interface Bubbles {
  bubbles: readonly Bubble[];
  /** Includes changes that React has not rendered yet, such as another finger's pop. */
  getLatestBubbles(): readonly Bubble[];
  popBubble(bubble: Bubble): void;
}

const CONCEPT_WORDS: Record<Dynamic, ConceptWord> = {
  p: 'narr_word_piano',
  mf: 'narr_word_mezzo_forte',
  f: 'narr_word_forte',
};

/** Spawns bubbles while the scene runs, and sounds the ones that are popped. */
export function useBubbles(): Bubbles {
  const soundPlayer = useSoundPlayer();
  const { conceptNamer } = useGuidance();
  const isSceneRunning = useIsSceneRunning();
  const [bubbles, setBubbles] = useState<readonly Bubble[]>([]);
  const latestBubbles = useRef(bubbles);
  const spawnCount = useRef(0);

  const updateBubbles = useCallback((nextBubbles: readonly Bubble[]): void => {
    latestBubbles.current = nextBubbles;
    setBubbles(nextBubbles);
  }, []);

  useEffect(() => {
    if (!isSceneRunning) return undefined;
    const spawnBubble = (): void => {
      spawnCount.current += 1;
      const bubble = createBubble(spawnCount.current, performance.now(), Math.random);
      updateBubbles(addBubble(latestBubbles.current, bubble));
    };
    spawnBubble();
    const timer = setInterval(spawnBubble, SPAWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSceneRunning, updateBubbles]);

  const popBubble = useCallback(
    (bubble: Bubble): void => {
      const nowMs = performance.now();
      if (!isFloating(bubble, nowMs)) return;
      soundPlayer.play(`bubble_${bubble.note}`, { volume: DYNAMIC_VOLUMES[bubble.size] });
      updateBubbles(markPopped(latestBubbles.current, bubble.id, nowMs));
      conceptNamer.nameConcept(CONCEPT_WORDS[bubble.size]);
    },
    [soundPlayer, conceptNamer, updateBubbles],
  );

  return { bubbles, getLatestBubbles: () => latestBubbles.current, popBubble };
}

import { DYNAMICS, type Dynamic } from '../../music/dynamics';
import { NOTES, type Note } from '../../music/notes';
import { pickRandomItem, type Random } from '../../random';

export interface Bubble {
  id: number;
  note: Note;
  size: Dynamic;
  spawnTimeMs: number;
  /** Null while the bubble floats. */
  popTimeMs: number | null;
}

export const SPAWN_INTERVAL_MS = 1200;
export const MAX_BUBBLE_COUNT = 8;
/** Just under eight spawn intervals, so that an untouched scene fills up and keeps its rhythm. */
export const BUBBLE_LIFETIME_MS = 9500;
/** How long the burst and the word of a popped bubble stay on screen. */
export const POP_DURATION_MS = 1600;

export function createBubble(id: number, nowMs: number, random: Random): Bubble {
  return {
    id,
    note: pickRandomItem(NOTES, random),
    size: pickRandomItem(DYNAMICS, random),
    spawnTimeMs: nowMs,
    popTimeMs: null,
  };
}

export function isFloating(bubble: Bubble, nowMs: number): boolean {
  return bubble.popTimeMs === null && nowMs - bubble.spawnTimeMs < BUBBLE_LIFETIME_MS;
}

function isBursting(bubble: Bubble, nowMs: number): boolean {
  return bubble.popTimeMs !== null && nowMs - bubble.popTimeMs < POP_DURATION_MS;
}

/** Drops the bubbles that are no longer visible, and adds `newBubble` if there is room for it. */
export function addBubble(bubbles: readonly Bubble[], newBubble: Bubble): Bubble[] {
  const nowMs = newBubble.spawnTimeMs;
  const visibleBubbles = bubbles.filter(
    (bubble) => isFloating(bubble, nowMs) || isBursting(bubble, nowMs),
  );
  const floatingCount = visibleBubbles.filter((bubble) => isFloating(bubble, nowMs)).length;
  return floatingCount < MAX_BUBBLE_COUNT ? [...visibleBubbles, newBubble] : visibleBubbles;
}

export function markPopped(bubbles: readonly Bubble[], bubbleId: number, nowMs: number): Bubble[] {
  return bubbles.map((bubble) =>
    bubble.id === bubbleId ? { ...bubble, popTimeMs: nowMs } : bubble,
  );
}

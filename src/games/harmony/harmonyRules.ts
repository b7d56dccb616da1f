import type { SoundKey } from '../../audio/soundManifest';
import { getDistanceToRect, type Point, type Rect } from '../../layout/geometry';
import { findNearestTarget, TOUCH_TOLERANCE } from '../../layout/touchTargets';
import type { Note } from '../../music/notes';

export type OwlGroup = 'solo' | 'duet' | 'chord';

/** How far past a boundary a finger must go to leave an owl, so that a tremor plays nothing. */
export const DRAG_HYSTERESIS = 8;

export function getHootKey(note: Note): SoundKey {
  return `owl_${note}`;
}

export function classifyGroup(owlCount: number): OwlGroup {
  if (owlCount >= 3) return 'chord';
  return owlCount === 2 ? 'duet' : 'solo';
}

/**
 * Counts the owls that both sound and are under a finger. Notes of a melody overlap too, but the
 * child did not mean them as a group.
 */
export function countHeldSingingOwls(
  heldNotes: Iterable<Note>,
  soundingKeys: readonly SoundKey[],
): number {
  return [...new Set(heldNotes)].filter((note) => soundingKeys.includes(getHootKey(note))).length;
}

/** Returns the owl under a finger at `point`, given the owl that it was on until now. */
export function findTouchedOwl<Owl extends { bounds: Rect }>(
  owls: readonly Owl[],
  point: Point,
  currentOwl?: Owl,
): Owl | undefined {
  const nearestOwl = findNearestTarget(owls, point);
  if (!currentOwl) return nearestOwl;
  const nearestDistance = nearestOwl
    ? getDistanceToRect(point, nearestOwl.bounds)
    : TOUCH_TOLERANCE;
  const hasLeft = getDistanceToRect(point, currentOwl.bounds) > nearestDistance + DRAG_HYSTERESIS;
  return hasLeft ? nearestOwl : currentOwl;
}

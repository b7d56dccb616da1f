export const YAWN_LEAD_MS = 60_000;

/** `ending` is the last minute before the deadline. */
export type PlayLimitPhase = 'open' | 'ending' | 'expired';

interface PlayLimitStatus {
  phase: PlayLimitPhase;
  /** The time until `phase` changes, or null if it never does. */
  nextChangeInMs: number | null;
}

/** `playDeadlineAt` is an ISO 8601 instant, or null when no limit is set. */
export function computePlayLimitStatus(
  playDeadlineAt: string | null,
  nowMs: number,
): PlayLimitStatus {
  if (playDeadlineAt === null) return { phase: 'open', nextChangeInMs: null };
  const remainingMs = Date.parse(playDeadlineAt) - nowMs;
  if (remainingMs > YAWN_LEAD_MS)
    return { phase: 'open', nextChangeInMs: remainingMs - YAWN_LEAD_MS };
  if (remainingMs > 0) return { phase: 'ending', nextChangeInMs: remainingMs };
  return { phase: 'expired', nextChangeInMs: null };
}

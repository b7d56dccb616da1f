/** A fling travels as far as the finger would have in this time. */
const FLING_DURATION_MS = 160;
/** Scroll views round their offset to whole pixels. */
const OFFSET_TOLERANCE = 1;

interface Release {
  startOffset: number;
  endOffset: number;
  /** The rate of change of the offset, in points per millisecond. */
  velocity: number;
}

export function findNearestSnapIndex(snapOffsets: readonly number[], offset: number): number {
  const distances = snapOffsets.map((snapOffset) => Math.abs(snapOffset - offset));
  return distances.indexOf(Math.min(...distances));
}

/** Returns where a drag settles. Even a short one advances, because a small child's swipe is short. */
export function findSnapIndex(
  snapOffsets: readonly number[],
  { startOffset, endOffset, velocity }: Release,
): number {
  const projectedOffset = endOffset + velocity * FLING_DURATION_MS;
  const direction = Math.sign(projectedOffset - startOffset);
  const offsetsAhead = snapOffsets.filter(
    (snapOffset) => (snapOffset - startOffset) * direction > OFFSET_TOLERANCE,
  );
  const candidates = offsetsAhead.length > 0 ? offsetsAhead : snapOffsets;
  return snapOffsets.indexOf(candidates[findNearestSnapIndex(candidates, projectedOffset)]);
}

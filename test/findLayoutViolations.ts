import type { Rect } from '../src/layout/geometry';
import type { SceneFrame } from '../src/layout/sceneFrame';
import { MIN_TARGET_SIZE } from '../src/layout/touchTargets';

const EPSILON = 0.01;

function getIntersectionSize(first: Rect, second: Rect): { width: number; height: number } {
  return {
    width: Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x),
    height:
      Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y),
  };
}

function isOverlapping(first: Rect, second: Rect): boolean {
  const { width, height } = getIntersectionSize(first, second);
  return width > EPSILON && height > EPSILON;
}

function isInside(inner: Rect, outer: Rect): boolean {
  const { width, height } = getIntersectionSize(inner, outer);
  return width > inner.width - EPSILON && height > inner.height - EPSILON;
}

/**
 * Returns one message per target that is too small, outside the safe area, or overlapping
 * another target, a corner button or the caption.
 */
export function findLayoutViolations(
  frame: SceneFrame,
  targets: Record<string, Rect>,
  captionArea: Rect = frame.captionArea,
): string[] {
  const { leadingButton, secondaryButton, trailingButton, safeArea } = frame;
  const entries = Object.entries({ ...targets, leadingButton, secondaryButton, trailingButton });
  const violations: string[] = [];
  entries.forEach(([name, bounds], index) => {
    if (Math.min(bounds.width, bounds.height) < MIN_TARGET_SIZE - EPSILON) {
      violations.push(`${name} is smaller than ${MIN_TARGET_SIZE} pt`);
    }
    if (!isInside(bounds, safeArea)) violations.push(`${name} is outside the safe area`);
    if (isOverlapping(bounds, captionArea)) violations.push(`${name} overlaps the caption`);
    for (const [otherName, otherBounds] of entries.slice(index + 1)) {
      if (isOverlapping(bounds, otherBounds)) violations.push(`${name} overlaps ${otherName}`);
    }
  });
  return violations;
}

import { getCentre, type Point, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';

/** Returns the centre, in window coordinates, of the first target whose centre is in view. */
export function findHintPoint(
  targets: readonly { bounds: Rect }[],
  offset: number,
  { safeArea }: SceneFrame,
): Point {
  const centres = targets.map(({ bounds }) => getCentre({ ...bounds, x: bounds.x - offset }));
  return centres.find(({ x }) => x > safeArea.x) ?? getCentre(safeArea);
}

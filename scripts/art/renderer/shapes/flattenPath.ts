import svgpath from 'svgpath';
import type { Polyline, Vertex } from './polyline';

/** In user units. Generators rely on it when they use a vertex count as a length. */
const VERTEX_SPACING = 1.5;

/** Evaluates a Bézier curve of any degree with De Casteljau's algorithm. */
function evaluateBezier(controlPoints: Polyline, position: number): Vertex {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints.slice(1).map(([endX, endY], index): Vertex => {
    const [startX, startY] = controlPoints[index];
    return [startX + (endX - startX) * position, startY + (endY - startY) * position];
  });
  return evaluateBezier(reducedPoints, position);
}

/** Returns the vertices of a curve, without its first point. */
function flattenBezier(controlPoints: Polyline): Polyline {
  const controlPolygonLength = controlPoints
    .slice(1)
    .reduce(
      (sum, [x, y], index) =>
        sum + Math.hypot(x - controlPoints[index][0], y - controlPoints[index][1]),
      0,
    );
  const stepCount = Math.ceil(controlPolygonLength / VERTEX_SPACING);
  return Array.from({ length: stepCount }, (_, step) =>
    evaluateBezier(controlPoints, (step + 1) / stepCount),
  );
}

/** Returns the control points that follow `current` in an absolute segment. */
function getSegmentPoints(
  command: string,
  values: number[],
  current: Vertex,
  subpathStart: Vertex,
): Polyline {
  switch (command.toUpperCase()) {
    case 'Z':
      return [subpathStart];
    case 'H':
      return [[values[0], current[1]]];
    case 'V':
      return [[current[0], values[0]]];
    default:
      return Array.from({ length: values.length / 2 }, (_, index) => [
        values[index * 2],
        values[index * 2 + 1],
      ]);
  }
}

/** Converts SVG path data to one polyline per subpath. */
export function flattenPath(pathData: string): Polyline[] {
  const polylines: Vertex[][] = [];
  const path = svgpath(pathData).abs().unshort().unarc();
  path.iterate(([command, ...values]: [string, ...number[]], _index, x, y) => {
    if (command === 'M') {
      polylines.push([[values[0], values[1]]]);
      return;
    }
    const polyline = polylines[polylines.length - 1];
    const points = getSegmentPoints(command, values, [x, y], polyline[0]);
    polyline.push(...flattenBezier([[x, y], ...points]));
  });
  if (polylines.length === 0) throw new Error(`Path data "${pathData}" is empty or malformed.`);
  return polylines;
}

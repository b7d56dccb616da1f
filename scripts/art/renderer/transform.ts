import svgpath from 'svgpath';
import type { Polyline } from './shapes/polyline';

export interface Transform {
  /** The mean factor by which lengths grow. */
  scale: number;
  apply(polyline: Polyline): Polyline;
}

/** Parses an SVG transform list by observing what it does to the origin and the unit vectors. */
export function parseTransform(transformList: string): Transform {
  const points: number[][] = [];
  svgpath('M0 0L1 0L0 1')
    .transform(transformList)
    .iterate(([, ...coordinates]) => {
      points.push(coordinates);
    });
  const [[originX, originY], ...unitPoints] = points;
  const [[a, b], [c, d]] = unitPoints.map(([x, y]) => [x - originX, y - originY]);
  return {
    scale: Math.sqrt(Math.abs(a * d - b * c)),
    apply: (polyline) =>
      polyline.map(([x, y]) => [a * x + c * y + originX, b * x + d * y + originY]),
  };
}

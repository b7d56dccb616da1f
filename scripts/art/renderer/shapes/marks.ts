import type { Random } from '../../../../src/random';
import { readNumbers, type Attributes } from '../attributes';
import { getTangentAngle, moveVertex, type Polyline, type Vertex } from './polyline';

/** Turns the subpaths of an element, its guides, into the polygons that are painted. */
export type ShapeGenerator = (
  guides: Polyline[],
  attributes: Attributes,
  random: Random,
) => Polyline[];

interface MarkSize {
  length: number;
  width: number;
}

interface Arc {
  origin: Vertex;
  /** The initial direction, in radians. */
  angle: number;
  length: number;
  /** The total change of direction, in radians. */
  bend: number;
}

interface Dab extends Arc {
  width: number;
  /** 0 gives pointed tips and 1 gives blunt tips. */
  tipRoundness: number;
}

const DAB_SEGMENT_COUNT = 12;

export function readMarkSize(attributes: Attributes, fallback: MarkSize): MarkSize {
  const size = readNumbers(attributes, 'data-mark-size', 2);
  return size ? { length: size[0], width: size[1] } : fallback;
}

/** Widens a line to a polygon. `getWidth` receives a position from 0 to 1 and the vertex index. */
export function expandLine(
  line: Polyline,
  getWidth: (position: number, index: number) => number,
): Polyline {
  const leftSide: Vertex[] = [];
  const rightSide: Vertex[] = [];
  line.forEach(([x, y], index) => {
    const angle = getTangentAngle(line, index);
    const radius = Math.max(0, getWidth(index / (line.length - 1), index)) / 2;
    leftSide.push([x + Math.sin(angle) * radius, y - Math.cos(angle) * radius]);
    rightSide.push([x - Math.sin(angle) * radius, y + Math.cos(angle) * radius]);
  });
  return [...leftSide, ...rightSide.reverse()];
}

export function createArc({ origin, angle, length, bend }: Arc, segmentCount: number): Polyline {
  const arc = [origin];
  for (let index = 0; index < segmentCount; index++) {
    arc.push(moveVertex(arc[index], angle + (bend * index) / segmentCount, length / segmentCount));
  }
  return arc;
}

/** Returns one curved mark of a round brush. */
export function createDab(dab: Dab): Polyline {
  const { width, tipRoundness } = dab;
  return expandLine(createArc(dab, DAB_SEGMENT_COUNT), (position) => {
    const profile = Math.abs(Math.sin(Math.PI * position ** (0.8 + tipRoundness * 0.4)));
    return width * profile ** (1 - tipRoundness * 0.55);
  });
}

export type Vertex = readonly [x: number, y: number];
/** An open line, or a polygon when its ends are joined. */
export type Polyline = readonly Vertex[];

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBounds(polylines: readonly Polyline[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const polyline of polylines) {
    for (const [x, y] of polyline) {
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds;
}

/** Positive for a polygon that runs clockwise on screen. */
export function getSignedArea(polygon: Polyline): number {
  return polygon.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = polygon[(index + 1) % polygon.length];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);
}

export function getTangentAngle(polyline: Polyline, index: number): number {
  const [previousX, previousY] = polyline[Math.max(0, index - 1)];
  const [nextX, nextY] = polyline[Math.min(polyline.length - 1, index + 1)];
  return Math.atan2(nextY - previousY, nextX - previousX);
}

/** Returns the index of the vertex at `position`, which runs from 0 (start) to 1 (end). */
export function getVertexIndex(polyline: Polyline, position: number): number {
  return Math.round(position * (polyline.length - 1));
}

export function moveVertex([x, y]: Vertex, angle: number, distance: number): Vertex {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

/** Casts a ray to the right of the vertex and counts the edges that it crosses. */
export function containsVertex(polygon: Polyline, [x, y]: Vertex): boolean {
  const crossedEdges = polygon.filter(([endX, endY], index) => {
    const [startX, startY] = polygon[(index + polygon.length - 1) % polygon.length];
    const spansRay = endY > y !== startY > y;
    return spansRay && x < ((startX - endX) * (y - endY)) / (startY - endY) + endX;
  });
  return crossedEdges.length % 2 === 1;
}

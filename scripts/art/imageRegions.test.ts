import { findPaintedBounds, sliceIntoColumns } from './imageRegions';

function createImage(paintedPixel?: { x: number; y: number }) {
  const size = 10;
  const pixels = Buffer.alloc(size * size * 4);
  if (paintedPixel) pixels[(paintedPixel.y * size + paintedPixel.x) * 4 + 3] = 255;
  return { width: size, height: size, pixels };
}

describe('findPaintedBounds', () => {
  it('keeps a margin of two pixels around the paint', () => {
    expect(findPaintedBounds(createImage({ x: 4, y: 5 }))).toEqual({
      x: 2,
      y: 3,
      width: 5,
      height: 5,
    });
  });

  it('stays inside the image', () => {
    expect(findPaintedBounds(createImage({ x: 0, y: 9 }))).toEqual({
      x: 0,
      y: 7,
      width: 3,
      height: 3,
    });
  });

  it('returns undefined for a transparent image', () => {
    expect(findPaintedBounds(createImage())).toBeUndefined();
  });
});

describe('sliceIntoColumns', () => {
  it('overlaps neighbouring slices and ends at the right edge', () => {
    expect(sliceIntoColumns({ x: 10, y: 0, width: 100, height: 5 }, 2)).toEqual([
      { x: 10, y: 0, width: 52, height: 5 },
      { x: 60, y: 0, width: 50, height: 5 },
    ]);
  });
});

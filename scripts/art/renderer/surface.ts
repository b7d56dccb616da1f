import { PAPER_NOISE, sampleNearest } from './noise';

/** A sheet being painted. Absorbances add up, so layered pigments multiply (Beer-Lambert law). */
export interface Surface {
  width: number;
  height: number;
  /** Pixels per user unit. */
  scale: number;
  /** Three channels per pixel. */
  absorbance: Float32Array;
  /** How much opaque paper lies under each pixel, from 0 to 1. */
  paperCoverage: Float32Array;
}

/** Straight-alpha RGBA. */
export interface RgbaImage {
  width: number;
  height: number;
  pixels: Buffer;
}

const PAPER_COLOUR = [255, 251, 241];
const PAPER_RELIEF = 0.0055;
const MIN_ALPHA = 0.004;
/** Keeps the absorbance of a zero channel finite. */
const MIN_CHANNEL_VALUE = 6;
/** Offsets the saturation that is gained wherever the density exceeds 1. */
const DESATURATION = 0.09;

export function createSurface(width: number, height: number, scale: number): Surface {
  const pixelCount = width * height;
  return {
    width,
    height,
    scale,
    absorbance: new Float32Array(pixelCount * 3),
    paperCoverage: new Float32Array(pixelCount),
  };
}

/** Converts `#rrggbb` to its red, green and blue absorbance. */
export function parseAbsorbance(colour: string): number[] {
  if (!/^#[0-9a-f]{6}$/i.test(colour))
    throw new Error(`A colour must have the form #rrggbb, received "${colour}".`);
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(colour.slice(offset, offset + 2), 16);
    return -Math.log(Math.max(MIN_CHANNEL_VALUE, value) / 255);
  });
  const neutral = 0.3 * red + 0.55 * green + 0.15 * blue;
  return [red, green, blue].map((value) => value + (neutral - value) * DESATURATION);
}

/** Pigment with no paper under it becomes translucent, and so tints what the app shows behind it. */
export function convertToRgba({ width, height, absorbance, paperCoverage }: Surface): RgbaImage {
  const pixels = new Uint8ClampedArray(width * height * 4);
  const transmittance = [0, 0, 0];
  for (let index = 0; index < width * height; index++) {
    for (let channel = 0; channel < 3; channel++) {
      transmittance[channel] = Math.exp(-Math.max(0, absorbance[index * 3 + channel]));
    }
    const alpha = Math.max(
      paperCoverage[index],
      1 - Math.min(transmittance[0], transmittance[1], transmittance[2]),
    );
    if (alpha < MIN_ALPHA) continue;

    const x = index % width;
    const y = Math.floor(index / width);
    const slope =
      sampleNearest(PAPER_NOISE, x + 1, y + 1) - sampleNearest(PAPER_NOISE, x - 1, y - 1);
    for (let channel = 0; channel < 3; channel++) {
      const straightValue = (transmittance[channel] - 1 + alpha) / alpha;
      pixels[index * 4 + channel] = Math.round(
        straightValue * PAPER_COLOUR[channel] * (1 + PAPER_RELIEF * slope),
      );
    }
    pixels[index * 4 + 3] = Math.round(alpha * 255);
  }
  return { width, height, pixels: Buffer.from(pixels.buffer) };
}

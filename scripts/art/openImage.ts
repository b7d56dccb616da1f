import sharp, { type Sharp } from 'sharp';
import type { RgbaImage } from './renderer/surface';

export function openImage({ width, height, pixels }: RgbaImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

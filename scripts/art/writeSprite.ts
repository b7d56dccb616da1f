import path from 'node:path';
import type { SpriteAsset } from '../../src/assets/spriteAsset';
import type { Rect, Size } from '../../src/layout/geometry';
import { findPaintedBounds, sliceIntoColumns } from './imageRegions';
import { openImage } from './openImage';
import { type SpriteGroup, getSpriteDefinition, renderSprite } from './spriteGroups';
import { getImageNames } from './spriteIndex';

const MAX_IMAGE_WIDTH = 2048;
const DEFAULT_QUALITY = 84;
const DEFAULT_ALPHA_QUALITY = 90;
const FRACTION_DIGITS = 6;

export type GeometryByImageName = Record<string, Omit<SpriteAsset, 'source'>>;

function getRatio(numerator: number, denominator: number): number {
  return Number((numerator / denominator).toFixed(FRACTION_DIGITS));
}

function getGeometry(region: Rect, { width, height }: Size): GeometryByImageName[string] {
  return {
    aspectRatio: getRatio(width, height),
    crop: {
      x: getRatio(region.x, width),
      y: getRatio(region.y, height),
      width: getRatio(region.width, width),
      height: getRatio(region.height, height),
    },
  };
}

/** Renders a sprite, writes its WebP files to `outputDirectory` and returns their geometry. */
export async function writeSprite(
  group: SpriteGroup,
  spriteName: string,
  outputDirectory: string,
): Promise<GeometryByImageName> {
  const definition = getSpriteDefinition(group, spriteName);
  const { quality = DEFAULT_QUALITY, alphaQuality = DEFAULT_ALPHA_QUALITY } = definition;
  const image = renderSprite(group.name, definition);
  const bounds = findPaintedBounds(image);
  if (!bounds) throw new Error(`Sprite "${spriteName}" has no painted pixel.`);

  const imageNames = getImageNames(spriteName, definition);
  const geometry: GeometryByImageName = {};
  for (const [index, region] of sliceIntoColumns(bounds, imageNames.length).entries()) {
    if (region.width > MAX_IMAGE_WIDTH) {
      throw new Error(
        `"${imageNames[index]}" is ${region.width} px wide and the limit is ${MAX_IMAGE_WIDTH} px; raise sliceCount.`,
      );
    }
    await openImage(image)
      .extract({ left: region.x, top: region.y, width: region.width, height: region.height })
      .webp({ quality, alphaQuality, smartSubsample: true })
      .toFile(path.join(outputDirectory, `${imageNames[index]}.webp`));
    geometry[imageNames[index]] = getGeometry(region, image);
  }
  return geometry;
}

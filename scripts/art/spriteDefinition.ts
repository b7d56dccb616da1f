import type { RenderOptions } from './renderer/renderDrawing';

export interface SpriteDefinition extends RenderOptions {
  /** Path of the SVG file, relative to the group's directory. */
  drawing: string;
  /** WebP quality from 1 to 100. */
  quality?: number;
  /** WebP quality of the alpha channel from 1 to 100. */
  alphaQuality?: number;
  /** Cuts the image into this many columns; the generated entry is then an array of assets. */
  sliceCount?: number;
}

/** The type of the `sprites` export of `drawings/<group>/sprites.ts`, keyed by camelCase name. */
export type SpriteDefinitions = Readonly<Record<string, SpriteDefinition>>;

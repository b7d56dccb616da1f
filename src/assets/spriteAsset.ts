/** A painted image. Transparent margins are trimmed from the file, and `crop` restores its position. */
export interface SpriteAsset {
  source: number;
  /** Width divided by height of the whole drawing. */
  aspectRatio: number;
  /** The file's bounds inside the drawing, as fractions of the drawing's width and height. */
  crop: { x: number; y: number; width: number; height: number };
}

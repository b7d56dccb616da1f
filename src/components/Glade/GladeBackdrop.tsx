import type { ReactNode } from 'react';
import { forestGladeSprites } from '../../assets/images/forestGlade';
import { fitRectOver } from '../../layout/fitRect';
import type { Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { Sprite } from '../Sprite';
import { useSceneFrame } from '../useSceneFrame';

/** Keeps the horizon in the window in landscape. */
const BACKGROUND_ANCHOR = { x: 0.5, y: 0.6 };
/** The width of a corner's foliage, as a fraction of the window's shorter side. */
const CORNER_WIDTH_RATIO = 0.72;

const CORNERS = [
  { name: 'leafyCorner', x: 0, y: 0 },
  { name: 'blossomCorner', x: 1, y: 0 },
  { name: 'fernCorner', x: 0, y: 1 },
  { name: 'flowerCorner', x: 1, y: 1 },
] as const;

/** Returns the bounds of the square painting of the glade, by day or by night. */
export function computeGladeBounds({ width, height }: SceneFrame): Rect {
  return fitRectOver({ x: 0, y: 0, width, height }, 1, BACKGROUND_ANCHOR);
}

/** The sunny glade behind Launch and the Child Picker, framed by foliage in each corner. */
export function GladeBackdrop(): ReactNode {
  const frame = useSceneFrame();
  const width = Math.min(frame.width, frame.height) * CORNER_WIDTH_RATIO;

  return (
    <>
      <Sprite asset={forestGladeSprites.glade} bounds={computeGladeBounds(frame)} />
      {CORNERS.map(({ name, x, y }) => {
        const asset = forestGladeSprites[name];
        const height = width / asset.aspectRatio;
        const bounds = {
          x: x * (frame.width - width),
          y: y * (frame.height - height),
          width,
          height,
        };
        return <Sprite key={name} asset={asset} bounds={bounds} />;
      })}
    </>
  );
}

// Usage: npm run assets:icons
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import type { Size } from '../../src/layout/geometry';
import { openImage } from './openImage';
import { parseDrawing, type ViewBox } from './renderer/parseDrawing';
import { renderDrawing } from './renderer/renderDrawing';
import { getSpriteDefinition, loadGroup, renderSprite } from './spriteGroups';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const ICON_DIRECTORY = 'assets';
const FEATURE_GRAPHIC_PATH = 'fastlane/metadata/android/fr-FR/images/featureGraphic.png';

const ICON_WIDTH = 1024;
/** Android's densest launcher icon is 432 px. */
const ADAPTIVE_SIZE: Size = { width: 540, height: 540 };
const FEATURE_GRAPHIC_SIZE: Size = { width: 1024, height: 500 };

const CROPPED_VIEW_BOX: ViewBox = [100, 100, 340, 340];

/** Sprites of the app, from back to front, in pixels. */
const FEATURE_GRAPHIC_SPRITES = [
  { groupName: 'forestGlade', spriteName: 'leafyCorner', left: 0, top: 0, width: 300 },
  { groupName: 'shared', spriteName: 'shadow', left: 450, top: 452, width: 150 },
  { groupName: 'shared', spriteName: 'musicNote', left: 622, top: 270, width: 44 },
  { groupName: 'shared', spriteName: 'musicNote', left: 664, top: 222, width: 34 },
  { groupName: 'harmony', spriteName: 'mapStop', left: 745, top: 60, width: 279 },
  { groupName: 'tempo', spriteName: 'mapStop', left: 20, top: 170, width: 340 },
  { groupName: 'rhythm', spriteName: 'mapStop', left: 690, top: 256, width: 310 },
  { groupName: 'forestGlade', spriteName: 'title', left: 312, top: 60, width: 420 },
];
const FEATURE_GRAPHIC_BIRD = { left: 392, top: 236, size: 240 };

const BACKGROUND = { fileName: 'appIcon/background.svg' };
const FOREGROUND = { fileName: 'appIcon/foreground.svg', pose: 'call' };
const SILHOUETTE = { fileName: 'appIcon/monochromeSilhouette.svg' };
const CUTOUTS = { fileName: 'appIcon/monochromeCutouts.svg' };
const BIRD = { fileName: 'drawings/bird/blue.svg', pose: 'call' };

function renderToPng(
  { fileName, pose }: { fileName: string; pose?: string },
  width: number,
  viewBox?: ViewBox,
): Promise<Buffer> {
  const drawing = parseDrawing(path.join(import.meta.dirname, fileName));
  const [, , viewWidth] = viewBox ?? drawing.viewBox;
  return openImage(renderDrawing(drawing, { scale: width / viewWidth, viewBox, pose }))
    .png()
    .toBuffer();
}

async function renderGroupSprite(groupName: string, spriteName: string): Promise<Sharp> {
  const definition = getSpriteDefinition(await loadGroup(groupName), spriteName);
  return openImage(renderSprite(groupName, definition));
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(filePath);
  console.log(`Wrote ${relativePath}`);
}

async function writeIconAndSplash(): Promise<void> {
  const background = await renderToPng(BACKGROUND, ICON_WIDTH, CROPPED_VIEW_BOX);
  const foreground = await renderToPng(FOREGROUND, ICON_WIDTH, CROPPED_VIEW_BOX);
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    sharp(background)
      .composite([{ input: foreground }])
      .removeAlpha(),
    `${ICON_DIRECTORY}/icon.png`,
  );
  await writePng(sharp(foreground), `${ICON_DIRECTORY}/splash.png`);
}

/** The whole drawing is Android's adaptive canvas, of which a launcher shows two thirds. */
async function writeAdaptiveIcon(): Promise<void> {
  const background = await renderToPng(BACKGROUND, ADAPTIVE_SIZE.width);
  const foreground = await renderToPng(FOREGROUND, ADAPTIVE_SIZE.width);
  const monochrome = sharp({
    create: { ...ADAPTIVE_SIZE, channels: 4, background: '#ffffff' },
  }).composite([
    { input: await renderToPng(SILHOUETTE, ADAPTIVE_SIZE.width), blend: 'dest-in' },
    { input: await renderToPng(CUTOUTS, ADAPTIVE_SIZE.width), blend: 'dest-out' },
  ]);
  await writePng(sharp(background).removeAlpha(), `${ICON_DIRECTORY}/adaptiveBackground.png`);
  await writePng(sharp(foreground), `${ICON_DIRECTORY}/adaptiveForeground.png`);
  await writePng(monochrome, `${ICON_DIRECTORY}/monochrome.png`);
}

async function writeFeatureGraphic(): Promise<void> {
  const overlays: OverlayOptions[] = [];
  for (const { groupName, spriteName, left, top, width } of FEATURE_GRAPHIC_SPRITES) {
    const sprite = await renderGroupSprite(groupName, spriteName);
    overlays.push({ input: await sprite.resize(width).png().toBuffer(), left, top });
  }
  const { size, left, top } = FEATURE_GRAPHIC_BIRD;
  overlays.push({ input: await renderToPng(BIRD, size), left, top });
  const glade = await renderGroupSprite('forestGlade', 'glade');
  await writePng(
    glade.resize(FEATURE_GRAPHIC_SIZE).composite(overlays).removeAlpha(),
    FEATURE_GRAPHIC_PATH,
  );
}

await writeIconAndSplash();
await writeAdaptiveIcon();
await writeFeatureGraphic();

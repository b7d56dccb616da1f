// Usage: npm run assets:art:preview -- <output.png> <subject...> [--scale n] [--background colour]
// A subject is "<group>/<file>.svg[:pose]" or "<group>/<sprite>[+<sprite>...]".
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import type { RgbaImage } from './renderer/surface';
import { getSpriteDefinition, loadGroup, renderSprite } from './spriteGroups';

const PAGE_COLOUR = '#fbf6ea';

/** Returns the layers of `subject`, from back to front and all at one scale. */
async function renderSubject(subject: string, scale: number | undefined): Promise<RgbaImage[]> {
  const [groupName, ...pathSegments] = subject.split('/');
  const [name, pose] = pathSegments.join('/').split(':');
  if (name.endsWith('.svg'))
    return [renderSprite(groupName, { drawing: name, pose, scale: scale ?? 1 })];
  const group = await loadGroup(groupName);
  const definitions = name.split('+').map((spriteName) => getSpriteDefinition(group, spriteName));
  return definitions.map((definition) =>
    renderSprite(groupName, { ...definition, scale: scale ?? definitions[0].scale }),
  );
}

async function writePreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { scale: { type: 'string' }, background: { type: 'string', default: PAGE_COLOUR } },
  });
  const [outputPath, ...subjects] = positionals;
  if (subjects.length === 0) throw new Error('Expected an output path and at least one subject.');

  const overlays: OverlayOptions[] = [];
  const sheetSize = { width: 0, height: 0 };
  for (const subject of subjects) {
    const layers = await renderSubject(subject, values.scale ? Number(values.scale) : undefined);
    for (const { width, height, pixels } of layers) {
      overlays.push({
        input: pixels,
        raw: { width, height, channels: 4 },
        left: sheetSize.width,
        top: 0,
      });
    }
    sheetSize.width += Math.max(...layers.map((layer) => layer.width));
    sheetSize.height = Math.max(sheetSize.height, ...layers.map((layer) => layer.height));
  }
  await sharp({ create: { ...sheetSize, channels: 3, background: values.background } })
    .composite(overlays)
    .toFile(outputPath);
}

void writePreview();

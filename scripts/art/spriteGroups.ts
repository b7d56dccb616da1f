import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseDrawing } from './renderer/parseDrawing';
import { renderDrawing } from './renderer/renderDrawing';
import type { RgbaImage } from './renderer/surface';
import type { SpriteDefinition, SpriteDefinitions } from './spriteDefinition';

const DRAWINGS_DIRECTORY = path.join(import.meta.dirname, 'drawings');
const SPRITE_NAME_PATTERN = /^[a-z][a-zA-Z0-9]*$/;

export interface SpriteGroup {
  name: string;
  sprites: SpriteDefinitions;
}

export function listGroupNames(): string[] {
  return readdirSync(DRAWINGS_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export async function loadGroup(name: string): Promise<SpriteGroup> {
  const modulePath = path.join(DRAWINGS_DIRECTORY, name, 'sprites.ts');
  const { sprites }: { sprites?: SpriteDefinitions } = await import(pathToFileURL(modulePath).href);
  if (!sprites) throw new Error(`${modulePath} must export "sprites".`);
  const invalidName = Object.keys(sprites).find((key) => !SPRITE_NAME_PATTERN.test(key));
  if (invalidName) throw new Error(`Sprite name "${invalidName}" must be camelCase.`);
  return { name, sprites };
}

export function getSpriteDefinition(group: SpriteGroup, spriteName: string): SpriteDefinition {
  const definition = group.sprites[spriteName];
  if (!definition) throw new Error(`Group "${group.name}" has no sprite "${spriteName}".`);
  return definition;
}

export function renderSprite(groupName: string, definition: SpriteDefinition): RgbaImage {
  const drawing = parseDrawing(path.join(DRAWINGS_DIRECTORY, groupName, definition.drawing));
  return renderDrawing(drawing, definition);
}

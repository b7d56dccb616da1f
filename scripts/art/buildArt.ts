// Usage: npm run assets:art -- [group [sprite...]]
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { printImageSizes } from './printImageSizes';
import { type SpriteGroup, listGroupNames, loadGroup } from './spriteGroups';
import {
  GEOMETRY_FILE_NAME,
  INDEX_FILE_NAME,
  createIndexSource,
  getGroupImageNames,
  getImageNames,
} from './spriteIndex';
import { type GeometryByImageName, writeSprite } from './writeSprite';

const IMAGES_DIRECTORY = path.join(import.meta.dirname, '../../src/assets/images');

function readGeometry(outputDirectory: string): GeometryByImageName {
  const filePath = path.join(outputDirectory, GEOMETRY_FILE_NAME);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
}

function listUnbuiltSprites(group: SpriteGroup, outputDirectory: string): string[] {
  const geometry = readGeometry(outputDirectory);
  const isBuilt = (imageName: string): boolean =>
    imageName in geometry && existsSync(path.join(outputDirectory, `${imageName}.webp`));
  return Object.keys(group.sprites).filter(
    (name) => !getImageNames(name, group.sprites[name]).every(isBuilt),
  );
}

function removeStaleEntries(directory: string, expectedNames: readonly string[]): void {
  for (const name of readdirSync(directory)) {
    if (expectedNames.includes(name)) continue;
    rmSync(path.join(directory, name), { recursive: true });
    console.log(`Removed stale ${name}`);
  }
}

function writeIndex(
  group: SpriteGroup,
  geometry: GeometryByImageName,
  outputDirectory: string,
): void {
  const entries = getGroupImageNames(group).map((name) => [name, geometry[name]]);
  writeFileSync(
    path.join(outputDirectory, GEOMETRY_FILE_NAME),
    JSON.stringify(Object.fromEntries(entries)),
  );
  writeFileSync(path.join(outputDirectory, INDEX_FILE_NAME), createIndexSource(group));
  execFileSync('npx', ['oxfmt', outputDirectory]);
}

/** Builds `requestedSprites` and any sprite without a file, or every sprite if none is requested. */
async function buildGroup(groupName: string, requestedSprites: readonly string[]): Promise<void> {
  const group = await loadGroup(groupName);
  const outputDirectory = path.join(IMAGES_DIRECTORY, groupName);
  mkdirSync(outputDirectory, { recursive: true });

  const spriteNames =
    requestedSprites.length > 0
      ? new Set([...requestedSprites, ...listUnbuiltSprites(group, outputDirectory)])
      : Object.keys(group.sprites);
  const geometry = readGeometry(outputDirectory);
  for (const spriteName of spriteNames) {
    console.log(`Rendering ${groupName}/${spriteName}`);
    Object.assign(geometry, await writeSprite(group, spriteName, outputDirectory));
  }

  const imageNames = getGroupImageNames(group);
  const imageFileNames = imageNames.map((name) => `${name}.webp`);
  removeStaleEntries(outputDirectory, [INDEX_FILE_NAME, GEOMETRY_FILE_NAME, ...imageFileNames]);
  writeIndex(group, geometry, outputDirectory);
  await printImageSizes(outputDirectory, imageNames);
}

async function buildArt([groupName, ...spriteNames]: string[]): Promise<void> {
  if (groupName) return buildGroup(groupName, spriteNames);
  const groupNames = listGroupNames();
  for (const name of groupNames) await buildGroup(name, []);
  removeStaleEntries(IMAGES_DIRECTORY, groupNames);
}

void buildArt(process.argv.slice(2));

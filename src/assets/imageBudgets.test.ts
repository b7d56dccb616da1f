/** @jest-environment node */
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const MAX_TOTAL_BYTES = 8_000_000;
const MAX_WIDTH = 2048;
const IMAGES_DIRECTORY = path.join(__dirname, 'images');

const imagePaths = readdirSync(IMAGES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => relativePath.endsWith('.webp'))
  .map((relativePath) => path.join(IMAGES_DIRECTORY, relativePath));

it('keeps all the sprites together within 8 MB', () => {
  const totalBytes = imagePaths.reduce((sum, imagePath) => sum + statSync(imagePath).size, 0);
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

it('has no sprite wider than 2048 px', async () => {
  const metadata = await Promise.all(imagePaths.map((imagePath) => sharp(imagePath).metadata()));
  expect(imagePaths.filter((_, index) => metadata[index].width > MAX_WIDTH)).toEqual([]);
});

it('has an app icon without an alpha channel', async () => {
  const { hasAlpha } = await sharp(path.join(__dirname, '../../assets/icon.png')).metadata();
  expect(hasAlpha).toBe(false);
});

import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const BYTES_PER_PIXEL = 4;

function formatSizes(encodedBytes: number, decodedBytes: number): string {
  const encoded = (encodedBytes / 1e3).toFixed(0).padStart(5);
  const decoded = (decodedBytes / 1e6).toFixed(2).padStart(6);
  return `${encoded} KB encoded ${decoded} MB decoded`;
}

export async function printImageSizes(
  directory: string,
  imageNames: readonly string[],
): Promise<void> {
  let totalEncodedBytes = 0;
  let totalDecodedBytes = 0;
  for (const imageName of imageNames) {
    const file = readFileSync(path.join(directory, `${imageName}.webp`));
    const { width, height } = await sharp(file).metadata();
    const decodedBytes = width * height * BYTES_PER_PIXEL;
    console.log(`${formatSizes(file.length, decodedBytes)}  ${imageName} ${width}x${height}`);
    totalEncodedBytes += file.length;
    totalDecodedBytes += decodedBytes;
  }
  console.log(
    `${formatSizes(totalEncodedBytes, totalDecodedBytes)}  total for ${path.basename(directory)}`,
  );
}

import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Signal } from './dsp/signal';
import { readWavFile, writeWavFile } from './dsp/wavFile';

export interface SoundFile {
  key: string;
  filePath: string;
}

const SOUND_DIRECTORY = path.join(__dirname, '../../src/assets/sounds');

export function getSoundPath(key: string, extension: 'wav' | 'm4a'): string {
  return path.join(SOUND_DIRECTORY, `${key}.${extension}`);
}

export function listSoundFiles(): SoundFile[] {
  return readdirSync(SOUND_DIRECTORY)
    .filter((fileName) => !fileName.startsWith('.'))
    .sort()
    .map((fileName) => ({
      key: path.parse(fileName).name,
      filePath: path.join(SOUND_DIRECTORY, fileName),
    }));
}

export function readWavSound(key: string): Signal {
  return readWavFile(getSoundPath(key, 'wav'));
}

export function writeWavSound(key: string, signal: Signal): void {
  writeWavFile(getSoundPath(key, 'wav'), signal);
}

import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Signal } from '../dsp/signal';
import { writeM4aFile } from '../programs/ffmpeg';
import { getSoundPath } from '../soundFiles';

/** Where a spoken or sung file came from, and which text it renders. */
export interface VoiceSource {
  origin: 'synthetic' | 'recorded';
  textHash: string;
  fileHash: string;
}

interface VoiceSound {
  key: string;
  text: string;
  kilobitRate: number;
  synthesiseSignal: () => Signal;
}

const VOICE_SOURCES_PATH = path.join(__dirname, 'voiceSources.json');
const HASH_LENGTH = 16;

export function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}

export function readVoiceSources(): Record<string, VoiceSource | undefined> {
  return JSON.parse(readFileSync(VOICE_SOURCES_PATH, 'utf8'));
}

function writeVoiceSource(key: string, source: VoiceSource): void {
  const sources = { ...readVoiceSources(), [key]: source };
  writeFileSync(VOICE_SOURCES_PATH, `${JSON.stringify(sources, null, 2)}\n`);
}

/**
 * Returns the source to store if the file with `fileHash` is a recording, which is any file that
 * the generator did not write. A known recording keeps its `textHash`, so a later change of the
 * text is detected.
 */
export function identifyRecording(
  storedSource: VoiceSource | undefined,
  { textHash, fileHash }: Omit<VoiceSource, 'origin'>,
): VoiceSource | undefined {
  if (storedSource?.fileHash !== fileHash) return { origin: 'recorded', textHash, fileHash };
  return storedSource.origin === 'recorded' ? storedSource : undefined;
}

/** Synthesises the file of `key`, unless a recording has replaced it. */
export function writeVoiceSound({ key, text, kilobitRate, synthesiseSignal }: VoiceSound): void {
  const filePath = getSoundPath(key, 'm4a');
  const readHashes = (): Omit<VoiceSource, 'origin'> => ({
    textHash: computeHash(text),
    fileHash: computeHash(readFileSync(filePath)),
  });

  const recording =
    existsSync(filePath) && identifyRecording(readVoiceSources()[key], readHashes());
  if (recording) {
    console.log(`${key}: kept the recording`);
    writeVoiceSource(key, recording);
    return;
  }
  writeM4aFile(filePath, synthesiseSignal(), kilobitRate);
  writeVoiceSource(key, { origin: 'synthetic', ...readHashes() });
}

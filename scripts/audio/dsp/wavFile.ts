import { readFileSync, writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { measurePeak, type Signal } from './signal';

const FULL_SCALE = 32767;

/** Reads mono 16-bit PCM. */
export function readWavFile(filePath: string): Signal {
  const wav = new WaveFile(readFileSync(filePath));
  const { sampleRate } = wav.fmt as { sampleRate: number };
  const samples = new Float32Array(wav.getSamples(true)).map((sample) => sample / FULL_SCALE);
  return { samples, sampleRate };
}

/** Writes mono 16-bit PCM, and throws if `signal` exceeds full scale. */
export function writeWavFile(filePath: string, signal: Signal): void {
  const peak = measurePeak(signal);
  if (!(peak <= 1)) throw new RangeError(`Expected a peak of at most 1 in ${filePath}: ${peak}`);
  const integerSamples = Array.from(signal.samples, (sample) => Math.round(sample * FULL_SCALE));
  const wav = new WaveFile();
  wav.fromScratch(1, signal.sampleRate, '16', integerSamples);
  writeFileSync(filePath, wav.toBuffer());
}

import type { Signal } from '../dsp/signal';
import { runProgram } from './runProgram';

export interface Loudness {
  /** The loudest 400 ms window, which suits a single note. */
  momentaryLufs: number;
  integratedLufs: number;
}

const LOG_LEVEL_ARGUMENTS = ['-loglevel', 'error'];
const RAW_FORMAT_ARGUMENTS = ['-f', 'f32le', '-ac', '1'];

function runOnSignal({ samples, sampleRate }: Signal, outputArguments: string[]): Buffer {
  const inputArguments = [...RAW_FORMAT_ARGUMENTS, '-ar', `${sampleRate}`, '-i', '-'];
  const input = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
  return runProgram(
    'ffmpeg',
    [...LOG_LEVEL_ARGUMENTS, ...inputArguments, ...outputArguments],
    input,
  );
}

function convertToSamples(bytes: Buffer): Float32Array {
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Decodes any audio file to mono at `sampleRate`. */
export function decodeFile(filePath: string, sampleRate: number): Signal {
  const outputArguments = [...RAW_FORMAT_ARGUMENTS, '-ar', `${sampleRate}`, '-'];
  const output = runProgram('ffmpeg', [...LOG_LEVEL_ARGUMENTS, '-i', filePath, ...outputArguments]);
  return { samples: convertToSamples(output), sampleRate };
}

/** Applies `filters`, written in ffmpeg's filter syntax, in order. */
export function applyFilters(signal: Signal, filters: string[]): Signal {
  const output = runOnSignal(signal, ['-af', filters.join(','), ...RAW_FORMAT_ARGUMENTS, '-']);
  return { ...signal, samples: convertToSamples(output) };
}

/** Measures the EBU R 128 loudness of `signal` after `filters`. */
export function measureLoudness(signal: Signal, filters: string[] = []): Loudness {
  // The padding completes the 400 ms window of a shorter signal.
  const meter = ['apad=pad_dur=0.5', 'ebur128=metadata=1', 'ametadata=print:file=-'];
  const chain = [...filters, ...meter].join(',');
  const report = runOnSignal(signal, ['-af', chain, '-f', 'null', '-']).toString();
  const readValues = (pattern: RegExp): number[] =>
    Array.from(report.matchAll(pattern), (match) => Number(match[1]));
  const integratedValues = readValues(/r128\.I=(-?[\d.]+)/g);
  return {
    momentaryLufs: Math.max(...readValues(/r128\.M=(-?[\d.]+)/g)),
    integratedLufs: integratedValues[integratedValues.length - 1],
  };
}

/** The same `signal` always encodes to the same bytes. */
export function writeM4aFile(filePath: string, signal: Signal, kilobitRate: number): void {
  const codecArguments = ['-c:a', 'aac', '-b:a', `${kilobitRate}k`, '-bitexact'];
  runOnSignal(signal, [...codecArguments, '-movflags', '+faststart', '-y', filePath]);
}

export function readDurationMs(filePath: string): number {
  const query = ['-show_entries', 'stream=duration', '-select_streams', 'a:0', '-of', 'csv=p=0'];
  const durationSeconds = Number(
    runProgram('ffprobe', [...LOG_LEVEL_ARGUMENTS, ...query, filePath]).toString(),
  );
  return Math.round(durationSeconds * 1000);
}

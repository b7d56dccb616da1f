import path from 'node:path';

import type { Signal } from '../dsp/signal';
import { readWavFile } from '../dsp/wavFile';
import { runInTemporaryDirectory, runProgram } from './runProgram';

export const PICO_SAMPLE_RATE = 16000;

/** Speaks French `markup`. Leave its tags unclosed: Pico reads a closing tag as a new sentence. */
export function synthesiseSpeech(markup: string): Signal {
  return runInTemporaryDirectory((directory) => {
    const wavPath = path.join(directory, 'speech.wav');
    runProgram('pico2wave', ['--lang=fr-FR', `--wave=${wavPath}`, markup]);
    return readWavFile(wavPath);
  });
}

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `command` with `input` as its standard input, and returns its standard output. */
export function runProgram(command: string, commandArguments: string[], input?: Buffer): Buffer {
  const result = spawnSync(command, commandArguments, { input, maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) {
    throw new Error(`Cannot run ${command}; docs/audio.md lists the prerequisites`, {
      cause: result.error,
    });
  }
  if (result.status !== 0) {
    throw new Error(`${command} exited with status ${result.status}: ${result.stderr}`);
  }
  return result.stdout;
}

export function runInTemporaryDirectory<Result>(run: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'volette-audio-'));
  try {
    return run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

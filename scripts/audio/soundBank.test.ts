// Measures the committed files, so it needs none of the generator's programs.
import { statSync } from 'node:fs';

import { PitchDetector } from 'pitchy';

import { SOUND_MANIFEST } from '../../src/audio/soundManifest';
import { MIDI_NUMBERS, NOTES, PENTATONIC_NOTES, type Note } from '../../src/music/notes';
import { convertMidiToHz, measurePeak, mixAtIntervals, type Signal } from './dsp/signal';
import { listSoundFiles, readWavSound } from './soundFiles';

const MAX_BANK_BYTES = 11_000_000;
const PITCH_WINDOW_SECONDS = { start: 0.1, end: 0.4 };
const ONSET_THRESHOLD_RATIO = 0.1;

function listNoteCases(keyPrefix: string, notes: readonly Note[]): [string, Note][] {
  return notes.map((note) => [`${keyPrefix}_${note}`, note]);
}

function measureTuningErrorCents({ samples, sampleRate }: Signal, note: Note): number {
  const { start, end } = PITCH_WINDOW_SECONDS;
  const sustain = samples.subarray(start * sampleRate, end * sampleRate);
  const [pitchHz] = PitchDetector.forFloat32Array(sustain.length).findPitch(sustain, sampleRate);
  return 1200 * Math.log2(pitchHz / convertMidiToHz(MIDI_NUMBERS[note]));
}

function measureOnsetMs(signal: Signal): number {
  const threshold = ONSET_THRESHOLD_RATIO * measurePeak(signal);
  const onsetIndex = signal.samples.findIndex((sample) => Math.abs(sample) > threshold);
  return (1000 * onsetIndex) / signal.sampleRate;
}

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((others) => [item, ...others]),
  );
}

describe('the sound bank', () => {
  it('has a file for every key and a key for every file', () => {
    const fileKeys = listSoundFiles().map(({ key }) => key);

    expect(fileKeys).toEqual(Object.keys(SOUND_MANIFEST));
  });

  it('is at most 11 MB', () => {
    const sizes = listSoundFiles().map(({ filePath }) => statSync(filePath).size);

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_BANK_BYTES);
  });
});

describe.each([
  ...listNoteCases('spider', NOTES),
  ...listNoteCases('owl', NOTES),
  ...listNoteCases('bubble', NOTES),
  ...listNoteCases('bird', PENTATONIC_NOTES),
])('%s', (key, note) => {
  it('is within 10 cents of its note', () => {
    expect(Math.abs(measureTuningErrorCents(readWavSound(key), note))).toBeLessThanOrEqual(10);
  });

  it('starts within 15 ms', () => {
    expect(measureOnsetMs(readWavSound(key))).toBeLessThanOrEqual(15);
  });
});

describe('the owls', () => {
  it('do not clip when any four start together', () => {
    const hoots = NOTES.map((note) => readWavSound(`owl_${note}`));

    const peaks = listCombinations(hoots, 4).map((four) => measurePeak(mixAtIntervals(four, 0)));

    expect(Math.max(...peaks)).toBeLessThan(1);
  });
});

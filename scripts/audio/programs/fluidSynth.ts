import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { applyFadeOut, measurePeak, type Signal } from '../dsp/signal';
import { decodeFile } from './ffmpeg';
import { runInTemporaryDirectory, runProgram } from './runProgram';

export interface SampledNote {
  /** A zero-based General MIDI program, or the drum kit, where `midiNumber` selects the drum. */
  program: number | 'drums';
  midiNumber: number;
  durationSeconds: number;
  detuneCents?: number;
}

const SOUND_FONT_PATH = process.env.SOUND_FONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const RENDER_SAMPLE_RATE = 44100;
const VELOCITY = 105;
const FADE_OUT_FRACTION = 0.3;
const SILENCE_THRESHOLD_RATIO = 0.02;

const MIDI_STATUS = { noteOff: 0x80, noteOn: 0x90, programChange: 0xc0, pitchBend: 0xe0 };
const DRUM_CHANNEL = 9;
const PITCH_BEND_CENTRE = 8192;
const PITCH_BEND_RANGE_CENTS = 200;
/** 10 ticks a beat at MIDI's default 120 BPM, so that a delta time of one byte covers 6 s. */
const TICKS_PER_BEAT = 10;
const TICKS_PER_SECOND = 2 * TICKS_PER_BEAT;
const END_OF_TRACK = [0xff, 0x2f, 0];

function encodeMidiChunk(type: string, bytes: number[]): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(bytes.length);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(bytes)]);
}

/** Encodes a format 0 Standard MIDI File. Each event starts with its delta time in ticks. */
function encodeMidiFile(note: SampledNote): Buffer {
  const { program, midiNumber, durationSeconds, detuneCents = 0 } = note;
  const channel = program === 'drums' ? DRUM_CHANNEL : 0;
  const bend = Math.round(PITCH_BEND_CENTRE * (1 + detuneCents / PITCH_BEND_RANGE_CENTS));
  const events = [
    [0, MIDI_STATUS.programChange | channel, program === 'drums' ? 0 : program],
    [0, MIDI_STATUS.pitchBend | channel, bend & 0x7f, bend >> 7],
    [0, MIDI_STATUS.noteOn | channel, midiNumber, VELOCITY],
    [Math.ceil(durationSeconds * TICKS_PER_SECOND), MIDI_STATUS.noteOff | channel, midiNumber, 0],
    [1, ...END_OF_TRACK],
  ];
  const [format, trackCount] = [0, 1];
  return Buffer.concat([
    encodeMidiChunk('MThd', [0, format, 0, trackCount, 0, TICKS_PER_BEAT]),
    encodeMidiChunk('MTrk', events.flat()),
  ]);
}

function renderMidiFile(midiFile: Buffer, sampleRate: number): Signal {
  return runInTemporaryDirectory((directory) => {
    const midiPath = path.join(directory, 'note.mid');
    const wavPath = path.join(directory, 'note.wav');
    writeFileSync(midiPath, midiFile);
    runProgram('fluidsynth', [
      '--no-shell',
      '--no-midi-in',
      '--reverb=no',
      '--chorus=no',
      '--audio-file-format=float',
      `--sample-rate=${RENDER_SAMPLE_RATE}`,
      `--fast-render=${wavPath}`,
      '-o',
      'synth.dynamic-sample-loading=1',
      SOUND_FONT_PATH,
      midiPath,
    ]);
    return decodeFile(wavPath, sampleRate);
  });
}

/** Renders one dry note that starts on the first sample and fades out. */
export function renderSampledNote(note: SampledNote, sampleRate: number): Signal {
  const rendered = renderMidiFile(encodeMidiFile(note), sampleRate);
  const threshold = SILENCE_THRESHOLD_RATIO * measurePeak(rendered);
  const startIndex = rendered.samples.findIndex((sample) => Math.abs(sample) > threshold);
  const endIndex = startIndex + Math.round(note.durationSeconds * sampleRate);
  const trimmed = { samples: rendered.samples.slice(startIndex, endIndex), sampleRate };
  return applyFadeOut(trimmed, FADE_OUT_FRACTION * note.durationSeconds);
}

import { MIDI_NUMBERS, NOTES, PENTATONIC_NOTES, type Note } from '../../../src/music/notes';
import type { Signal } from '../dsp/signal';
import { measureSpeakerLufs, normaliseForSpeaker } from '../phoneSpeaker';
import { writeWavSound } from '../soundFiles';
import {
  attenuateFundamental,
  NOTE_SAMPLE_RATE,
  PROGRAMS,
  renderLayeredNote,
  renderTunedNote,
} from './sampledInstruments';
import { synthesiseHoot } from './synthesiseHoot';

interface Instrument {
  keyPrefix: string;
  notes: readonly Note[];
  targetLufs: number;
  renderNote: (midiNumber: number) => Signal;
}

const MAX_LOUDNESS_RANGE_LU = 1.5;

const INSTRUMENTS: Instrument[] = [
  {
    keyPrefix: 'spider',
    notes: NOTES,
    targetLufs: -22,
    renderNote: (midiNumber) =>
      renderTunedNote({ program: PROGRAMS.nylonGuitar, midiNumber, durationSeconds: 1.2 }),
  },
  {
    keyPrefix: 'owl',
    notes: NOTES,
    // Lower than the others, because four owls sound together.
    targetLufs: -23,
    renderNote: (midiNumber) => synthesiseHoot(midiNumber, NOTE_SAMPLE_RATE),
  },
  {
    keyPrefix: 'bubble',
    notes: NOTES,
    // Higher than the others, because most bubbles play at a gain of 0.3 or 0.6.
    targetLufs: -18,
    renderNote: (midiNumber) =>
      renderLayeredNote({ program: PROGRAMS.celesta, midiNumber, durationSeconds: 1.3 }),
  },
  {
    keyPrefix: 'bird',
    notes: PENTATONIC_NOTES,
    targetLufs: -22,
    renderNote: (midiNumber) =>
      renderLayeredNote({ program: PROGRAMS.ocarina, midiNumber, durationSeconds: 0.6 }),
  },
];

function buildInstrument({ keyPrefix, notes, targetLufs, renderNote }: Instrument): void {
  const signals = notes.map((note) => {
    const midiNumber = MIDI_NUMBERS[note];
    const signal = attenuateFundamental(renderNote(midiNumber), midiNumber);
    return normaliseForSpeaker(signal, targetLufs);
  });

  const speakerLevels = signals.map(measureSpeakerLufs);
  const rangeLu = Math.max(...speakerLevels) - Math.min(...speakerLevels);
  const report = `${keyPrefix}: loudness range of ${rangeLu.toFixed(1)} LU on a phone speaker`;
  if (rangeLu > MAX_LOUDNESS_RANGE_LU) {
    throw new Error(`${report}; expected at most ${MAX_LOUDNESS_RANGE_LU} LU`);
  }
  console.log(report);

  notes.forEach((note, index) => writeWavSound(`${keyPrefix}_${note}`, signals[index]));
}

export function buildNotes(): void {
  INSTRUMENTS.forEach(buildInstrument);
}

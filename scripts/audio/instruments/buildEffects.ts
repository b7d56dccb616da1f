import { MIDI_NUMBERS, type Note } from '../../../src/music/notes';
import { mixAtIntervals, mixSignals, normalisePeak, type Signal } from '../dsp/signal';
import { normaliseForSpeaker } from '../phoneSpeaker';
import { writeWavSound } from '../soundFiles';
import { PROGRAMS, renderTunedNote } from './sampledInstruments';

interface Arpeggio {
  program: number;
  notes: Note[];
  /** Transposition of `notes`. The celesta stays above the octave that the games teach. */
  octaveShift: number;
  intervalSeconds: number;
  noteDurationSeconds: number;
}

const SUCCESS_LUFS = -24;
const CELEBRATION_LUFS = -20;

function renderArpeggio(arpeggio: Arpeggio): Signal {
  const { program, notes, octaveShift, intervalSeconds, noteDurationSeconds } = arpeggio;
  const signals = notes.map((note) => {
    const midiNumber = MIDI_NUMBERS[note] + 12 * octaveShift;
    const signal = renderTunedNote({ program, midiNumber, durationSeconds: noteDurationSeconds });
    return normalisePeak(signal, 0);
  });
  return mixAtIntervals(signals, intervalSeconds);
}

function renderChime(notes: Note[], octaveShift: number, intervalSeconds: number): Signal {
  const program = PROGRAMS.celesta;
  return renderArpeggio({ program, notes, octaveShift, intervalSeconds, noteDurationSeconds: 0.7 });
}

function renderStrum(notes: Note[], noteDurationSeconds: number): Signal {
  const program = PROGRAMS.nylonGuitar;
  const intervalSeconds = 0.025;
  return renderArpeggio({ program, notes, octaveShift: 0, intervalSeconds, noteDurationSeconds });
}

/** A rising celesta line over the cadence C, F, G, C on the guitar. */
function renderCelebration(): Signal {
  const bars = [
    [renderStrum(['C4', 'E4', 'G4'], 0.7), renderChime(['C4', 'E4', 'G4'], 1, 0.16)],
    [renderStrum(['C4', 'F4', 'A4'], 0.7), renderChime(['F4', 'A4', 'C5'], 1, 0.16)],
    [renderStrum(['D4', 'G4', 'B4'], 0.7), renderChime(['G4', 'A4', 'B4'], 1, 0.16)],
    [renderStrum(['E4', 'G4', 'C5'], 1.5), renderChime(['C4', 'E4', 'G4', 'C5'], 2, 0.08)],
  ];
  const barDurationSeconds = 0.48;
  return mixSignals(
    bars.flatMap((signals, barIndex) =>
      signals.map((signal) => ({ signal, startSeconds: barIndex * barDurationSeconds })),
    ),
  );
}

export function buildEffects(): void {
  const success = renderChime(['C4', 'E4', 'G4'], 2, 0.07);
  writeWavSound('sfx_success', normaliseForSpeaker(success, SUCCESS_LUFS));
  writeWavSound('sfx_celebration', normaliseForSpeaker(renderCelebration(), CELEBRATION_LUFS));
}

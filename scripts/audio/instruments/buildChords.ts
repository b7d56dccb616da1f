import { CHORD_VOICINGS, CHORDS } from '../../../src/music/chords';
import { MIDI_NUMBERS, type Note } from '../../../src/music/notes';
import { mixAtIntervals, type Signal } from '../dsp/signal';
import { normaliseForSpeaker } from '../phoneSpeaker';
import { writeWavSound } from '../soundFiles';
import { attenuateFundamental, PROGRAMS, renderTunedNote } from './sampledInstruments';

const STRING_DURATION_SECONDS = 1.9;
const STRUM_INTERVAL_SECONDS = 0.025;
const CHORD_LUFS = -21;

function renderString(note: Note): Signal {
  const midiNumber = MIDI_NUMBERS[note];
  const signal = renderTunedNote({
    program: PROGRAMS.nylonGuitar,
    midiNumber,
    durationSeconds: STRING_DURATION_SECONDS,
  });
  return normaliseForSpeaker(attenuateFundamental(signal, midiNumber), CHORD_LUFS);
}

export function buildChords(): void {
  for (const chord of CHORDS) {
    const strum = mixAtIntervals(CHORD_VOICINGS[chord].map(renderString), STRUM_INTERVAL_SECONDS);
    writeWavSound(`chord_${chord}`, normaliseForSpeaker(strum, CHORD_LUFS));
  }
}

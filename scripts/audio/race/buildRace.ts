import {
  BEAT_DURATION_MS,
  NOTE_VALUE_DURATIONS_MS,
  NOTE_VALUES,
  RACE_DURATION_MS,
  type NoteValue,
} from '../../../src/music/noteValues';
import {
  applyGain,
  convertDbToGain,
  measurePeak,
  mixAtIntervals,
  type Signal,
} from '../dsp/signal';
import { normaliseForSpeaker } from '../phoneSpeaker';
import { renderSampledNote } from '../programs/fluidSynth';
import { writeWavSound } from '../soundFiles';

interface Drum {
  /** Its key in the General MIDI drum kit. */
  midiNumber: number;
  durationSeconds: number;
  /** Sets the balance between drums; `MIX_PEAK_DB` sets the final level. */
  lufs: number;
}

const SAMPLE_RATE = 22050;
const MIX_PEAK_DB = -1;
const STEPS_DURATION_MS = 3000;
const STEPS_LUFS = -24;

// Each drum occupies its own part of a phone speaker's range, from 0.8 kHz up to 5.6 kHz.
const CONGA: Drum = { midiNumber: 63, durationSeconds: 0.4, lufs: -28 };
const WOOD_BLOCK: Drum = { midiNumber: 77, durationSeconds: 0.25, lufs: -29 };
const CLAVES: Drum = { midiNumber: 75, durationSeconds: 0.15, lufs: -30 };
const HI_HAT: Drum = { midiNumber: 42, durationSeconds: 0.12, lufs: -35 };
const LANE_DRUMS: Record<NoteValue, Drum> = { half: CONGA, quarter: WOOD_BLOCK, eighth: CLAVES };

/** One digit per lane, in the order of `NOTE_VALUES`; 1 is audible. */
const LANE_MASKS = ['000', '001', '010', '011', '100', '101', '110', '111'];

function renderStroke({ midiNumber, durationSeconds, lufs }: Drum): Signal {
  const stroke = renderSampledNote({ program: 'drums', midiNumber, durationSeconds }, SAMPLE_RATE);
  return normaliseForSpeaker(stroke, lufs);
}

function repeatStroke(stroke: Signal, intervalMs: number, durationMs: number): Signal {
  const strokes = Array.from({ length: durationMs / intervalMs }, () => stroke);
  return mixAtIntervals(strokes, intervalMs / 1000, durationMs / 1000);
}

/** All mixes share one gain, so that muting a lane leaves the level of the others unchanged. */
function buildMixes(): void {
  const click = repeatStroke(renderStroke(HI_HAT), BEAT_DURATION_MS, RACE_DURATION_MS);
  const lanes = NOTE_VALUES.map((noteValue) => {
    const stroke = renderStroke(LANE_DRUMS[noteValue]);
    return repeatStroke(stroke, NOTE_VALUE_DURATIONS_MS[noteValue], RACE_DURATION_MS);
  });
  const mixes = LANE_MASKS.map((mask) => {
    const audibleLanes = lanes.filter((_, laneIndex) => mask[laneIndex] === '1');
    return mixAtIntervals([click, ...audibleLanes], 0);
  });
  const gain = convertDbToGain(MIX_PEAK_DB) / Math.max(...mixes.map(measurePeak));
  mixes.forEach((mix, index) => writeWavSound(`race_${LANE_MASKS[index]}`, applyGain(mix, gain)));
}

/** The listening exercise compares two of these, so they differ in note value alone. */
function buildSteps(): void {
  const stroke = renderStroke({ ...WOOD_BLOCK, lufs: STEPS_LUFS });
  for (const noteValue of NOTE_VALUES) {
    const steps = repeatStroke(stroke, NOTE_VALUE_DURATIONS_MS[noteValue], STEPS_DURATION_MS);
    writeWavSound(`race_steps_${noteValue}`, steps);
  }
}

export function buildRace(): void {
  buildMixes();
  buildSteps();
}

import { computePowers, createFourierTransform } from '../dsp/fourierTransform';
import {
  applyGain,
  convertDbToGain,
  convertMidiToHz,
  mixAtIntervals,
  type Signal,
} from '../dsp/signal';
import { measureSpeakerLossLu } from '../phoneSpeaker';
import { applyFilters, measureLoudness } from '../programs/ffmpeg';
import { renderSampledNote, type SampledNote } from '../programs/fluidSynth';

export const NOTE_SAMPLE_RATE = 32000;

/** Zero-based General MIDI programs. */
export const PROGRAMS = { celesta: 8, nylonGuitar: 24, ocarina: 79 };

const TUNING_FFT_SIZE = 2 ** 18;
const TUNING_WINDOW_SECONDS = { start: 0.08, end: 0.58 };
const TUNING_SEARCH_SEMITONES = 0.8;

const MAX_SPEAKER_LOSS_LU = 4;
const LAYER_LUFS = -20;
const OVERTONE_GAINS = [0.3, 0.45, 0.6, 0.8, 1, 1.25, 1.5];
const FUNDAMENTAL_GAINS_DB = [0, -2, -4, -6, -8, -10, -12];

/** Returns the distance from `midiNumber` to the strongest spectral peak near it. */
function measureTuningErrorCents({ samples, sampleRate }: Signal, midiNumber: number): number {
  const { start, end } = TUNING_WINDOW_SECONDS;
  const sustain = samples.subarray(start * sampleRate, end * sampleRate);
  const windowed = sustain.map(
    (sample, index) => sample * Math.sin((Math.PI * index) / sustain.length) ** 2,
  );
  const powers = computePowers(createFourierTransform(TUNING_FFT_SIZE).computeSpectrum(windowed));

  const getBin = (semitones: number): number =>
    (convertMidiToHz(midiNumber + semitones) * TUNING_FFT_SIZE) / sampleRate;
  const firstBin = Math.round(getBin(-TUNING_SEARCH_SEMITONES));
  const candidates = powers.subarray(firstBin, Math.round(getBin(TUNING_SEARCH_SEMITONES)));
  const peakBin = firstBin + candidates.indexOf(Math.max(...candidates));
  return 1200 * Math.log2(peakBin / getBin(0));
}

/** Renders `note` twice: the second pass cancels the tuning error of the soundfont's sample. */
export function renderTunedNote(note: SampledNote): Signal {
  const untuned = renderSampledNote(note, NOTE_SAMPLE_RATE);
  const detuneCents = -measureTuningErrorCents(untuned, note.midiNumber);
  return renderSampledNote({ ...note, detuneCents }, NOTE_SAMPLE_RATE);
}

/** Renders with each of `settings` until a phone speaker reproduces the result, or none is left. */
function renderUntilAudible(settings: number[], render: (setting: number) => Signal): Signal {
  const [setting, ...remainingSettings] = settings;
  const signal = render(setting);
  if (remainingSettings.length === 0 || measureSpeakerLossLu(signal) <= MAX_SPEAKER_LOSS_LU) {
    return signal;
  }
  return renderUntilAudible(remainingSettings, render);
}

/**
 * Adds the same instrument at +12 and +19 semitones, as harmonics 2 and 3. A timbre close to a
 * sine wave is otherwise almost silent on a phone speaker.
 */
export function renderLayeredNote(note: SampledNote): Signal {
  const [fundamental, octave, twelfth] = [0, 12, 19].map((semitones) => {
    const layer = renderTunedNote({ ...note, midiNumber: note.midiNumber + semitones });
    return applyGain(layer, convertDbToGain(LAYER_LUFS - measureLoudness(layer).momentaryLufs));
  });
  return renderUntilAudible(OVERTONE_GAINS, (gain) =>
    mixAtIntervals([fundamental, applyGain(octave, gain), applyGain(twelfth, gain / 2)], 0),
  );
}

/** Reduces the part of a low note that uses headroom and that a phone speaker cannot reproduce. */
export function attenuateFundamental(signal: Signal, midiNumber: number): Signal {
  return renderUntilAudible(FUNDAMENTAL_GAINS_DB, (gainDb) =>
    applyFilters(signal, [`equalizer=f=${convertMidiToHz(midiNumber)}:t=q:w=2:g=${gainDb}`]),
  );
}

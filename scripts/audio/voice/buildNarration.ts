import narration from '../../../src/i18n/fr/narration.json';
import {
  applyFadeOut,
  convertDbToGain,
  getDurationSeconds,
  mixSignals,
  normalisePeak,
  type Signal,
} from '../dsp/signal';
import { applyFilters, measureLoudness } from '../programs/ffmpeg';
import { synthesiseSpeech } from '../programs/pico';
import { convertToPicoSentences } from './respellings';
import { writeVoiceSound } from './voiceFiles';

/** Slightly slower and higher than Pico's default; the lower volume keeps it from clipping. */
const VOICE_MARKUP = '<speed level="88"><pitch level="108"><volume level="60">';
const SENTENCE_GAP_SECONDS = 0.4;
const SILENCE_THRESHOLD = 0.001;
const LEADING_MARGIN_SECONDS = 0.01;
const TRAILING_MARGIN_SECONDS = 0.05;

/** Moves the voice's energy into the range of a phone speaker. */
const EQUALISER = [
  'highpass=f=110',
  'equalizer=f=220:t=q:w=0.9:g=-7',
  'equalizer=f=650:t=q:w=0.8:g=3',
  'equalizer=f=2500:t=q:w=0.8:g=2',
  'highshelf=f=6000:g=-2',
];
const COMPRESSOR = 'acompressor=threshold=-16dB:ratio=2.5:attack=3:release=80:detection=peak';
const LIMITER = `alimiter=limit=${convertDbToGain(-2)}:level=false`;
const TARGET_LUFS = -18;
const KILOBIT_RATE = 40;

function trimSilence({ samples, sampleRate }: Signal): Signal {
  const audibleFlags = Array.from(samples, (sample) => Math.abs(sample) > SILENCE_THRESHOLD);
  const startIndex = Math.max(0, audibleFlags.indexOf(true) - LEADING_MARGIN_SECONDS * sampleRate);
  const endIndex = audibleFlags.lastIndexOf(true) + TRAILING_MARGIN_SECONDS * sampleRate;
  const trimmed = { samples: samples.slice(startIndex, endIndex), sampleRate };
  return applyFadeOut(trimmed, TRAILING_MARGIN_SECONDS);
}

function joinSentences(first: Signal, second: Signal): Signal {
  return mixSignals([
    { signal: first, startSeconds: 0 },
    { signal: second, startSeconds: getDurationSeconds(first) + SENTENCE_GAP_SECONDS },
  ]);
}

function synthesiseLine(text: string): Signal {
  const speech = convertToPicoSentences(text)
    .map((sentence) => trimSilence(synthesiseSpeech(VOICE_MARKUP + sentence)))
    .reduce(joinSentences);
  const equalised = normalisePeak(applyFilters(speech, EQUALISER), 0);
  const compressed = applyFilters(equalised, [COMPRESSOR]);
  const gainDb = TARGET_LUFS - measureLoudness(compressed).integratedLufs;
  return applyFilters(compressed, [`volume=${gainDb}dB`, LIMITER]);
}

export function buildNarration(): void {
  for (const [key, text] of Object.entries(narration)) {
    const synthesiseSignal = (): Signal => synthesiseLine(text);
    writeVoiceSound({ key, text, kilobitRate: KILOBIT_RATE, synthesiseSignal });
  }
}

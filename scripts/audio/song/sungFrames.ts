import { computeRamp, convertDbToGain } from '../dsp/signal';
import { computeSpeakerResponse } from '../phoneSpeaker';
import { FRAME_SECONDS, getPowerDensity, interpolateEnvelope, type Envelope } from './analysis';
import { UNVOICED_CONSONANTS, VOICED_OBSTRUENTS, VOWELS, WEAK_CONSONANTS } from './phones';
import { computeFundamentalHz } from './pitchCurve';
import type { ScoreNote } from './score';
import { findSpeechPosition, type TimeSegment } from './timeMapping';

/** The synthesiser's parameters for one `FRAME_SECONDS` of the song. */
export interface SungFrame {
  symbol: string;
  envelope: Envelope;
  fundamentalHz: number;
  /** The fundamental's power first. */
  harmonicPowers: number[];
  /** From 0 (noise) to 1 (harmonics). */
  voicing: number;
  gain: number;
}

const MAX_HARMONIC_HZ = 8000;
/** Stretching a vowel would slow the ripple between single frames into an audible flutter. */
const VOWEL_FRAME_RADIUS = 3;
const VOICING_SMOOTHING_RADIUS = 1;
const GAIN_SMOOTHING_RADIUS = 3;

/** A vowel's distance from the median level, in decibels, is reduced by this fraction. */
const LEVELLING_STRENGTH = 0.85;
const MAX_VOWEL_GAIN = convertDbToGain(8.7);
const WEAK_CONSONANT_GAIN = convertDbToGain(5);
const FULL_BAND_WEIGHT = 0.1;
const ATTACK_SECONDS = 0.025;
const RELEASE_SECONDS = 0.06;

function estimateVoicing(symbol: string, envelope: Envelope): number {
  const measuredVoicing = computeRamp((envelope.periodicity - 0.3) / 0.3);
  if (VOICED_OBSTRUENTS.has(symbol)) return measuredVoicing;
  if (!UNVOICED_CONSONANTS.has(symbol)) return 1;
  // An adjacent vowel overlaps an unvoiced consonant, and must not become low-frequency noise.
  const lowBandRatio = getPowerDensity(envelope, 300, 400) / getPowerDensity(envelope, 4000, 4000);
  return measuredVoicing * computeRamp((lowBandRatio - 6) / 6);
}

function computeHarmonicPowers(envelope: Envelope, fundamentalHz: number): number[] {
  return Array.from({ length: Math.floor(MAX_HARMONIC_HZ / fundamentalHz) }, (_, index) => {
    const frequencyHz = (index + 1) * fundamentalHz;
    return getPowerDensity(envelope, frequencyHz, 0.6 * fundamentalHz) * fundamentalHz;
  });
}

/** Returns the frame's amplitude, weighted towards what a phone speaker reproduces. */
function measureLevel({ harmonicPowers, fundamentalHz }: SungFrame): number {
  const power = harmonicPowers.reduce((sum, harmonicPower, index) => {
    const response = computeSpeakerResponse((index + 1) * fundamentalHz);
    return sum + harmonicPower * (FULL_BAND_WEIGHT + (1 - FULL_BAND_WEIGHT) * response);
  }, 0);
  return Math.sqrt(power);
}

function computeMovingAverage(values: number[], radius: number): number[] {
  return values.map((_, index) => {
    const neighbours = values.slice(Math.max(0, index - radius), index + radius + 1);
    return neighbours.reduce((sum, value) => sum + value) / neighbours.length;
  });
}

/** Returns the gains that bring every vowel of a phrase close to a level of 1. */
function computeLevellingGains(frames: SungFrame[]): number[] {
  const vowelLevels = frames.filter((frame) => VOWELS.has(frame.symbol)).map(measureLevel);
  const medianLevel = vowelLevels.sort((a, b) => a - b)[Math.floor(vowelLevels.length / 2)];
  const relativeGains = frames.map((frame) => {
    if (WEAK_CONSONANTS.has(frame.symbol)) return WEAK_CONSONANT_GAIN;
    if (!VOWELS.has(frame.symbol)) return 1;
    return Math.min(MAX_VOWEL_GAIN, (medianLevel / measureLevel(frame)) ** LEVELLING_STRENGTH);
  });
  const logGains = computeMovingAverage(relativeGains.map(Math.log), GAIN_SMOOTHING_RADIUS);
  return logGains.map((logGain) => Math.exp(logGain) / medianLevel);
}

/** Smooths the voicing, levels the vowels, and fades the phrase in and out. */
function shapePhrase(frames: SungFrame[]): SungFrame[] {
  const gains = computeLevellingGains(frames);
  const rawVoicings = frames.map((frame) => frame.voicing);
  const voicings = computeMovingAverage(rawVoicings, VOICING_SMOOTHING_RADIUS);
  return frames.map((frame, index) => {
    const attack = computeRamp((index * FRAME_SECONDS) / ATTACK_SECONDS);
    const release = computeRamp(((frames.length - 1 - index) * FRAME_SECONDS) / RELEASE_SECONDS);
    return { ...frame, voicing: voicings[index], gain: gains[index] * attack * release };
  });
}

/** Combines the speech's `envelopes`, moved in time by `segments`, with the pitch of `notes`. */
export function computeSungFrames(
  envelopes: Envelope[],
  segments: TimeSegment[],
  notes: ScoreNote[],
): SungFrame[] {
  const startSeconds = segments[0].song.start;
  const endSeconds = segments[segments.length - 1].song.end;
  const frameCount = Math.floor((endSeconds - startSeconds) / FRAME_SECONDS);
  const frames = Array.from({ length: frameCount }, (_, index): SungFrame => {
    const songSeconds = startSeconds + index * FRAME_SECONDS;
    const { symbol, speechSeconds } = findSpeechPosition(segments, songSeconds);
    const frameRadius = VOWELS.has(symbol) ? VOWEL_FRAME_RADIUS : 1;
    const envelope = interpolateEnvelope(envelopes, speechSeconds, frameRadius);
    const fundamentalHz = computeFundamentalHz(notes, songSeconds);
    return {
      symbol,
      envelope,
      fundamentalHz,
      harmonicPowers: computeHarmonicPowers(envelope, fundamentalHz),
      voicing: estimateVoicing(symbol, envelope),
      gain: 1,
    };
  });
  return shapePhrase(frames);
}

import type { VoiceId } from '../../audio/audioEngine';
import type { SoundPlayer } from '../../audio/soundScope';
import {
  addMovement,
  computeAngularSpeed,
  computeTempoRate,
  getTempoRange,
  MIN_ANGULAR_SPEED,
  type CrankMovement,
  type TempoRange,
} from './tempoRules';

export const PAUSE_DELAY_MS = 500;
/** Each rate change reconfigures the native time stretcher, and touches arrive at up to 120 Hz. */
export const RATE_UPDATE_INTERVAL_MS = 100;
/** A tempo range that lasts this long was intended, rather than crossed on the way to another. */
export const SUSTAINED_TEMPO_MS = 900;

export interface SongListener {
  /** Called when the song starts, and at each update of its rate. */
  onPlay(rate: number, tempo: TempoRange): void;
  /** `sustainedTempo` is the last range held for `SUSTAINED_TEMPO_MS` since the song started. */
  onPause(sustainedTempo: TempoRange | undefined): void;
}

/** Plays the song at the speed of the crank, and pauses it when the crank stops. */
export class SongController {
  private voiceId?: VoiceId;
  private recentMovements: CrankMovement[] = [];
  private pauseTimer?: ReturnType<typeof setTimeout>;
  private lastUpdateTimeMs = -Infinity;
  private tempo?: { range: TempoRange; startTimeMs: number };
  private sustainedTempo?: TempoRange;

  constructor(
    private readonly soundPlayer: SoundPlayer,
    private readonly listener: SongListener,
  ) {}

  applyMovement(movement: CrankMovement): void {
    this.recentMovements = addMovement(this.recentMovements, movement);
    const angularSpeed = computeAngularSpeed(this.recentMovements);
    if (angularSpeed < MIN_ANGULAR_SPEED) return;
    if (performance.now() - this.lastUpdateTimeMs >= RATE_UPDATE_INTERVAL_MS) {
      this.play(computeTempoRate(angularSpeed));
    }
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => this.pause(), PAUSE_DELAY_MS);
  }

  /** Plays at `rate` until `pause`. It also resumes a song that the system paused. */
  play(rate: number): void {
    clearTimeout(this.pauseTimer);
    if (this.voiceId === undefined) {
      this.voiceId = this.soundPlayer.play('song_volette', { rate, isLooping: true });
    } else {
      this.soundPlayer.setRate(this.voiceId, rate);
      this.soundPlayer.resumeVoice(this.voiceId);
    }
    this.lastUpdateTimeMs = performance.now();
    const range = getTempoRange(rate, this.tempo?.range);
    this.trackTempo(range);
    this.listener.onPlay(rate, range);
  }

  /** The next `play` or movement continues from the same position. */
  pause(): void {
    if (this.voiceId !== undefined) this.soundPlayer.pauseVoice(this.voiceId);
    this.listener.onPause(this.sustainedTempo);
    this.resetCrankState();
  }

  /** Ends the voice without notifying the listener. */
  stop(): void {
    if (this.voiceId !== undefined) this.soundPlayer.stop(this.voiceId);
    this.voiceId = undefined;
    this.resetCrankState();
  }

  private trackTempo(range: TempoRange): void {
    const timeMs = performance.now();
    if (this.tempo?.range !== range) this.tempo = { range, startTimeMs: timeMs };
    if (timeMs - this.tempo.startTimeMs >= SUSTAINED_TEMPO_MS) this.sustainedTempo = range;
  }

  private resetCrankState(): void {
    clearTimeout(this.pauseTimer);
    this.recentMovements = [];
    this.tempo = undefined;
    this.sustainedTempo = undefined;
  }
}

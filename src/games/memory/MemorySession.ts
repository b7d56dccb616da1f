import type { SoundKey } from '../../audio/soundManifest';
import type { NarrationKey, Narrator } from '../../guidance/narrator';
import type { PentatonicNote } from '../../music/notes';
import type { Random } from '../../random';
import {
  applyInput,
  createNextSequence,
  createSequence,
  isGameWon,
  startReplay,
  startTurn,
  type MemorySequence,
} from './memoryRules';

export const IDLE_REPLAY_DELAY_MS = 10_000;
/** Longer than a note and its animation, so that a repeated note is heard and seen twice. */
export const NOTE_INTERVAL_MS = 850;
/** From the last note's onset. A child who answers at once must not find the input locked. */
const TURN_DELAY_MS = 550;
/** Lets a note or a spoken line end before the next event. */
const PAUSE_MS = 600;

/** The line follows the sound by `lineDelayMs`, and the next round follows the line by `holdMs`. */
const SUCCESS_REWARD = {
  sound: 'sfx_success',
  line: 'narr_bird_success',
  lineDelayMs: 700,
  holdMs: 700,
} as const;
const WIN_REWARD = {
  sound: 'sfx_celebration',
  line: 'narr_bird_celebration',
  lineDelayMs: 2400,
  holdMs: 2400,
} as const;
export const CELEBRATION_DURATION_MS = PAUSE_MS + WIN_REWARD.lineDelayMs + WIN_REWARD.holdMs;

export interface MemoryState {
  sequence: MemorySequence;
  isInputLocked: boolean;
  /** How many notes of the playback under way have sounded. */
  heardCount: number;
  /** How often each bird has sung. A change starts its animation. */
  onsetCounts: Readonly<Record<PentatonicNote, number>>;
}

export interface MemorySessionOptions {
  narrator: Pick<Narrator, 'speak' | 'waitForSilence'>;
  playSound(key: SoundKey): void;
  recordLength(length: number): void;
  random: Random;
}

/** Runs the rounds. It advances on timers alone, so a failed or paused sound never blocks it. */
export class MemorySession {
  private state: MemoryState;
  private readonly listeners = new Set<() => void>();
  private cancelIntroductionWait?: () => void;
  /** A round waits for one thing at a time: a timer or the narrator. */
  private cancelWait?: () => void;
  private hasReplayedSinceInput = false;

  constructor(private readonly options: MemorySessionOptions) {
    this.state = {
      sequence: createSequence(options.random),
      isInputLocked: false,
      heardCount: 0,
      onsetCounts: { C4: 0, D4: 0, E4: 0, G4: 0, A4: 0 },
    };
  }

  getState = (): MemoryState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Plays the sequence after the introduction, during which a tapped bird simply sings. */
  start(): void {
    this.cancelIntroductionWait = this.options.narrator.waitForSilence(() =>
      this.presentSequence(this.state.sequence),
    );
  }

  stop(): void {
    this.cancelIntroductionWait?.();
    this.cancelWait?.();
  }

  tapBird = (note: PentatonicNote): void => {
    const { sequence, isInputLocked } = this.state;
    if (isInputLocked) return;
    this.singNote(note);
    if (sequence.phase !== 'playing') return;

    this.hasReplayedSinceInput = false;
    const updatedSequence = applyInput(sequence, note);
    if (updatedSequence.phase === 'completed') this.rewardSequence(updatedSequence);
    else if (updatedSequence.phase === 'replaying')
      this.presentSequence(updatedSequence, 'narr_bird_listen_again');
    else {
      this.setState({ sequence: updatedSequence });
      this.scheduleIdleReplay();
    }
  };

  private presentSequence(sequence: MemorySequence, line?: NarrationKey): void {
    this.setState({ sequence, isInputLocked: true, heardCount: 0 });
    this.waitForDuration(PAUSE_MS, () => {
      if (line) this.options.narrator.speak(line);
      this.waitForSilence(() => this.playNextNote());
    });
  }

  private playNextNote(): void {
    const { sequence, heardCount } = this.state;
    this.singNote(sequence.notes[heardCount]);
    this.setState({ heardCount: heardCount + 1 });
    const isLastNote = heardCount + 1 === sequence.notes.length;
    if (isLastNote) this.waitForDuration(TURN_DELAY_MS, () => this.openTurn());
    else this.waitForDuration(NOTE_INTERVAL_MS, () => this.playNextNote());
  }

  private openTurn(): void {
    this.setState({
      sequence: startTurn(this.state.sequence),
      isInputLocked: false,
      heardCount: 0,
    });
    this.options.narrator.speak('narr_bird_your_turn');
    if (!this.hasReplayedSinceInput) this.scheduleIdleReplay();
  }

  private scheduleIdleReplay(): void {
    this.waitForDuration(IDLE_REPLAY_DELAY_MS, () => {
      this.hasReplayedSinceInput = true;
      this.presentSequence(startReplay(this.state.sequence), 'narr_bird_listen_again');
    });
  }

  private rewardSequence(sequence: MemorySequence): void {
    const { narrator, playSound, recordLength, random } = this.options;
    const reward = isGameWon(sequence) ? WIN_REWARD : SUCCESS_REWARD;
    this.setState({ sequence, isInputLocked: true });
    recordLength(sequence.notes.length);
    this.waitForDuration(PAUSE_MS, () => {
      playSound(reward.sound);
      this.waitForDuration(reward.lineDelayMs, () => {
        narrator.speak(reward.line);
        this.waitForDuration(reward.holdMs, () =>
          this.presentSequence(createNextSequence(sequence, random)),
        );
      });
    });
  }

  private setState(changes: Partial<MemoryState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  private waitForDuration(durationMs: number, callback: () => void): void {
    this.cancelWait?.();
    const timer = setTimeout(callback, durationMs);
    this.cancelWait = () => clearTimeout(timer);
  }

  /** Calls back a pause after the narrator has finished. */
  private waitForSilence(callback: () => void): void {
    this.cancelWait?.();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = this.options.narrator.waitForSilence(() => {
      timer = setTimeout(callback, PAUSE_MS);
    });
    this.cancelWait = () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  private singNote(note: PentatonicNote): void {
    this.options.playSound(`bird_${note}`);
    const { onsetCounts } = this.state;
    this.setState({ onsetCounts: { ...onsetCounts, [note]: onsetCounts[note] + 1 } });
  }
}

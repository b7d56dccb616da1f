import { clamp } from '../../layout/geometry';
import { listCrossedSteps, TOP_STEP } from './pitchSteps';

/** Leaves a margin above the 60 ms that keep two notes distinct, because timers jitter. */
export const STEP_INTERVAL_MS = 70;

/** One round trip. It bounds how long the notes can lag behind a finger that scrubs. */
export const MAX_QUEUED_STEP_COUNT = 2 * TOP_STEP;

export type SpiderEvent =
  /** `position` is a fractional step, within half a step of the one that sounded last. */
  | { type: 'moved'; position: number }
  | { type: 'sounded'; step: number }
  | { type: 'joinedChord'; step: number };

interface SpiderOutput {
  playStep(step: number): void;
  /** Called when a climb has sounded its last queued step. */
  onArrival(step: number): void;
}

/** One spider on its thread. It sounds every step that it crosses, in order and evenly spaced. */
export class SpiderModel {
  private targetPosition: number;
  private queuedSteps: number[] = [];
  private intervalTimer?: ReturnType<typeof setTimeout>;
  private readonly listeners = new Set<(event: SpiderEvent) => void>();

  constructor(
    private step: number,
    private readonly output: SpiderOutput,
  ) {
    this.targetPosition = step;
  }

  getStep(): number {
    return this.step;
  }

  subscribe(listener: (event: SpiderEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stops any climb and sounds the current step at once. */
  soundCurrentStep(): void {
    this.stopClimb();
    this.soundStep(this.step);
  }

  /** Continues the climb to `position`, a fractional step, after the steps already queued. */
  climbTo(position: number): void {
    const previousTargetStep = Math.round(this.targetPosition);
    this.targetPosition = clamp(position, 0, TOP_STEP);
    const targetStep = Math.round(this.targetPosition);
    this.queuedSteps.push(...listCrossedSteps(previousTargetStep, targetStep));
    if (this.queuedSteps.length > MAX_QUEUED_STEP_COUNT) {
      this.queuedSteps = listCrossedSteps(this.step, targetStep);
    }
    if (this.intervalTimer === undefined && this.queuedSteps.length > 0) this.soundQueuedStep();
    else this.emitPosition();
  }

  /** Replaces any climb by one to `step`. Something sounds at once, even with no step to cross. */
  sendToStep(step: number): void {
    this.stopClimb();
    if (step === this.step) this.soundStep(step);
    else this.climbTo(step);
  }

  snapToStep(): void {
    this.climbTo(Math.round(this.targetPosition));
  }

  /** Moves to `step` without a note of its own. */
  joinChord(step: number): void {
    this.step = step;
    this.stopClimb();
    this.emitEvent({ type: 'joinedChord', step });
  }

  stopClimb(): void {
    clearTimeout(this.intervalTimer);
    this.intervalTimer = undefined;
    this.queuedSteps = [];
    this.targetPosition = this.step;
  }

  private soundQueuedStep(): void {
    this.intervalTimer = undefined;
    const step = this.queuedSteps.shift();
    if (step === undefined) return;
    this.soundStep(step);
    if (this.queuedSteps.length === 0) this.output.onArrival(step);
  }

  private soundStep(step: number): void {
    this.output.playStep(step);
    this.step = step;
    this.intervalTimer = setTimeout(() => this.soundQueuedStep(), STEP_INTERVAL_MS);
    this.emitEvent({ type: 'sounded', step });
    this.emitPosition();
  }

  private emitPosition(): void {
    const position = clamp(this.targetPosition, this.step - 0.5, this.step + 0.5);
    this.emitEvent({ type: 'moved', position });
  }

  private emitEvent(event: SpiderEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

import type { VoiceId } from '../../audio/audioEngine';
import type { SoundPlayer } from '../../audio/soundScope';
import { CHORD_VOICINGS, type Chord } from '../../music/chords';
import { NOTES } from '../../music/notes';
import type { Pointer } from '../../touch/pointerTracker';
import { findPitchTarget } from './findPitchTarget';
import { getStepY, type PitchLayout } from './pitchLayout';
import { computePitchStep, computeThreadPosition, TOP_STEP } from './pitchSteps';
import { SpiderModel } from './SpiderModel';

export const DEFAULT_CHORD: Chord = 'C';

/** A button lets the child hear its chord softly; the web plays it in full. */
export const CHORD_PREVIEW_VOLUME = 0.35;

export const PITCH_CONCEPTS = ['high', 'low', 'chord'] as const;
export type PitchConcept = (typeof PITCH_CONCEPTS)[number];

export interface PitchOutput {
  soundPlayer: Pick<SoundPlayer, 'play' | 'stop'>;
  onChordSelected(chord: Chord): void;
  onWebPlayed(): void;
  onConcept(concept: PitchConcept): void;
}

interface Drag {
  pointerId: number;
  /** From the finger to the spider's centre, so that a spider does not jump when grabbed. */
  offsetY: number;
}

function getChordSteps(chord: Chord): number[] {
  return CHORD_VOICINGS[chord].map((note) => NOTES.indexOf(note));
}

/** The rules of free play: which finger holds which spider, and which chord the web plays. */
export class PitchController {
  readonly spiders: readonly SpiderModel[];
  private selectedChord = DEFAULT_CHORD;
  private chordVoice?: { chord: Chord; id: VoiceId };
  /** The latest finger on a spider holds it, so that a resting hand blocks nothing. */
  private readonly drags = new Map<SpiderModel, Drag>();

  constructor(private readonly output: PitchOutput) {
    this.spiders = getChordSteps(DEFAULT_CHORD).map(
      (initialStep) =>
        new SpiderModel(initialStep, {
          playStep: (step) => output.soundPlayer.play(`spider_${NOTES[step]}`),
          onArrival: (step) => this.reportArrival(step),
        }),
    );
  }

  handlePointerDown(pointer: Pointer, layout: PitchLayout): void {
    const steps = this.spiders.map((spider) => spider.getStep());
    const target = findPitchTarget(layout, steps, pointer);
    switch (target?.kind) {
      case 'spider':
        return this.grabSpider(this.spiders[target.index], pointer, layout);
      case 'thread':
        return this.grabThread(this.spiders[target.index], pointer, layout);
      case 'chord':
        return this.selectChord(target.chord);
      case 'web':
        return this.playWeb();
    }
  }

  handlePointerMove(pointer: Pointer, { topStepY, threadLength }: PitchLayout): void {
    for (const [spider, { pointerId, offsetY }] of this.drags) {
      if (pointerId !== pointer.id) continue;
      spider.climbTo(computeThreadPosition(pointer.y + offsetY - topStepY, threadLength));
    }
  }

  handlePointerEnd(pointer: Pointer): void {
    for (const [spider, { pointerId }] of this.drags) {
      if (pointerId !== pointer.id) continue;
      this.drags.delete(spider);
      spider.snapToStep();
    }
  }

  selectChord(chord: Chord): void {
    this.playChord(chord, CHORD_PREVIEW_VOLUME);
    this.selectedChord = chord;
    this.output.onChordSelected(chord);
  }

  /** Plays the selected chord, and moves each spider that no finger holds to its note. */
  playWeb(): void {
    this.playChord(this.selectedChord, 1);
    const steps = getChordSteps(this.selectedChord);
    this.spiders.forEach((spider, index) => {
      if (!this.drags.has(spider)) spider.joinChord(steps[index]);
    });
    this.output.onWebPlayed();
    this.output.onConcept('chord');
  }

  stopClimbs(): void {
    for (const spider of this.spiders) spider.stopClimb();
  }

  private grabSpider(spider: SpiderModel, pointer: Pointer, layout: PitchLayout): void {
    spider.soundCurrentStep();
    const offsetY = getStepY(layout, spider.getStep()) - pointer.y;
    this.drags.set(spider, { pointerId: pointer.id, offsetY });
  }

  private grabThread(spider: SpiderModel, pointer: Pointer, layout: PitchLayout): void {
    spider.sendToStep(computePitchStep(pointer.y - layout.topStepY, layout.threadLength));
    this.drags.set(spider, { pointerId: pointer.id, offsetY: 0 });
  }

  /** Two different chords would clash, so the previous one stops. The same chord restarts. */
  private playChord(chord: Chord, volume: number): void {
    const { soundPlayer } = this.output;
    const previousVoice = this.chordVoice;
    this.chordVoice = { chord, id: soundPlayer.play(`chord_${chord}`, { volume }) };
    if (previousVoice && previousVoice.chord !== chord) soundPlayer.stop(previousVoice.id);
  }

  private reportArrival(step: number): void {
    if (step === TOP_STEP) this.output.onConcept('high');
    if (step === 0) this.output.onConcept('low');
  }
}

import type { VoiceId } from '../../audio/audioEngine';
import type { SoundPlayer } from '../../audio/soundScope';
import {
  NOTE_VALUE_DURATIONS_MS,
  NOTE_VALUES,
  RACE_DURATION_MS,
  type NoteValue,
} from '../../music/noteValues';
import { RaceClock } from './RaceClock';
import { getMixKey, RACE_MIX_KEYS, toggleLane, type RaceMixKey } from './raceMixes';

/** One half note, two quarter notes or four eighth notes. */
export const PREVIEW_DURATION_MS = NOTE_VALUE_DURATIONS_MS.half;
/** A preview stops this much early, so that a late timer does not let the next note sound. */
const PREVIEW_STOP_MARGIN_MS = 80;

interface RaceListener {
  /** Called at the start, and whenever the audio's reports correct the position. */
  onPositionChange(positionMs: number): void;
  onFinish(): void;
}

/**
 * Plays the race. Players cannot be scheduled, so every combination of lanes is one mix: all the
 * mixes run together and only one is audible. The race ends by its clock, even if the audio does not.
 */
export class RacePlayer {
  audibleLanes: readonly NoteValue[] = NOTE_VALUES;
  private clock?: RaceClock;
  private finishTimer?: ReturnType<typeof setTimeout>;
  private readonly voiceIds = new Map<RaceMixKey, VoiceId>();
  private readonly previewTimers = new Map<RaceMixKey, ReturnType<typeof setTimeout>>();

  constructor(private readonly soundPlayer: SoundPlayer) {}

  /** Undefined unless a race is running. Negative until the first sample. */
  get positionMs(): number | undefined {
    return this.clock?.getPosition(performance.now());
  }

  start(listener: RaceListener): void {
    this.stop();
    const clock = new RaceClock(performance.now());
    this.clock = clock;
    const followClock = (): void => {
      const positionMs = clock.getPosition(performance.now());
      clearTimeout(this.finishTimer);
      this.finishTimer = setTimeout(() => {
        this.stop();
        listener.onFinish();
      }, RACE_DURATION_MS - positionMs);
      listener.onPositionChange(positionMs);
    };

    const audibleKey = getMixKey(this.audibleLanes);
    for (const key of [audibleKey, ...RACE_MIX_KEYS.filter((other) => other !== audibleKey)]) {
      const onProgress = (positionMs: number): void => {
        const isAudible = key === getMixKey(this.audibleLanes);
        if (isAudible && clock.applyReport(positionMs, performance.now())) followClock();
      };
      const volume = key === audibleKey ? 1 : 0;
      this.voiceIds.set(key, this.soundPlayer.play(key, { volume, onProgress }));
    }
    followClock();
  }

  /** Mutes or unmutes a lane. Between races, a lane that is unmuted plays a preview of its rhythm. */
  toggleLane(noteValue: NoteValue): void {
    const previousKey = getMixKey(this.audibleLanes);
    this.audibleLanes = toggleLane(this.audibleLanes, noteValue);
    if (this.clock) {
      this.setMixVolume(getMixKey(this.audibleLanes), 1);
      this.setMixVolume(previousKey, 0);
    } else if (this.audibleLanes.includes(noteValue)) {
      this.playPreview(getMixKey([noteValue]));
    } else {
      this.stopMix(getMixKey([noteValue]));
    }
  }

  stop(): void {
    clearTimeout(this.finishTimer);
    this.clock = undefined;
    for (const key of RACE_MIX_KEYS) this.stopMix(key);
  }

  private playPreview(key: RaceMixKey): void {
    this.voiceIds.set(key, this.soundPlayer.play(key));
    const timer = setTimeout(() => this.stopMix(key), PREVIEW_DURATION_MS - PREVIEW_STOP_MARGIN_MS);
    this.previewTimers.set(key, timer);
  }

  private setMixVolume(key: RaceMixKey, volume: number): void {
    const voiceId = this.voiceIds.get(key);
    if (voiceId !== undefined) this.soundPlayer.setVolume(voiceId, volume);
  }

  private stopMix(key: RaceMixKey): void {
    clearTimeout(this.previewTimers.get(key));
    const voiceId = this.voiceIds.get(key);
    if (voiceId !== undefined) this.soundPlayer.stop(voiceId);
    this.voiceIds.delete(key);
  }
}

import { createSoundScope, type SoundPlayer } from '../src/audio/soundScope';
import { FakeAudioEngine } from './FakeAudioEngine';

/** Returns the player that a game receives, on a fake engine and with a `musicVolume` of 1. */
export function openSoundPlayer(): { engine: FakeAudioEngine; soundPlayer: SoundPlayer } {
  const engine = new FakeAudioEngine();
  const soundPlayer = createSoundScope(engine, [], 1);
  soundPlayer.open();
  return { engine, soundPlayer };
}

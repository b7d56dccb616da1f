import fc from 'fast-check';
import { openSoundPlayer } from '../../test/openSoundPlayer';
import { NOTES, type Note } from '../music/notes';
import { SOUND_MANIFEST } from './soundManifest';
import { createVoiceLimiter, MAX_VOICE_COUNT } from './voiceLimit';

const HOOT_DURATION_MS = SOUND_MANIFEST.owl_C4.durationMs;

function createFixture() {
  const { engine, soundPlayer } = openSoundPlayer();
  const onChange = jest.fn();
  const limiter = createVoiceLimiter(soundPlayer, onChange);
  const playNotes = (...notes: Note[]) => notes.forEach((note) => limiter.play(`owl_${note}`));
  return { engine, limiter, onChange, playNotes };
}

beforeEach(() => jest.useFakeTimers());

describe('createVoiceLimiter', () => {
  it('lets four voices sound together', () => {
    const { engine, playNotes } = createFixture();

    playNotes('C4', 'E4', 'G4', 'C5');

    expect(engine.getPlayingKeys()).toEqual(['owl_C4', 'owl_E4', 'owl_G4', 'owl_C5']);
  });

  it('stops the oldest voice for a fifth', () => {
    const { engine, playNotes } = createFixture();

    playNotes('G4', 'C4', 'D4', 'E4', 'F4');

    expect(engine.getPlayingKeys()).toEqual(['owl_C4', 'owl_D4', 'owl_E4', 'owl_F4']);
  });

  it('gives a repeated key no second slot', () => {
    const { engine, playNotes } = createFixture();

    playNotes('C4', 'D4', 'E4', 'F4', 'F4');

    expect(engine.getPlayingKeys()).toEqual(['owl_C4', 'owl_D4', 'owl_E4', 'owl_F4']);
  });

  it('counts a repeated key as the newest voice', () => {
    const { engine, playNotes } = createFixture();

    playNotes('C4', 'D4', 'E4', 'F4', 'C4', 'G4');

    expect(engine.getPlayingKeys()).toEqual(['owl_E4', 'owl_F4', 'owl_C4', 'owl_G4']);
  });

  it('frees the slot of a voice that has ended', () => {
    const { limiter, playNotes } = createFixture();
    playNotes('C4');
    jest.advanceTimersByTime(HOOT_DURATION_MS / 2);
    playNotes('D4');

    jest.advanceTimersByTime(HOOT_DURATION_MS / 2);

    expect(limiter.getVoices().map(({ key }) => key)).toEqual(['owl_D4']);
  });

  it('reports a change only after the sound has started', () => {
    const { engine, onChange, playNotes } = createFixture();
    const keysAtNotification: string[][] = [];
    onChange.mockImplementation(() => keysAtNotification.push(engine.getPlayingKeys()));

    playNotes('C4');

    expect(keysAtNotification).toEqual([['owl_C4']]);
  });

  it('agrees with the engine on at most four voices, for any sequence of notes and pauses', () => {
    const step = fc.tuple(fc.constantFrom(...NOTES), fc.nat(HOOT_DURATION_MS / 2));
    const property = fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const { engine, limiter, playNotes } = createFixture();
      for (const [note, pauseMs] of steps) {
        playNotes(note);
        expect(engine.getPlayingKeys().length).toBeLessThanOrEqual(MAX_VOICE_COUNT);
        jest.advanceTimersByTime(pauseMs);
        expect(limiter.getVoices().map(({ key }) => key)).toEqual(engine.getPlayingKeys());
      }
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

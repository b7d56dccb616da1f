import { openSoundPlayer } from '../../../test/openSoundPlayer';
import {
  PAUSE_DELAY_MS,
  RATE_UPDATE_INTERVAL_MS,
  SongController,
  SUSTAINED_TEMPO_MS,
} from './SongController';

const TOUCH_INTERVAL_MS = 10;

function createSong() {
  const { engine, soundPlayer } = openSoundPlayer();
  const listener = { onPlay: jest.fn(), onPause: jest.fn() };
  const song = new SongController(soundPlayer, listener);

  function turnCrank(angularSpeed: number, durationMs: number): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TOUCH_INTERVAL_MS) {
      jest.advanceTimersByTime(TOUCH_INTERVAL_MS);
      const angle = (angularSpeed * TOUCH_INTERVAL_MS) / 1000;
      song.applyMovement({ angle, durationMs: TOUCH_INTERVAL_MS });
    }
  }
  return { engine, soundPlayer, listener, song, turnCrank };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SongController', () => {
  it('loops the song at the rate of the crank', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(9.42, 500);
    expect(engine.voices).toMatchObject([
      { key: 'song_volette', state: 'playing', isLooping: true, rate: expect.closeTo(1.5) },
    ]);
  });

  it.each([
    [0.49, []],
    [0.51, ['song_volette']],
  ])('at %d rad/s, plays %j', (angularSpeed, expectedKeys) => {
    const { engine, turnCrank } = createSong();
    turnCrank(angularSpeed, 1000);
    expect(engine.getPlayingKeys()).toEqual(expectedKeys);
  });

  it('pauses while the crank still turns below 0.5 rad/s', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(6, 500);
    turnCrank(0.4, 1000);
    expect(engine.voices[0].state).toBe('paused');
  });

  it('pauses exactly 0.5 s after the last movement, even from full speed', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(20, 500);
    jest.advanceTimersByTime(499);
    expect(engine.voices[0].state).toBe('playing');
    jest.advanceTimersByTime(1);
    expect(engine.voices[0].state).toBe('paused');
  });

  it('keeps its rate across a briefly lifted finger', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(9.42, 500);
    jest.advanceTimersByTime(400);
    turnCrank(9.42, TOUCH_INTERVAL_MS);
    expect(engine.voices).toMatchObject([{ state: 'playing', rate: expect.closeTo(1.5) }]);
  });

  it('continues the same voice after a pause', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(6, 500);
    jest.advanceTimersByTime(5000);
    turnCrank(6, 100);
    expect(engine.voices).toMatchObject([{ state: 'playing' }]);
  });

  it('discards the previous speed after a pause', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(20, 500);
    jest.advanceTimersByTime(PAUSE_DELAY_MS);
    turnCrank(2, 100);
    expect(engine.voices).toMatchObject([{ state: 'playing', rate: 0.5 }]);
  });

  it('limits the frequency of setRate', () => {
    const { soundPlayer, turnCrank } = createSong();
    const setRate = jest.spyOn(soundPlayer, 'setRate');
    turnCrank(6, 1000);
    expect(setRate.mock.calls.length).toBeLessThanOrEqual(1000 / RATE_UPDATE_INTERVAL_MS);
  });

  it('resumes a song that was paused from outside while the crank turns', () => {
    const { engine, turnCrank } = createSong();
    turnCrank(6, 500);
    engine.pauseVoice(engine.voices[0].id);
    turnCrank(6, RATE_UPDATE_INTERVAL_MS);
    expect(engine.voices[0].state).toBe('playing');
  });

  it('reports the last sustained tempo, not the slowing down that ends it', () => {
    const { listener, turnCrank } = createSong();
    turnCrank(12, SUSTAINED_TEMPO_MS + 500);
    turnCrank(2, 500);
    jest.advanceTimersByTime(PAUSE_DELAY_MS);
    expect(listener.onPause.mock.calls).toEqual([['fast']]);
  });

  it('reports no tempo after a short turn', () => {
    const { listener, turnCrank } = createSong();
    turnCrank(2, SUSTAINED_TEMPO_MS / 2);
    jest.advanceTimersByTime(PAUSE_DELAY_MS);
    expect(listener.onPause.mock.calls).toEqual([[undefined]]);
  });

  it('cancels its pending pause when it is stopped', () => {
    const { listener, song, turnCrank } = createSong();
    turnCrank(6, 500);
    song.stop();
    jest.advanceTimersByTime(PAUSE_DELAY_MS);
    expect(listener.onPause).not.toHaveBeenCalled();
  });
});

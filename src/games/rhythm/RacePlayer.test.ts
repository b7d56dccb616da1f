import { openSoundPlayer } from '../../../test/openSoundPlayer';
import { RACE_DURATION_MS } from '../../music/noteValues';
import { START_LATENCY_MS } from './RaceClock';
import { RACE_MIX_KEYS } from './raceMixes';
import { PREVIEW_DURATION_MS, RacePlayer } from './RacePlayer';

const FINISH_TIME_MS = START_LATENCY_MS + RACE_DURATION_MS;

function createPlayer() {
  const { engine, soundPlayer } = openSoundPlayer();
  const listener = { onPositionChange: jest.fn(), onFinish: jest.fn() };
  const getAudibleKeys = () =>
    engine.voices
      .filter(({ state, volume }) => state === 'playing' && volume > 0)
      .map(({ key }) => key);
  return { engine, listener, getAudibleKeys, player: new RacePlayer(soundPlayer) };
}

beforeEach(() => jest.useFakeTimers());

describe('a race', () => {
  it('starts the eight mixes, with only the full one audible', () => {
    const { engine, listener, player, getAudibleKeys } = createPlayer();

    player.start(listener);

    expect(engine.getPlayingKeys()).toHaveLength(8);
    expect(getAudibleKeys()).toEqual(['race_111']);
  });

  it('mutes a lane by switching volumes, without restarting a mix', () => {
    const { engine, listener, player, getAudibleKeys } = createPlayer();
    player.start(listener);

    player.toggleLane('half');

    expect(getAudibleKeys()).toEqual(['race_011']);
    expect(engine.voices).toHaveLength(8);
  });

  it('keeps the click when every lane is muted', () => {
    const { listener, player, getAudibleKeys } = createPlayer();
    player.start(listener);

    for (const noteValue of ['half', 'quarter', 'eighth'] as const) player.toggleLane(noteValue);

    expect(getAudibleKeys()).toEqual(['race_000']);
  });

  it('starts with the mix of the lanes that are audible', () => {
    const { engine, listener, player } = createPlayer();
    player.toggleLane('eighth');

    player.start(listener);

    expect(engine.voices[0]).toMatchObject({ key: 'race_110', volume: 1 });
  });

  it('follows the position of the audible mix only', () => {
    const { engine, listener, player } = createPlayer();
    player.start(listener);
    jest.advanceTimersByTime(500);

    engine.getVoices('race_111')[0].onProgress?.(300);
    engine.getVoices('race_000')[0].onProgress?.(400);

    expect(listener.onPositionChange).toHaveBeenLastCalledWith(300);
  });

  it('finishes later when the audio starts late', () => {
    const { engine, listener, player } = createPlayer();
    player.start(listener);
    jest.advanceTimersByTime(500);
    engine.getVoices('race_111')[0].onProgress?.(100);

    jest.advanceTimersByTime(RACE_DURATION_MS - 101);
    expect(listener.onFinish).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(listener.onFinish).toHaveBeenCalledTimes(1);
  });

  it('finishes on time when every mix fails', () => {
    const { engine, listener, player } = createPlayer();
    for (const key of RACE_MIX_KEYS) engine.failingKeys.add(key);
    player.start(listener);

    jest.advanceTimersByTime(FINISH_TIME_MS);

    expect(listener.onFinish).toHaveBeenCalledTimes(1);
  });

  it('finishes on time when the reports stop halfway', () => {
    const { engine, listener, player } = createPlayer();
    player.start(listener);
    jest.advanceTimersByTime(START_LATENCY_MS + 6000);
    engine.getVoices('race_111')[0].onProgress?.(6000);

    jest.advanceTimersByTime(RACE_DURATION_MS - 6000);

    expect(listener.onFinish).toHaveBeenCalledTimes(1);
  });

  it('never finishes after it is stopped', () => {
    const { listener, player } = createPlayer();
    player.start(listener);

    player.stop();
    jest.advanceTimersByTime(FINISH_TIME_MS);

    expect(listener.onFinish).not.toHaveBeenCalled();
  });
});

describe('between races', () => {
  it('mutes a lane in silence', () => {
    const { engine, player } = createPlayer();

    player.toggleLane('quarter');

    expect(engine.voices).toEqual([]);
  });

  it('previews an unmuted lane alone, and stops before the next half note', () => {
    const { player, getAudibleKeys } = createPlayer();
    player.toggleLane('quarter');

    player.toggleLane('quarter');
    expect(getAudibleKeys()).toEqual(['race_010']);
    jest.advanceTimersByTime(PREVIEW_DURATION_MS - 1);
    expect(getAudibleKeys()).toEqual([]);
  });

  it('lets a race that starts during a preview keep all its mixes', () => {
    const { engine, listener, player } = createPlayer();
    player.toggleLane('quarter');
    player.toggleLane('quarter');

    player.start(listener);
    jest.advanceTimersByTime(PREVIEW_DURATION_MS);

    expect(engine.getPlayingKeys()).toHaveLength(8);
  });
});

import { createFakeAudioBackend } from '../../test/createFakeAudioBackend';
import { createAudioEngine } from './createAudioEngine';
import { LOAD_TIMEOUT_MS } from './GuardedPlayer';
import { END_TIMEOUT_MARGIN_MS } from './SoundChannel';
import { SOUND_MANIFEST } from './soundManifest';

const NOTE_DURATION_MS = SOUND_MANIFEST.owl_C4.durationMs;

function loadNote() {
  const backend = createFakeAudioBackend();
  const engine = createAudioEngine(backend);
  engine.load(['owl_C4']);
  const [player] = backend.players;
  player.emitStatus({ isLoaded: true });
  return { engine, player, backend };
}

function playNote(options = {}) {
  const loaded = loadNote();
  const onEnd = jest.fn();
  const voiceId = loaded.engine.play('owl_C4', { volume: 1, onEnd, ...options });
  loaded.player.calls = [];
  return { ...loaded, voiceId, onEnd };
}

let logError: jest.SpyInstance;
beforeEach(() => {
  jest.useFakeTimers();
  logError = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => logError.mockRestore());

describe('starting a note', () => {
  it('takes one native call on a loaded player', () => {
    const { engine, player } = loadNote();
    engine.play('owl_C4', { volume: 0.6 });
    expect(player).toMatchObject({ calls: ['play'], volume: 0.6 });
  });

  it('restarts a note that still sounds with one exact seek', () => {
    const { engine, player } = playNote();
    engine.play('owl_C4', { volume: 1 });
    expect(player.calls).toEqual(['seekTo(0,0,0)']);
  });

  it('restarts a note that the system paused with a seek and a play', () => {
    const { engine, player } = playNote();
    player.emitStatus({ playing: false, currentTime: 0.2 });
    engine.play('owl_C4', { volume: 1 });
    expect(player.calls).toEqual(['seekTo(0,0,0)', 'play']);
  });

  it.each([{ didJustFinish: true }, { playing: false }])(
    'keeps a restart when the previous voice ends with %o',
    (status) => {
      const { engine, player } = playNote();
      engine.play('owl_C4', { volume: 1 });
      player.emitStatus(status);
      expect(player.calls).toEqual(['seekTo(0,0,0)', 'play']);
    },
  );

  it('sets a pitch-preserving rate before the loop', () => {
    const { engine, player } = loadNote();
    engine.play('owl_C4', { volume: 1, rate: 1, isLooping: true });
    expect(player.calls).toEqual(['setPlaybackRate(1,high)', 'loop(true)', 'play']);
  });
});

describe('ending a voice', () => {
  it('pauses and rewinds the player at the end', () => {
    const { player, onEnd } = playNote();
    player.emitStatus({ didJustFinish: true });
    expect(player.calls).toEqual(['pause', 'seekTo(0,0,0)']);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ends a voice that the system paused, after a timeout', () => {
    const { player, onEnd } = playNote();
    player.emitStatus({ playing: false });
    jest.advanceTimersByTime(NOTE_DURATION_MS + END_TIMEOUT_MARGIN_MS);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('postpones the timeout of a voice that started late', () => {
    const { player, onEnd } = playNote();
    jest.advanceTimersByTime(END_TIMEOUT_MARGIN_MS);
    player.emitStatus({ playing: true, currentTime: 0.01 });
    jest.advanceTimersByTime(NOTE_DURATION_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('does not call onEnd after stop', () => {
    const { engine, voiceId, onEnd } = playNote();
    engine.stop(voiceId);
    jest.runAllTimers();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('ignores the id of a voice that a restart replaced', () => {
    const { engine, player, voiceId } = playNote();
    engine.play('owl_C4', { volume: 1 });
    engine.stop(voiceId);
    expect(player.calls).not.toContain('pause');
  });

  it('silences a stopped player that the system resumes', () => {
    const { engine, player, voiceId } = playNote();
    engine.stop(voiceId);
    player.calls = [];
    player.emitStatus({ playing: true, currentTime: 0.25 });
    expect(player.calls).toEqual(['pause', 'seekTo(0,0,0)']);
  });

  it('does not answer the report of its own rewind with another seek', () => {
    const { engine, player, voiceId } = playNote();
    engine.stop(voiceId);
    player.calls = [];
    player.emitStatus({ playing: true, currentTime: 0 });
    expect(player.calls).toEqual(['pause']);
  });
});

describe('controlling a voice', () => {
  it('continues a paused voice without rewinding', () => {
    const { engine, player, voiceId } = playNote();
    engine.pauseVoice(voiceId);
    engine.resumeVoice(voiceId);
    expect(player.calls).toEqual(['pause', 'play']);
  });

  it('skips a rate that is already set', () => {
    const { engine, player, voiceId } = playNote({ rate: 1.5 });
    engine.setRate(voiceId, 1.5);
    expect(player.calls).toEqual([]);
  });

  it('reports the position from status events', () => {
    const onProgress = jest.fn();
    const { player } = playNote({ onProgress });
    player.emitStatus({ playing: true, currentTime: 0.25 });
    expect(onProgress.mock.calls).toEqual([[250]]);
  });

  it('holds a voice for as long as the engine is paused', () => {
    const { engine, player, onEnd } = playNote();
    engine.pause();
    jest.advanceTimersByTime(60_000);
    engine.resume();
    expect(player.calls).toEqual(['pause', 'play']);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('leaves a paused voice paused when the engine resumes', () => {
    const { engine, player, voiceId } = playNote();
    engine.pauseVoice(voiceId);
    engine.pause();
    engine.resume();
    expect(player.calls).not.toContain('play');
  });
});

describe('player lifetime', () => {
  it('frees the native player on release', () => {
    const { engine, player } = loadNote();
    engine.releasePlayers(['owl_C4']);
    expect(player.calls).toEqual(['pause', 'remove', 'release']);
  });

  it('releases the player of a key that is not loaded when its voice ends', () => {
    const backend = createFakeAudioBackend();
    createAudioEngine(backend).play('narr_yawn', { volume: 1 });
    backend.players[0].emitStatus({ didJustFinish: true });
    expect(backend.players[0].calls).toContain('release');
  });
});

describe('failures', () => {
  it('logs a corrupt file, and keeps its key silent', () => {
    const { engine, player } = loadNote();
    player.emitStatus({ error: 'Decoding failed' });
    engine.play('owl_C4', { volume: 1 });
    expect(logError).toHaveBeenCalledWith('Sound "owl_C4" failed:', 'Decoding failed');
    expect(player.calls).not.toContain('play');
  });

  it('ends the voice of a corrupt file after its normal duration', () => {
    const { player, onEnd } = playNote();
    player.emitStatus({ error: 'Decoding failed' });
    jest.advanceTimersByTime(NOTE_DURATION_MS);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ends the voice of a player that cannot be created', () => {
    const backend = createFakeAudioBackend();
    backend.createPlayer = () => {
      throw new Error('Missing asset');
    };
    const onEnd = jest.fn();
    createAudioEngine(backend).play('owl_C4', { volume: 1, onEnd });
    jest.advanceTimersByTime(NOTE_DURATION_MS);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('logs an exception of the native play call', () => {
    const { engine, player } = loadNote();
    const error = new Error('Session activation failed');
    player.play = () => {
      throw error;
    };
    engine.play('owl_C4', { volume: 1 });
    expect(logError).toHaveBeenCalledWith('Sound "owl_C4" failed:', error);
  });

  it('logs a file that never loads', () => {
    createAudioEngine(createFakeAudioBackend()).load(['owl_C4']);
    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
    expect(logError).toHaveBeenCalledTimes(1);
  });
});

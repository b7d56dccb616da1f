import { FakeAudioEngine } from '../../../test/FakeAudioEngine';
import { createNarrator } from '../../guidance/narrator';
import { IDLE_REPLAY_DELAY_MS, MemorySession, NOTE_INTERVAL_MS } from './MemorySession';

/** The sequence that `random: () => 0` starts with. */
const FIRST_KEYS = ['bird_C4', 'bird_D4'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createSession({ isNarrationOn = true } = {}) {
  const engine = new FakeAudioEngine();
  const narrator = createNarrator(engine);
  const recordLength = jest.fn();
  narrator.setEnabled(isNarrationOn);
  const session = new MemorySession({
    narrator,
    recordLength,
    playSound: (key) => engine.play(key, { volume: 1 }),
    random: () => 0,
  });

  function advanceUntil(condition: () => boolean): void {
    while (!condition()) {
      expect(jest.getTimerCount()).toBeGreaterThan(0);
      jest.advanceTimersToNextTimer();
    }
  }

  /** Returns the notes that the birds sing from now until the child's turn. */
  function collectKeysUntilTurn(): string[] {
    const previousCount = engine.getVoices('bird_').length;
    advanceUntil(() => session.getState().sequence.phase === 'playing');
    return engine.getPlayedKeys('bird_').slice(previousCount);
  }

  function repeatSequence(): void {
    collectKeysUntilTurn();
    session.getState().sequence.notes.forEach(session.tapBird);
  }

  narrator.speak('narr_bird_intro');
  session.start();
  return {
    session,
    engine,
    narrator,
    recordLength,
    advanceUntil,
    collectKeysUntilTurn,
    repeatSequence,
  };
}

describe('playback', () => {
  it('waits for the narrator', () => {
    const { engine, narrator, advanceUntil } = createSession();
    advanceUntil(() => narrator.getLine() === null);
    expect(engine.getPlayedKeys('bird_')).toEqual([]);
  });

  it('plays with narration off', () => {
    expect(createSession({ isNarrationOn: false }).collectKeysUntilTurn()).toEqual(FIRST_KEYS);
  });

  it('lets a note end before the next one starts', () => {
    const { engine, advanceUntil } = createSession();
    advanceUntil(() => engine.getVoices('bird_').length === 1);
    jest.advanceTimersByTime(NOTE_INTERVAL_MS - 1);
    expect(engine.getPlayingKeys('bird_')).toEqual([]);
  });

  it('ignores a tap', () => {
    const { session, engine, advanceUntil } = createSession();
    advanceUntil(() => engine.getVoices('bird_').length === 1);
    session.tapBird('A4');
    expect(engine.getPlayedKeys('bird_A4')).toEqual([]);
  });

  it('reaches the turn when a note fails', () => {
    const { engine, collectKeysUntilTurn } = createSession();
    engine.failingKeys.add('bird_C4');
    expect(collectKeysUntilTurn()).toEqual(['bird_D4']);
  });

  it('plays nothing after stop', () => {
    const { session, engine, advanceUntil } = createSession();
    advanceUntil(() => engine.getVoices('bird_').length === 1);
    session.stop();
    jest.runAllTimers();
    expect(engine.getPlayedKeys('bird_')).toEqual(['bird_C4']);
  });

  it('never starts after a stop during the introduction', () => {
    const { session, engine } = createSession();
    session.stop();
    jest.runAllTimers();
    expect(engine.getPlayedKeys('bird_')).toEqual([]);
  });
});

describe('input', () => {
  it('sounds a bird during the introduction without counting it', () => {
    const { session, engine } = createSession();
    session.tapBird('C4');
    expect(engine.getPlayedKeys('bird_')).toEqual(['bird_C4']);
    expect(session.getState().sequence.inputIndex).toBe(0);
  });

  it('leads to a longer sequence when it is correct', () => {
    const { repeatSequence, collectKeysUntilTurn } = createSession();
    repeatSequence();
    expect(collectKeysUntilTurn()).toEqual([...FIRST_KEYS, 'bird_C4']);
  });

  it('records the length at the last tap', () => {
    const { repeatSequence, recordLength } = createSession();
    repeatSequence();
    expect(recordLength.mock.calls).toEqual([[2]]);
  });

  it('leads to « Écoute encore » and the same sequence when it is wrong', () => {
    const { session, engine, collectKeysUntilTurn } = createSession();
    collectKeysUntilTurn();
    session.tapBird('A4');
    expect(collectKeysUntilTurn()).toEqual(FIRST_KEYS);
    expect(engine.getPlayedKeys()).toContain('narr_bird_listen_again');
  });

  it('leads to a celebration and two notes after length 8', () => {
    const { engine, repeatSequence, collectKeysUntilTurn } = createSession();
    for (let length = 2; length <= 8; length++) repeatSequence();
    expect(collectKeysUntilTurn()).toHaveLength(2);
    expect(engine.getPlayedKeys('sfx_celebration')).toHaveLength(1);
  });
});

describe('idle replay', () => {
  it.each([
    [IDLE_REPLAY_DELAY_MS - 1, 'playing'],
    [IDLE_REPLAY_DELAY_MS, 'replaying'],
  ])('after %d ms the phase is %s', (idleMs, expectedPhase) => {
    const { session, collectKeysUntilTurn } = createSession();
    collectKeysUntilTurn();
    jest.advanceTimersByTime(idleMs);
    expect(session.getState().sequence.phase).toBe(expectedPhase);
  });

  it('happens once', () => {
    const { engine } = createSession();
    jest.runAllTimers();
    expect(engine.getPlayedKeys('bird_')).toEqual([...FIRST_KEYS, ...FIRST_KEYS]);
  });

  it('counts from the last tap', () => {
    const { session, collectKeysUntilTurn } = createSession();
    collectKeysUntilTurn();
    jest.advanceTimersByTime(IDLE_REPLAY_DELAY_MS - 1);
    session.tapBird('C4');
    jest.advanceTimersByTime(IDLE_REPLAY_DELAY_MS - 1);
    expect(session.getState().sequence.phase).toBe('playing');
  });

  it('is available again after a tap', () => {
    const { session } = createSession();
    jest.runAllTimers();
    session.tapBird('C4');
    jest.advanceTimersByTime(IDLE_REPLAY_DELAY_MS);
    expect(session.getState().sequence.phase).toBe('replaying');
  });
});

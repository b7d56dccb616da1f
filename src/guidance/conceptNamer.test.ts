import { FakeAudioEngine } from '../../test/FakeAudioEngine';
import {
  NAMING_INTERVAL_MS,
  NAMING_PAUSE_MS,
  WORD_EXPIRY_MS,
  type ConceptWord,
} from './conceptNamer';
import { createGuidance } from './GuidanceContext';

function createVisit() {
  const engine = new FakeAudioEngine();
  const guidance = createGuidance(engine);
  guidance.narrator.setEnabled(true);
  const nameThenWait = (word: ConceptWord, durationMs: number) => {
    guidance.conceptNamer.nameConcept(word);
    jest.advanceTimersByTime(durationMs);
  };
  return { engine, nameThenWait, ...guidance };
}

beforeEach(() => jest.useFakeTimers());

it('speaks a word after a pause', () => {
  const { engine, nameThenWait } = createVisit();
  nameThenWait('narr_word_fast', NAMING_PAUSE_MS);
  expect(engine.getPlayedKeys()).toEqual(['narr_word_fast']);
});

it('stays silent while the child keeps touching', () => {
  const { engine, nameThenWait, activity } = createVisit();
  nameThenWait('narr_word_fast', NAMING_PAUSE_MS - 1);
  activity.recordTouch();
  jest.advanceTimersByTime(NAMING_PAUSE_MS - 1);
  expect(engine.getPlayedKeys()).toEqual([]);
});

it('speaks only the latest word', () => {
  const { engine, nameThenWait } = createVisit();
  nameThenWait('narr_word_fast', 500);
  nameThenWait('narr_word_slow', NAMING_INTERVAL_MS);
  expect(engine.getPlayedKeys()).toEqual(['narr_word_slow']);
});

it('stops a word that a new action contradicts', () => {
  const { engine, nameThenWait } = createVisit();
  nameThenWait('narr_word_high', NAMING_PAUSE_MS);
  nameThenWait('narr_word_low', 0);
  expect(engine.getPlayingKeys()).toEqual([]);
});

it('drops a word that comes less than 15 s after another', () => {
  const { engine, nameThenWait } = createVisit();
  nameThenWait('narr_word_fast', NAMING_INTERVAL_MS - 1);
  nameThenWait('narr_word_slow', NAMING_INTERVAL_MS);
  expect(engine.getPlayedKeys()).toEqual(['narr_word_fast']);
});

it('speaks one word twice at most', () => {
  const { engine, nameThenWait } = createVisit();
  for (let count = 0; count < 3; count += 1) nameThenWait('narr_word_fast', NAMING_INTERVAL_MS);
  expect(engine.getPlayedKeys()).toEqual(['narr_word_fast', 'narr_word_fast']);
});

it('drops a word whose pause comes too late', () => {
  const { engine, nameThenWait, activity } = createVisit();
  activity.setMode('performing');
  nameThenWait('narr_word_half', WORD_EXPIRY_MS);
  activity.setMode('free');
  jest.runAllTimers();
  expect(engine.getPlayedKeys()).toEqual([]);
});

import { FakeAudioEngine } from '../../test/FakeAudioEngine';
import { createNarrator } from './narrator';

function createEnabledNarrator() {
  const engine = new FakeAudioEngine();
  const narrator = createNarrator(engine);
  narrator.setEnabled(true);
  return { engine, narrator };
}

beforeEach(() => jest.useFakeTimers());

it('speaks lines in order', () => {
  const { engine, narrator } = createEnabledNarrator();
  narrator.speak('narr_owl_intro', 'narr_owl_instruction');
  jest.runAllTimers();
  expect(engine.getPlayedKeys()).toEqual(['narr_owl_intro', 'narr_owl_instruction']);
});

it('never overlaps two spoken voices', () => {
  const { engine, narrator } = createEnabledNarrator();
  narrator.speak('narr_owl_intro');
  narrator.speak('narr_word_chord');
  expect(engine.getPlayingKeys()).toEqual(['narr_word_chord']);
});

it('drops the remaining lines when disabled', () => {
  const { engine, narrator } = createEnabledNarrator();
  narrator.speak('narr_owl_intro', 'narr_owl_instruction');
  narrator.setEnabled(false);
  jest.runAllTimers();
  expect(engine.voices).toMatchObject([{ key: 'narr_owl_intro', state: 'stopped' }]);
});

it('reports silence at once when nothing is spoken', () => {
  const onSilence = jest.fn();
  createEnabledNarrator().narrator.waitForSilence(onSilence);
  expect(onSilence).toHaveBeenCalledTimes(1);
});

it('reports silence only after the speech that replaced the awaited one', () => {
  const { engine, narrator } = createEnabledNarrator();
  narrator.speak('narr_bird_intro');
  const onSilence = jest.fn(() => engine.voices.map(({ state }) => state));
  narrator.waitForSilence(onSilence);
  narrator.speak('narr_bird_instruction');
  jest.runAllTimers();
  expect(onSilence.mock.results).toEqual([{ type: 'return', value: ['stopped', 'ended'] }]);
});

it('goes on after a line whose file fails', () => {
  const { engine, narrator } = createEnabledNarrator();
  engine.failingKeys.add('narr_owl_intro');
  narrator.speak('narr_owl_intro', 'narr_owl_instruction');
  jest.runAllTimers();
  expect(engine.getPlayedKeys()).toEqual(['narr_owl_instruction']);
});

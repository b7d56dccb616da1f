import { FakeAudioEngine } from '../../test/FakeAudioEngine';
import { createSoundScope } from './soundScope';

function openScope(musicVolume = 1) {
  const engine = new FakeAudioEngine();
  const scope = createSoundScope(engine, ['owl_C4'], musicVolume);
  scope.open();
  return { engine, scope };
}

beforeEach(() => jest.useFakeTimers());

it('multiplies a volume by musicVolume', () => {
  const { engine, scope } = openScope(0.5);
  scope.play('owl_C4', { volume: 0.6 });
  expect(engine.voices[0].volume).toBe(0.3);
});

it('stops a sound that it did not preload when it closes', () => {
  const { engine, scope } = openScope();
  scope.play('sfx_celebration');
  scope.close();
  expect(engine.getPlayingKeys()).toEqual([]);
});

it('stays silent once closed', () => {
  const { engine, scope } = openScope();
  scope.close();
  scope.play('owl_C4');
  expect(engine.voices).toEqual([]);
});

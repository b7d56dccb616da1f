import { screen } from '@testing-library/react-native';
import { emitTouches } from '../../../test/emitTouches';
import {
  activateElement,
  advanceTime,
  navigateThrough,
  OPENING_LINES_MS,
  renderGame,
} from '../../../test/renderApp';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { computePitchLayout, getStepCentre } from './pitchLayout';

const FIRST_SPIDER = { name: 'Mirabelle l’araignée' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the pitch game', () => {
  it('loads twelve players', async () => {
    const { audioEngine } = await renderGame('pitch');
    const keys = [...audioEngine.loadedKeys].filter((key) => key !== 'ambient_forest');
    expect(keys).toHaveLength(12);
  });

  it('opens with C as the only selected chord', async () => {
    await renderGame('pitch');
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Accord de Do');
  });

  it('keeps exactly one chord selected', async () => {
    await renderGame('pitch');
    activateElement(screen.getByRole('button', { name: 'Accord de Fa' }));
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Accord de Fa');
  });

  it('releases a spider whose touch is cancelled', async () => {
    await renderGame('pitch');
    const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };
    const layout = computePitchLayout(computeSceneFrame({ width: 320, height: 640 }, noInsets));
    await emitTouches('down', [{ id: 0, ...getStepCentre(layout, 0, 0) }]);
    await emitTouches('move', [{ id: 0, ...getStepCentre(layout, 0, 3) }]);
    await emitTouches('cancel', [{ id: 0, ...getStepCentre(layout, 0, 3) }]);
    await advanceTime(500);
    expect(screen.getByRole('adjustable', FIRST_SPIDER)).toHaveAccessibilityValue({ text: 'fa' });

    activateElement(screen.getByTestId('spider-web'));
    expect(screen.getByRole('adjustable', FIRST_SPIDER)).toHaveAccessibilityValue({
      text: 'do grave',
    });
  });

  it('names the high note in the pause after a climb to the top', async () => {
    const { audioEngine } = await renderGame('pitch');
    await advanceTime(OPENING_LINES_MS);
    activateElement(screen.getByRole('button', { name: 'Faire monter Mirabelle en haut du fil' }));
    await advanceTime(3000);
    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual(['narr_word_high']);
  });

  it('is silent after it is left during a climb', async () => {
    const { audioEngine } = await renderGame('pitch');
    activateElement(screen.getByTestId('spider-thread-0'));
    await navigateThrough('back-button', 'forest-map');
    expect(audioEngine.getPlayedKeys('spider_')).toEqual(['spider_D4']);
  });
});

describe('with a screen reader', () => {
  it('raises a spider by one step and announces its note', async () => {
    await renderGame('pitch');
    activateElement(screen.getByRole('adjustable', FIRST_SPIDER), 'increment');
    expect(screen.getByRole('adjustable', FIRST_SPIDER)).toHaveAccessibilityValue({ text: 'ré' });
  });

  it('repeats the lowest note when a spider cannot descend', async () => {
    const { audioEngine } = await renderGame('pitch');
    activateElement(screen.getByRole('adjustable', FIRST_SPIDER), 'decrement');
    expect(audioEngine.getPlayedKeys('spider_')).toEqual(['spider_C4']);
  });

  it('plays the web', async () => {
    const { audioEngine } = await renderGame('pitch');
    activateElement(screen.getByRole('button', { name: /^Toile/ }));
    expect(audioEngine.getPlayedKeys('chord_')).toEqual(['chord_C']);
  });
});

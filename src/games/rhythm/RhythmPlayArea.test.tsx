import { screen } from '@testing-library/react-native';
import {
  activateElement,
  advanceTime,
  OPENING_LINES_MS,
  renderGame,
} from '../../../test/renderApp';
import { RACE_DURATION_MS } from '../../music/noteValues';
import { MIN_STEP_DURATION_MS } from './explanation';

const FINISH_TIME_MS = RACE_DURATION_MS + 100;
const NAMING_DELAY_MS = 1500;

function startRace(): void {
  activateElement(screen.getByRole('button', { name: 'Donner le départ de la course' }));
}

beforeEach(() => jest.useFakeTimers());

describe('the rhythm game', () => {
  it('stops the introduction when the race starts', async () => {
    const { audioEngine } = await renderGame('rhythm');

    startRace();

    expect(audioEngine.getPlayingKeys('narr_')).toEqual([]);
  });

  it('ignores the flag during a race', async () => {
    const { audioEngine } = await renderGame('rhythm');
    startRace();

    startRace();

    expect(audioEngine.getPlayedKeys('race_111')).toHaveLength(1);
  });

  it('tells a screen reader that a hare is muted', async () => {
    await renderGame('rhythm');

    activateElement(screen.getByRole('switch', { name: /petit lièvre/, checked: true }));

    expect(screen.getByRole('switch', { name: /petit lièvre/ })).not.toBeChecked();
  });

  it('names the note value of a hare that hops on the spot', async () => {
    const { audioEngine } = await renderGame('rhythm');
    await advanceTime(OPENING_LINES_MS);

    activateElement(screen.getByRole('switch', { name: /grand lièvre/ }));
    await advanceTime(NAMING_DELAY_MS);

    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual(['narr_word_half']);
  });

  it('drops the explanation when the next race starts', async () => {
    const { audioEngine } = await renderGame('rhythm');
    startRace();
    await advanceTime(FINISH_TIME_MS + MIN_STEP_DURATION_MS + 100);
    const spokenKeys = audioEngine.getPlayedKeys('narr_');
    expect(audioEngine.getPlayingKeys('narr_hare_')).toHaveLength(1);

    startRace();
    await advanceTime(MIN_STEP_DURATION_MS);

    expect(audioEngine.getPlayedKeys('narr_')).toEqual(spokenKeys);
  });

  it('silences the race when the exercise opens', async () => {
    const { audioEngine } = await renderGame('rhythm');
    startRace();

    activateElement(screen.getByTestId('exercise-button'));

    expect(audioEngine.getPlayingKeys('race_1')).toEqual([]);
  });
});

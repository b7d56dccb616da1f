import { screen } from '@testing-library/react-native';
import {
  activateElement,
  advanceTime,
  navigateThrough,
  renderApp,
  renderGame,
  setAppState,
} from '../../../test/renderApp';
import { MAX_WALK_DURATION_MS } from './birdWalk';

const VISIT_DURATION_MS = 5000;

async function renderMap() {
  await renderApp();
  await navigateThrough('play-button', 'forest-map');
}

beforeEach(() => jest.useFakeTimers());

it('lets a screen reader open the farthest stop within the walk’s maximum duration', async () => {
  await renderMap();
  activateElement(screen.getByRole('button', { name: /Les oiseaux/ }));
  await advanceTime(MAX_WALK_DURATION_MS);
  expect(screen.getByTestId('screen-memory')).toBeOnTheScreen();
});

it('opens the stop that was chosen last', async () => {
  await renderMap();
  activateElement(screen.getByTestId('map-stop-tempo'));
  activateElement(screen.getByTestId('map-stop-pitch'));
  await advanceTime(MAX_WALK_DURATION_MS);
  expect(screen.getByTestId('screen-pitch')).toBeOnTheScreen();
});

it('does not delay the game when its stop is tapped again', async () => {
  await renderMap();
  activateElement(screen.getByTestId('map-stop-harmony'));
  await advanceTime(MAX_WALK_DURATION_MS - 100);
  activateElement(screen.getByTestId('map-stop-harmony'));
  await advanceTime(100);
  expect(screen.getByTestId('screen-harmony')).toBeOnTheScreen();
});

it('stays on the map when the app goes to the background during a walk', async () => {
  await renderMap();
  activateElement(screen.getByTestId('map-stop-pitch'));
  setAppState('background');
  setAppState('active');
  await advanceTime(MAX_WALK_DURATION_MS);
  expect(screen.queryByTestId('screen-pitch')).toBeNull();
});

it('shows a leaf on the visited stop alone', async () => {
  await renderGame('tempo');
  await advanceTime(VISIT_DURATION_MS);
  await navigateThrough('back-button', 'forest-map');
  const leaves = screen.getAllByTestId(/^completion-leaf-/);
  expect(leaves.map(({ props }) => props.testID)).toEqual(['completion-leaf-tempo']);
});

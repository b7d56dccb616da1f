import { act, renderHook } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { createProfile } from '../../test/createProfile';
import { StoreProvider } from './StoreContext';
import { useActivePlayer, useSettings, useStoreActions, useVisitedGameIds } from './storeHooks';

const LEA = createProfile({ id: 'lea', birdColour: 'red' });
const TOM = createProfile({ id: 'tom' });
const VISIT = { visitCount: 1, seconds: 5 };

/** Renders `useValue` with LEA as the active player. */
async function renderStoreHook<Value>(useValue: () => Value) {
  const repository = createInMemoryRepository({ profiles: [LEA, TOM] });
  const { result } = renderHook(() => ({ value: useValue(), actions: useStoreActions() }), {
    wrapper: ({ children }) => <StoreProvider repository={repository}>{children}</StoreProvider>,
  });
  await act(async () => result.current.actions.selectPlayer(LEA.id));
  return result;
}

it('gives the bird the colour of the active profile', async () => {
  const result = await renderStoreHook(useActivePlayer);
  expect(result.current.value).toEqual({ profile: LEA, birdColour: 'red' });
});

it('does not render readers of the settings and the player on a progress write', async () => {
  const useGameInputs = jest.fn(function useSettingsAndPlayer() {
    return [useSettings(), useActivePlayer()];
  });
  const result = await renderStoreHook(useGameInputs);
  useGameInputs.mockClear();
  await act(async () => {
    result.current.actions.addProgress('memory', VISIT);
    result.current.actions.recordMemoryLength(2);
  });
  expect(useGameInputs).not.toHaveBeenCalled();
});

it('lists a game that the active profile has visited', async () => {
  const result = await renderStoreHook(useVisitedGameIds);
  await act(async () => result.current.actions.addProgress('tempo', VISIT));
  expect(result.current.value).toEqual(['tempo']);
});

it('does not list the visits of another profile', async () => {
  const result = await renderStoreHook(useVisitedGameIds);
  await act(async () => {
    result.current.actions.addProgress('tempo', VISIT);
    result.current.actions.selectPlayer(TOM.id);
  });
  expect(result.current.value).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../../test/createInMemoryRepository';
import { createProfile } from '../../../test/createProfile';
import { navigateThrough, renderApp } from '../../../test/renderApp';

async function renderPicker() {
  const profiles = [createProfile(), createProfile({ id: 'profile-2', name: 'N’Golo' })];
  await renderApp(createInMemoryRepository({ profiles }));
}

beforeEach(() => jest.useFakeTimers());

it.each(['Léa', 'N’Golo', 'Invité'])('has a tile labelled %s', async (name) => {
  await renderPicker();
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('marks the profile that played last', async () => {
  await renderPicker();
  await navigateThrough('profile-tile-1', 'forest-map');
  await navigateThrough('avatar-button', 'child-picker');
  expect(screen.getByRole('button', { name: 'N’Golo, a joué en dernier' })).toBeOnTheScreen();
});

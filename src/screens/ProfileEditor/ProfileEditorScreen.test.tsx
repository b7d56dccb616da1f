import { fireEvent, screen } from '@testing-library/react-native';
import { captureAndroidBack } from '../../../test/captureAndroidBack';
import { createProfile } from '../../../test/createProfile';
import { advanceTime, setAppState } from '../../../test/renderApp';
import { pressButton, pressTestId, renderParentArea } from '../../../test/renderParentArea';

const LEA = createProfile({ birdColour: 'blue' });

function typeName(name: string): void {
  fireEvent.changeText(screen.getByLabelText('Prénom ou surnom'), name);
}

async function renderNewProfileEditor() {
  const app = await renderParentArea({ profiles: [LEA] });
  await pressButton('Ajouter un enfant');
  return app;
}

async function renderExistingProfileEditor() {
  const app = await renderParentArea({ profiles: [LEA] });
  await pressButton('Modifier le profil de Léa');
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('saves the trimmed name with the chosen colour and animal', async () => {
  const { repository } = await renderNewProfileEditor();
  typeName('  Tom ');
  fireEvent.press(screen.getByRole('radio', { name: 'Vert' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Lièvre' }));
  await pressButton('Enregistrer');
  const expected = { name: 'Tom', birdColour: 'green', avatarAnimal: 'hare' };
  expect(repository.getStoredData().profiles).toMatchObject([LEA, expected]);
});

it('preselects a colour that no sibling has', async () => {
  await renderNewProfileEditor();
  expect(screen.getByRole('radio', { name: 'Rouge' })).toBeChecked();
});

it('creates one profile on a double tap', async () => {
  const { repository } = await renderNewProfileEditor();
  typeName('Tom');
  fireEvent.press(screen.getByTestId('save-button'));
  await pressButton('Enregistrer');
  expect(repository.getStoredData().profiles).toHaveLength(2);
});

it('flags a name that is too long as it is typed', async () => {
  await renderNewProfileEditor();
  typeName('a'.repeat(21));
  expect(screen.getByTestId('name-error')).toHaveTextContent(/20 caractères/);
});

it('keeps what was typed after a failed save', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { repository } = await renderNewProfileEditor();
  typeName('Tom');
  repository.failNextWrite();
  await pressButton('Enregistrer');
  expect(screen.getByText('Enregistrement impossible')).toBeOnTheScreen();
  expect(screen.getByTestId('name-input')).toHaveDisplayValue('Tom');
  consoleError.mockRestore();
});

it('shows the edited name in the list', async () => {
  await renderExistingProfileEditor();
  typeName('Léonie');
  await pressButton('Enregistrer');
  expect(screen.getByTestId('profile-row-0')).toHaveTextContent(/Léonie/);
});

it('closes without asking when nothing has changed', async () => {
  await renderExistingProfileEditor();
  await pressButton('Retour');
  expect(screen.queryByTestId('screen-profile-editor')).toBeNull();
});

it("asks before Android's back action discards a change", async () => {
  const pressBack = captureAndroidBack();
  await renderExistingProfileEditor();
  typeName('Léonie');
  pressBack();
  expect(screen.getByText(/^Quitter sans enregistrer/)).toBeOnTheScreen();
});

it('does not let an unsaved change keep the gate unlocked', async () => {
  await renderExistingProfileEditor();
  typeName('Léonie');
  setAppState('background');
  jest.setSystemTime(Date.now() + 120_000);
  setAppState('active');
  await advanceTime(1000);
  expect(screen.queryByTestId('screen-profile-editor')).toBeNull();
});

it('keeps the profile when its deletion is cancelled', async () => {
  const { repository } = await renderExistingProfileEditor();
  await pressButton('Supprimer');
  await pressButton('Annuler');
  expect(repository.getStoredData().profiles).toEqual([LEA]);
});

it('does not let a double tap confirm a deletion', async () => {
  const { repository } = await renderExistingProfileEditor();
  fireEvent.press(screen.getByTestId('delete-button'));
  await pressTestId('confirm-button');
  expect(repository.getStoredData().profiles).toEqual([LEA]);
});

it('leads to Launch after the last profile is deleted', async () => {
  await renderExistingProfileEditor();
  await pressButton('Supprimer');
  await pressTestId('confirm-button');
  await pressButton('Fermer');
  expect(screen.getByTestId('screen-launch')).toBeOnTheScreen();
});

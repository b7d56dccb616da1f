import { screen } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../../test/createInMemoryRepository';
import { createProfile } from '../../../test/createProfile';
import { advanceTime, navigateThrough, renderApp } from '../../../test/renderApp';
import {
  passGate,
  pressButton,
  pressTestId,
  renderParentArea,
} from '../../../test/renderParentArea';

const LEA = createProfile();

beforeEach(() => jest.useFakeTimers());

describe('storage failures', () => {
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('reports a write that failed during a game', async () => {
    const repository = createInMemoryRepository({ profiles: [LEA] });
    await renderApp(repository);
    await navigateThrough('profile-tile-0', 'forest-map');
    repository.failNextWrite();
    await navigateThrough('map-stop-harmony', 'harmony');
    await advanceTime(5000);
    await navigateThrough('back-button', 'forest-map');
    await passGate();
    expect(screen.getByText('Enregistrement impossible')).toBeOnTheScreen();
  });

  it('lists the profiles when a failed read is retried', async () => {
    const repository = createInMemoryRepository({ profiles: [LEA] });
    repository.failNextRead();
    await renderApp(repository);
    await passGate();
    await pressButton('Réessayer');
    expect(screen.getByText(LEA.name)).toBeOnTheScreen();
  });
});

describe('with 30 profiles', () => {
  const profiles = Array.from({ length: 30 }, (_, index) => createProfile({ id: String(index) }));

  it('renders four at first', async () => {
    await renderParentArea({ profiles });
    expect(screen.getAllByTestId(/^profile-row-/)).toHaveLength(4);
  });

  it('lists them all on request', async () => {
    await renderParentArea({ profiles });
    await pressButton('Afficher les 30 profils');
    expect(screen.getAllByTestId(/^profile-row-/)).toHaveLength(30);
  });
});

describe('a volume', () => {
  it('is stored in steps of a tenth', async () => {
    const { repository } = await renderParentArea();
    await pressTestId('ambient-volume-decrease');
    expect(repository.getStoredData().settings.ambientVolume).toBe(0.3);
  });

  it('cannot be raised above 100 %', async () => {
    await renderParentArea();
    await pressTestId('music-volume-increase');
    expect(screen.getByTestId('music-volume-increase')).toBeDisabled();
  });

  it('plays a sample at its new value', async () => {
    const { audioEngine } = await renderParentArea();
    await pressTestId('music-volume-decrease');
    expect(audioEngine.getVoices('chord_')).toMatchObject([{ volume: 0.8 }]);
  });

  it('stops its sample when another screen opens', async () => {
    const { audioEngine } = await renderParentArea();
    await pressTestId('ambient-volume-increase');
    await pressTestId('about-row');
    expect(audioEngine.getPlayingKeys()).toEqual([]);
  });
});

describe('the play time limit', () => {
  it('stores a deadline after the chosen duration', async () => {
    const { repository } = await renderParentArea();
    const expected = new Date(Date.now() + 10 * 60_000).toISOString();
    await pressButton(/10 minutes/);
    expect(repository.getStoredData().settings.playDeadlineAt).toBe(expected);
  });

  it('counts down', async () => {
    await renderParentArea();
    await pressTestId('limit-5');
    await advanceTime(3000);
    expect(screen.getByTestId('remaining-time')).toHaveTextContent('4 min 57 s');
  });

  it('can be cancelled', async () => {
    const { repository } = await renderParentArea();
    await pressTestId('limit-5');
    await pressButton('Arrêter le minuteur');
    expect(repository.getStoredData().settings.playDeadlineAt).toBeNull();
  });
});

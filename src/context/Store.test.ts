import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { createProfile } from '../../test/createProfile';
import type { Repository } from '../storage/repository';
import { DEFAULT_SETTINGS, DEFAULT_STORED_DATA } from '../storage/storedData';
import { READ_TIMEOUT_MS, Store, WRITE_TIMEOUT_MS } from './Store';

const LEA = createProfile();
const VISIT = { visitCount: 1, seconds: 5 };
const DEADLINE = '2027-01-05T10:00:00.000Z';

async function createLoadedStore() {
  const repository = createInMemoryRepository({ profiles: [LEA] });
  const store = new Store(repository);
  await store.loadStoredData();
  return { repository, store };
}

function delayResult<Value>(result: Promise<Value>, delayMs: number): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(result), delayMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('after a failed read', () => {
  async function createStoreAfterFailedRead() {
    const settings = { ...DEFAULT_SETTINGS, musicVolume: 0.3 };
    const repository = createInMemoryRepository({ profiles: [LEA], settings });
    const store = new Store(repository);
    repository.failNextRead();
    await store.loadStoredData();
    return { repository, store };
  }

  it('applies the defaults', async () => {
    const { store } = await createStoreAfterFailedRead();
    expect(store.getState()).toMatchObject({ readStatus: 'failed', data: DEFAULT_STORED_DATA });
  });

  it('does not overwrite stored settings with the defaults', async () => {
    const { repository, store } = await createStoreAfterFailedRead();
    store.updateSettings({ narrationOn: false });
    expect(repository.getStoredData().settings.musicVolume).toBe(0.3);
  });

  it('finds the stored profiles on a second read', async () => {
    const { store } = await createStoreAfterFailedRead();
    await store.loadStoredData();
    expect(store.getState()).toMatchObject({ readStatus: 'loaded', data: { profiles: [LEA] } });
  });
});

describe('with a slow read', () => {
  async function createStoreAfterTimeout() {
    const repository = createInMemoryRepository({ profiles: [LEA] });
    const store = new Store({
      ...repository,
      readStoredData: () => delayResult(repository.readStoredData(), 2 * READ_TIMEOUT_MS),
    });
    void store.loadStoredData();
    await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
    return store;
  }

  it('stops waiting at the timeout', async () => {
    expect((await createStoreAfterTimeout()).getState().readStatus).toBe('failed');
  });

  it('merges the late result with the settings changed since', async () => {
    const store = await createStoreAfterTimeout();
    store.updateSettings({ playDeadlineAt: DEADLINE });
    await jest.runAllTimersAsync();
    expect(store.getState().data).toMatchObject({
      profiles: [LEA],
      settings: { playDeadlineAt: DEADLINE },
    });
  });
});

describe('after a failed write', () => {
  it('keeps the deadline in memory', async () => {
    const { repository, store } = await createLoadedStore();
    repository.failNextWrite();
    store.updateSettings({ playDeadlineAt: DEADLINE });
    await jest.runAllTimersAsync();
    expect(store.getState().data.settings.playDeadlineAt).toBe(DEADLINE);
  });

  it('remembers a failure during a game, even after later writes succeed', async () => {
    const { repository, store } = await createLoadedStore();
    store.selectPlayer(LEA.id);
    repository.failNextWrite();
    store.addProgress('tempo', VISIT);
    store.addProgress('tempo', VISIT);
    await jest.runAllTimersAsync();
    expect(store.getState().hasWriteFailed).toBe(true);
  });

  it('does not list a profile that was not saved', async () => {
    const { repository, store } = await createLoadedStore();
    repository.failNextWrite();
    expect(await store.saveProfile(createProfile({ id: 'tom' }))).toBe(false);
    expect(store.getState().data.profiles).toEqual([LEA]);
  });

  it('still lists a profile that was not deleted', async () => {
    const { repository, store } = await createLoadedStore();
    repository.failNextWrite();
    await store.deleteProfile(LEA.id);
    expect(store.getState().data.profiles).toEqual([LEA]);
  });
});

describe('with a slow write', () => {
  function createStoreWithSlowWrites() {
    const repository: Repository = createInMemoryRepository();
    return new Store({
      ...repository,
      saveProfile: (profile) => delayResult(repository.saveProfile(profile), 2 * WRITE_TIMEOUT_MS),
    });
  }

  it('reports a failure at the timeout', async () => {
    const result = createStoreWithSlowWrites().saveProfile(LEA);
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);
    expect(await result).toBe(false);
  });

  it('lists a profile that was saved after the timeout', async () => {
    const store = createStoreWithSlowWrites();
    void store.saveProfile(LEA);
    await jest.runAllTimersAsync();
    expect(store.getState().data.profiles).toHaveLength(1);
  });
});

describe('guest play', () => {
  it('writes nothing', async () => {
    const { repository, store } = await createLoadedStore();
    store.selectPlayer(null);
    store.addProgress('memory', VISIT);
    store.recordMemoryLength(3);
    expect(repository.getWriteCount()).toBe(0);
  });

  it('keeps the visited games in memory', async () => {
    const { store } = await createLoadedStore();
    store.selectPlayer(null);
    store.addProgress('pitch', VISIT);
    store.addProgress('pitch', VISIT);
    expect(store.getState().guestVisitedGameIds).toEqual(['pitch']);
  });
});

it('stores the selected profile as lastProfileId', async () => {
  const { repository, store } = await createLoadedStore();
  store.selectPlayer(LEA.id);
  expect(repository.getStoredData().settings.lastProfileId).toBe(LEA.id);
});

it('ends guest play when the first profile is saved', async () => {
  const store = new Store(createInMemoryRepository());
  store.selectPlayer(null);
  await store.saveProfile(LEA);
  expect(store.getState().player).toBeNull();
});

it('has no player after the active profile is deleted', async () => {
  const { store } = await createLoadedStore();
  store.selectPlayer(LEA.id);
  await store.deleteProfile(LEA.id);
  expect(store.getState().player).toBeNull();
});

import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { createProfile } from '../../test/createProfile';
import { openSqlJsDatabase } from '../../test/openSqlJsDatabase';
import { readStoredDataOrThrow } from '../../test/readStoredDataOrThrow';
import { createSqlRepository } from './createSqlRepository';
import type { Repository } from './repository';
import { DEFAULT_SETTINGS, DEFAULT_STORED_DATA, type ProgressIncrement } from './storedData';

const LEA = createProfile({ id: 'lea', name: 'Léa' });
const TOM = createProfile({ id: 'tom', name: 'Tom' });
const PLAYED_AT = '2027-01-05T10:00:00.000Z';
const LATER = '2027-01-06T10:00:00.000Z';
const VISIT: ProgressIncrement = {
  profileId: LEA.id,
  gameId: 'tempo',
  visitCount: 1,
  seconds: 5,
  playedAt: PLAYED_AT,
};

describe.each([
  ['the in-memory repository', createInMemoryRepository],
  ['the SQL repository', () => createSqlRepository(openSqlJsDatabase)],
])('%s', (_description, createRepository) => {
  let repository: Repository;
  const readData = () => readStoredDataOrThrow(repository);

  beforeEach(() => {
    repository = createRepository();
  });

  it('starts with the default settings and no profile', async () => {
    expect(await readData()).toEqual(DEFAULT_STORED_DATA);
  });

  it('writes only the changed setting', async () => {
    await repository.updateSettings({ musicVolume: 0.5 });
    await repository.updateSettings({ narrationOn: false });
    const expected = { ...DEFAULT_SETTINGS, musicVolume: 0.5, narrationOn: false };
    expect((await readData()).settings).toEqual(expected);
  });

  it('clears the deadline', async () => {
    await repository.updateSettings({ playDeadlineAt: LATER });
    await repository.updateSettings({ playDeadlineAt: null });
    expect((await readData()).settings.playDeadlineAt).toBeNull();
  });

  it('rejects a volume above 1', async () => {
    expect((await repository.updateSettings({ ambientVolume: 1.1 })).ok).toBe(false);
  });

  it.each(["N'Golo", 'Zoé 🐻', 'يوسف', '🐻'.repeat(20)])('stores the name %s', async (name) => {
    await repository.saveProfile({ ...LEA, name });
    expect((await readData()).profiles).toEqual([{ ...LEA, name }]);
  });

  it.each(['', 'a'.repeat(21)])('rejects the name %j', async (name) => {
    expect((await repository.saveProfile({ ...LEA, name })).ok).toBe(false);
  });

  it('allows duplicate names', async () => {
    await repository.saveProfile(LEA);
    await repository.saveProfile({ ...TOM, name: LEA.name });
    expect((await readData()).profiles).toHaveLength(2);
  });

  it('runs operations in call order', async () => {
    void repository.saveProfile(LEA);
    void repository.addProgress(VISIT);
    expect((await readData()).gameProgress).toHaveLength(1);
  });

  it('rejects progress for an unknown profile', async () => {
    expect((await repository.addProgress(VISIT)).ok).toBe(false);
  });

  describe('with two profiles that have played', () => {
    beforeEach(async () => {
      for (const profile of [LEA, TOM]) {
        await repository.saveProfile(profile);
        await repository.addProgress({ ...VISIT, profileId: profile.id });
        await repository.recordMemoryResult({
          profileId: profile.id,
          length: 4,
          playedAt: PLAYED_AT,
        });
      }
      await repository.updateSettings({ lastProfileId: LEA.id });
    });

    it('keeps the index and createdAt of an edited profile', async () => {
      await repository.saveProfile({ ...LEA, name: 'Zoé', createdAt: LATER, updatedAt: LATER });
      expect((await readData()).profiles).toEqual([{ ...LEA, name: 'Zoé', updatedAt: LATER }, TOM]);
    });

    it('keeps the progress of an edited profile', async () => {
      await repository.saveProfile({ ...LEA, birdColour: 'red' });
      expect((await readData()).gameProgress).toHaveLength(2);
    });

    it('adds to the counters', async () => {
      await repository.addProgress({ ...VISIT, visitCount: 0, seconds: 10, playedAt: LATER });
      const [progress] = (await readData()).gameProgress;
      expect(progress).toMatchObject({ visitCount: 1, totalSeconds: 15, lastPlayedAt: LATER });
    });

    it('never lowers bestLength', async () => {
      await repository.recordMemoryResult({ profileId: LEA.id, length: 2, playedAt: LATER });
      const [record] = (await readData()).memoryRecords;
      expect(record).toMatchObject({ bestLength: 4, lastLength: 2 });
    });

    it('resets the progress of one profile only', async () => {
      await repository.resetProgress(LEA.id);
      expect(await readData()).toMatchObject({
        profiles: [LEA, TOM],
        gameProgress: [{ profileId: TOM.id }],
        memoryRecords: [{ profileId: TOM.id }],
      });
    });

    it('deletes a profile with its progress', async () => {
      await repository.deleteProfile(LEA.id);
      expect(await readData()).toMatchObject({
        profiles: [TOM],
        gameProgress: [{ profileId: TOM.id }],
        memoryRecords: [{ profileId: TOM.id }],
      });
    });

    it('clears lastProfileId when that profile is deleted', async () => {
      await repository.deleteProfile(LEA.id);
      expect((await readData()).settings.lastProfileId).toBeNull();
    });

    it('keeps lastProfileId when another profile is deleted', async () => {
      await repository.deleteProfile(TOM.id);
      expect((await readData()).settings.lastProfileId).toBe(LEA.id);
    });
  });
});

import { MAX_NAME_LENGTH } from '../src/profiles/profileName';
import type { Repository, Result } from '../src/storage/repository';
import { DEFAULT_STORED_DATA, type StoredData } from '../src/storage/storedData';
import * as updates from '../src/storage/storedDataUpdates';

export interface InMemoryRepository extends Repository {
  failNextWrite(): void;
  failNextRead(): void;
  getStoredData(): StoredData;
  /** Counts failed writes too. */
  getWriteCount(): number;
}

export function createInMemoryRepository(
  initialData: Partial<StoredData> = {},
): InMemoryRepository {
  let data: StoredData = { ...DEFAULT_STORED_DATA, ...initialData };
  let shouldFailWrite = false;
  let shouldFailRead = false;
  let writeCount = 0;

  async function commitData(nextData: StoredData): Promise<Result> {
    writeCount += 1;
    if (shouldFailWrite) {
      shouldFailWrite = false;
      return { ok: false, error: new Error('Injected write failure.') };
    }
    if (!satisfiesConstraints(nextData)) {
      return { ok: false, error: new Error('The write violates a schema constraint.') };
    }
    data = nextData;
    return { ok: true, value: undefined };
  }

  return {
    async readStoredData() {
      if (!shouldFailRead) return { ok: true, value: data };
      shouldFailRead = false;
      return { ok: false, error: new Error('Injected read failure.') };
    },
    updateSettings: (changes) => commitData(updates.updateSettings(data, changes)),
    saveProfile: (profile) => commitData(updates.saveProfile(data, profile)),
    deleteProfile: (profileId) => commitData(updates.deleteProfile(data, profileId)),
    resetProgress: (profileId) => commitData(updates.resetProgress(data, profileId)),
    addProgress: (increment) => commitData(updates.addProgress(data, increment)),
    recordMemoryResult: (result) => commitData(updates.recordMemoryResult(data, result)),
    failNextWrite() {
      shouldFailWrite = true;
    },
    failNextRead() {
      shouldFailRead = true;
    },
    getStoredData: () => data,
    getWriteCount: () => writeCount,
  };
}

/** The constraints of the SQL schema that the TypeScript types do not express. */
function satisfiesConstraints(data: StoredData): boolean {
  const { settings, profiles, gameProgress, memoryRecords } = data;
  const profileIds = new Set(profiles.map(({ id }) => id));
  return (
    profiles.every(({ name }) => name !== '' && [...name].length <= MAX_NAME_LENGTH) &&
    [...gameProgress, ...memoryRecords].every(({ profileId }) => profileIds.has(profileId)) &&
    (settings.lastProfileId === null || profileIds.has(settings.lastProfileId)) &&
    [settings.ambientVolume, settings.musicVolume].every((volume) => volume >= 0 && volume <= 1)
  );
}

import * as fc from 'fast-check';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { createProfile } from '../../test/createProfile';
import { openSqlJsDatabase } from '../../test/openSqlJsDatabase';
import { readStoredDataOrThrow } from '../../test/readStoredDataOrThrow';
import { GAME_IDS } from '../games/gameIds';
import { BIRD_COLOURS } from '../profiles/childProfile';
import { createSqlRepository } from './createSqlRepository';
import type { Repository, Result } from './repository';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };

const profileId = fc.constantFrom('lea', 'tom', 'zoe');
const timestamp = fc.constantFrom('2027-01-05T10:00:00.000Z', '2027-02-01T18:30:00.000Z');
const volume = fc.constantFrom(0, 0.1, 0.9, 1, 1.5);
const profile = fc
  .record({
    id: profileId,
    name: fc.string({ unit: fc.constantFrom('a', 'é', "'", '🐻'), maxLength: 22, size: 'max' }),
    birdColour: fc.constantFrom(...BIRD_COLOURS),
    createdAt: timestamp,
  })
  .map(createProfile);
const settingsChanges = fc.oneof(
  fc.record({ narrationOn: fc.boolean() }),
  fc.record({ musicVolume: volume, ambientVolume: volume }),
  fc.record({ lastProfileId: fc.option(profileId) }),
  fc.record({ playDeadlineAt: fc.option(timestamp) }),
);
const increment = fc.record({
  profileId,
  gameId: fc.constantFrom(...GAME_IDS),
  visitCount: fc.nat(1),
  seconds: fc.nat(15),
  playedAt: timestamp,
});
const memoryResult = fc.record({ profileId, length: fc.nat(8), playedAt: timestamp });

type Write = (repository: Repository) => Promise<Result>;

const write = fc.oneof<fc.Arbitrary<Write>[]>(
  profile.map((value) => (repository) => repository.saveProfile(value)),
  settingsChanges.map((value) => (repository) => repository.updateSettings(value)),
  increment.map((value) => (repository) => repository.addProgress(value)),
  memoryResult.map((value) => (repository) => repository.recordMemoryResult(value)),
  profileId.map((value) => (repository) => repository.resetProgress(value)),
  profileId.map((value) => (repository) => repository.deleteProfile(value)),
);
const steps = fc.array(
  fc.record({ runWrite: write, shouldFail: fc.nat(4).map((value) => value === 0) }),
  { minLength: 20, maxLength: 60 },
);

type Step = { runWrite: Write; shouldFail: boolean };

async function createSqlFixture() {
  const database = await openSqlJsDatabase();
  const repository = createSqlRepository(async () => database);
  function runStep({ runWrite, shouldFail }: Step): Promise<Result> {
    if (shouldFail) database.failStatementAfter(0);
    return runWrite(repository);
  }
  return { database, runStep, readData: () => readStoredDataOrThrow(repository) };
}

it('gives the same results and data in SQL as in memory', async () => {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const sql = await createSqlFixture();
    const inMemory = createInMemoryRepository();
    for (const step of sequence) {
      if (step.shouldFail) inMemory.failNextWrite();
      expect((await sql.runStep(step)).ok).toBe((await step.runWrite(inMemory)).ok);
      expect(await sql.readData()).toEqual(inMemory.getStoredData());
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('never leaves an orphan row', async () => {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const { database, runStep } = await createSqlFixture();
    for (const step of sequence) {
      await runStep(step);
      expect(await database.getAllAsync('PRAGMA foreign_key_check', [])).toEqual([]);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('holds exactly the writes reported as saved when the file is reopened', async () => {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const { database, runStep } = await createSqlFixture();
    const savedWrites = createInMemoryRepository();
    for (const step of sequence) {
      if ((await runStep(step)).ok) await step.runWrite(savedWrites);
    }
    const reopened = createSqlRepository(() => openSqlJsDatabase(database.exportFile()));
    expect(await readStoredDataOrThrow(reopened)).toEqual(savedWrites.getStoredData());
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createProfile } from '../../test/createProfile';
import { openSqlJsDatabase } from '../../test/openSqlJsDatabase';
import { readStoredDataOrThrow } from '../../test/readStoredDataOrThrow';
import { createSqlRepository } from './createSqlRepository';
import { SCHEMA_VERSION } from './migrations';
import type { SqlDatabase } from './sqlDatabase';
import { DEFAULT_STORED_DATA } from './storedData';

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures');

function openSchema1Fixture() {
  return openSqlJsDatabase(readFileSync(join(FIXTURE_DIRECTORY, 'schema-1.db')));
}

function readSchema(database: SqlDatabase) {
  return database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

it('reads a database file of schema version 1', async () => {
  const expected = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'schema-1.json'), 'utf8'));
  expect(await readStoredDataOrThrow(createSqlRepository(openSchema1Fixture))).toEqual(expected);
});

it('gives a migrated file the same schema as a new one', async () => {
  const [migrated, created] = [await openSchema1Fixture(), await openSqlJsDatabase()];
  await createSqlRepository(async () => migrated).readStoredData();
  await createSqlRepository(async () => created).readStoredData();
  expect(await readSchema(migrated)).toEqual(await readSchema(created));
});

it('leaves a database from a newer version untouched', async () => {
  const database = await openSchema1Fixture();
  await database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const originalFile = database.exportFile();
  const result = await createSqlRepository(async () => database).saveProfile(createProfile());
  expect(result.ok).toBe(false);
  expect(database.exportFile()).toEqual(originalFile);
});

it('returns a failure for a file that is not a database', async () => {
  const repository = createSqlRepository(() => openSqlJsDatabase(new Uint8Array(4096).fill(7)));
  expect((await repository.readStoredData()).ok).toBe(false);
});

it('opens the database once', async () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase());
  const repository = createSqlRepository(openDatabase);
  await Promise.all([repository.readStoredData(), repository.saveProfile(createProfile())]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('opens the database again after a failed open', async () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase()).mockRejectedValueOnce(new Error('Busy.'));
  const repository = createSqlRepository(openDatabase);
  await repository.readStoredData();
  expect(await readStoredDataOrThrow(repository)).toEqual(DEFAULT_STORED_DATA);
});

it('rolls back a reset whose second statement fails', async () => {
  const database = await openSchema1Fixture();
  const repository = createSqlRepository(async () => database);
  const originalData = await readStoredDataOrThrow(repository);
  database.failStatementAfter(1);
  await repository.resetProgress(originalData.profiles[0].id);
  expect(await readStoredDataOrThrow(repository)).toEqual(originalData);
});

it('leaves no copy of a deleted name in the file', async () => {
  const database = await openSqlJsDatabase();
  const repository = createSqlRepository(async () => database);
  const profile = createProfile({ name: 'Maximilien' });
  await repository.saveProfile(profile);
  await repository.deleteProfile(profile.id);
  expect(Buffer.from(database.exportFile()).includes(profile.name)).toBe(false);
});

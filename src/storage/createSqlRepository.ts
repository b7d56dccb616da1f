import type { ChildProfile } from '../profiles/childProfile';
import { DatabaseConnection } from './DatabaseConnection';
import type { Repository, Result } from './repository';
import type { SqlDatabase, SqlParameter } from './sqlDatabase';
import type { GameProgress, MemoryRecord, Settings, StoredData } from './storedData';

const SETTINGS_COLUMNS = [
  'narrationOn',
  'ambientVolume',
  'musicVolume',
  'lastProfileId',
  'playDeadlineAt',
] as const satisfies readonly (keyof Settings)[];

const UPSERT_PROFILE = `
  INSERT INTO ChildProfile (id, name, birdColour, avatarAnimal, createdAt, updatedAt)
  VALUES (?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    birdColour = excluded.birdColour,
    avatarAnimal = excluded.avatarAnimal,
    updatedAt = excluded.updatedAt`;

// The foreign keys delete the progress and clear lastProfileId in the statement's transaction.
const DELETE_PROFILE = 'DELETE FROM ChildProfile WHERE id = ?';

const UPSERT_PROGRESS = `
  INSERT INTO GameProgress (profileId, gameId, visitCount, totalSeconds, lastPlayedAt)
  VALUES (?, ?, ?, ?, ?)
  ON CONFLICT (profileId, gameId) DO UPDATE SET
    visitCount = visitCount + excluded.visitCount,
    totalSeconds = totalSeconds + excluded.totalSeconds,
    lastPlayedAt = excluded.lastPlayedAt`;

const UPSERT_MEMORY_RECORD = `
  INSERT INTO MemoryRecord (profileId, bestLength, lastLength, updatedAt)
  VALUES (?, ?, ?, ?)
  ON CONFLICT (profileId) DO UPDATE SET
    bestLength = max(bestLength, excluded.bestLength),
    lastLength = excluded.lastLength,
    updatedAt = excluded.updatedAt`;

type SettingsRow = Omit<Settings, 'narrationOn'> & { narrationOn: 0 | 1 };

export function createSqlRepository(openDatabase: () => Promise<SqlDatabase>): Repository {
  const connection = new DatabaseConnection(openDatabase);

  function runStatement(source: string, parameters: SqlParameter[]): Promise<Result> {
    return connection.runOperation(async (database) => {
      await database.runAsync(source, parameters);
    });
  }

  return {
    readStoredData: () => connection.runOperation(selectStoredData),
    updateSettings: (changes) =>
      connection.runOperation((database) => updateSettingsColumns(database, changes)),
    saveProfile: ({ id, name, birdColour, avatarAnimal, createdAt, updatedAt }) =>
      runStatement(UPSERT_PROFILE, [id, name, birdColour, avatarAnimal, createdAt, updatedAt]),
    deleteProfile: (profileId) => runStatement(DELETE_PROFILE, [profileId]),
    resetProgress: (profileId) =>
      connection.runOperation((database) => deleteProgressRows(database, profileId)),
    addProgress: ({ profileId, gameId, visitCount, seconds, playedAt }) =>
      runStatement(UPSERT_PROGRESS, [profileId, gameId, visitCount, seconds, playedAt]),
    recordMemoryResult: ({ profileId, length, playedAt }) =>
      runStatement(UPSERT_MEMORY_RECORD, [profileId, length, length, playedAt]),
  };
}

async function selectStoredData(database: SqlDatabase): Promise<StoredData> {
  const selectAllRows = <Row>(table: string): Promise<Row[]> =>
    database.getAllAsync<Row>(`SELECT * FROM ${table} ORDER BY rowid`, []);
  const [settingsRow] = await database.getAllAsync<SettingsRow>(
    `SELECT ${SETTINGS_COLUMNS.join(', ')} FROM Settings`,
    [],
  );
  return {
    settings: { ...settingsRow, narrationOn: settingsRow.narrationOn === 1 },
    profiles: await selectAllRows<ChildProfile>('ChildProfile'),
    gameProgress: await selectAllRows<GameProgress>('GameProgress'),
    memoryRecords: await selectAllRows<MemoryRecord>('MemoryRecord'),
  };
}

async function updateSettingsColumns(
  database: SqlDatabase,
  changes: Partial<Settings>,
): Promise<void> {
  const assignments: string[] = [];
  const parameters: SqlParameter[] = [];
  for (const column of SETTINGS_COLUMNS) {
    const value = changes[column];
    if (value === undefined) continue;
    assignments.push(`${column} = ?`);
    parameters.push(typeof value === 'boolean' ? Number(value) : value);
  }
  if (assignments.length === 0) return;
  await database.runAsync(`UPDATE Settings SET ${assignments.join(', ')}`, parameters);
}

function deleteProgressRows(database: SqlDatabase, profileId: string): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync('DELETE FROM GameProgress WHERE profileId = ?', [profileId]);
    await database.runAsync('DELETE FROM MemoryRecord WHERE profileId = ?', [profileId]);
  });
}

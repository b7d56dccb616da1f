import type { SqlDatabase } from './sqlDatabase';

const CREATE_TABLES = `
  CREATE TABLE ChildProfile (
    id           TEXT NOT NULL PRIMARY KEY,
    name         TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
    birdColour   TEXT NOT NULL CHECK (birdColour IN ('red', 'orange', 'yellow', 'green', 'blue')),
    avatarAnimal TEXT NOT NULL
                 CHECK (avatarAnimal IN ('bear', 'spider', 'owl', 'toad', 'hare', 'bird')),
    createdAt    TEXT NOT NULL,
    updatedAt    TEXT NOT NULL
  );

  CREATE TABLE GameProgress (
    profileId    TEXT NOT NULL REFERENCES ChildProfile (id) ON DELETE CASCADE,
    gameId       TEXT NOT NULL
                 CHECK (gameId IN ('tempo', 'pitch', 'harmony', 'dynamics', 'rhythm', 'memory')),
    visitCount   INTEGER NOT NULL CHECK (visitCount >= 0),
    lastPlayedAt TEXT,
    totalSeconds INTEGER NOT NULL CHECK (totalSeconds >= 0),
    PRIMARY KEY (profileId, gameId)
  );

  CREATE TABLE MemoryRecord (
    profileId  TEXT NOT NULL PRIMARY KEY REFERENCES ChildProfile (id) ON DELETE CASCADE,
    bestLength INTEGER NOT NULL CHECK (bestLength >= 0),
    lastLength INTEGER NOT NULL CHECK (lastLength BETWEEN 0 AND bestLength),
    updatedAt  TEXT NOT NULL
  );

  CREATE TABLE Settings (
    id             INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    narrationOn    INTEGER NOT NULL DEFAULT 1 CHECK (narrationOn IN (0, 1)),
    ambientVolume  REAL NOT NULL DEFAULT 0.4 CHECK (ambientVolume BETWEEN 0 AND 1),
    musicVolume    REAL NOT NULL DEFAULT 0.9 CHECK (musicVolume BETWEEN 0 AND 1),
    lastProfileId  TEXT REFERENCES ChildProfile (id) ON DELETE SET NULL,
    playDeadlineAt TEXT
  );

  INSERT INTO Settings (id) VALUES (1);
`;

/** The script at index `n` upgrades schema version `n` to `n + 1`. Never edit a released script. */
const MIGRATIONS: readonly string[] = [CREATE_TABLES];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Upgrades `database` to `SCHEMA_VERSION`. Rejects without writing if its version is higher. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`user_version ${storedVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}.`);
  }
  for (let version = storedVersion; version < SCHEMA_VERSION; version += 1) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(MIGRATIONS[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

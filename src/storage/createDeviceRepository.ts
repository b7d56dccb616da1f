import { openDatabaseAsync } from 'expo-sqlite';
import { createSqlRepository } from './createSqlRepository';
import type { Repository } from './repository';

const DATABASE_NAME = 'volette.db';

export function createDeviceRepository(): Repository {
  return createSqlRepository(() => openDatabaseAsync(DATABASE_NAME));
}

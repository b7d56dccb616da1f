import { migrateDatabase } from './migrations';
import type { Result } from './repository';
import type { SqlDatabase } from './sqlDatabase';

/**
 * Opens the database once and runs one operation at a time: concurrent queries and reopening have
 * crashed expo-sqlite on Android. After a failed open or migration, the next operation tries again.
 */
export class DatabaseConnection {
  private database: SqlDatabase | null = null;
  private isMigrated = false;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly openDatabase: () => Promise<SqlDatabase>) {}

  runOperation<Value>(
    operation: (database: SqlDatabase) => Promise<Value>,
  ): Promise<Result<Value>> {
    const result = this.lastOperation.then(async (): Promise<Result<Value>> => {
      try {
        return { ok: true, value: await operation(await this.prepareDatabase()) };
      } catch (error) {
        return { ok: false, error };
      }
    });
    this.lastOperation = result;
    return result;
  }

  private async prepareDatabase(): Promise<SqlDatabase> {
    this.database ??= await this.openDatabase();
    if (!this.isMigrated) {
      await migrateDatabase(this.database);
      // Both pragmas apply per connection. secure_delete overwrites a deleted name in the file.
      await this.database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
      this.isMigrated = true;
    }
    return this.database;
  }
}

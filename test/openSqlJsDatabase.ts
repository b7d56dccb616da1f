import initSqlJs from 'sql.js';
import type { SqlDatabase, SqlParameter } from '../src/storage/sqlDatabase';

export interface SqlJsDatabase extends SqlDatabase {
  /** Makes one later `runAsync` call reject, after `successCount` calls have succeeded. */
  failStatementAfter(successCount: number): void;
  exportFile(): Uint8Array;
}

/** SQLite compiled to WebAssembly, behind expo-sqlite's interface. Empty without `fileContent`. */
export async function openSqlJsDatabase(fileContent?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(fileContent);
  let remainingSuccessCount = Infinity;

  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      if (remainingSuccessCount === 0) {
        remainingSuccessCount = Infinity;
        throw new Error('Injected statement failure.');
      }
      remainingSuccessCount -= 1;
      database.run(source, parameters);
    },
    async getAllAsync<Row>(source: string, parameters: SqlParameter[]) {
      const rows: Row[] = [];
      const statement = database.prepare(source, parameters);
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    failStatementAfter(successCount) {
      remainingSuccessCount = successCount;
    },
    exportFile: () => database.export(),
  };
}

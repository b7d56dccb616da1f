export type SqlParameter = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameter[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlParameter[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

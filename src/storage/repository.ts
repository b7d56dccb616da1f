import type { ChildProfile } from '../profiles/childProfile';
import type { MemoryResult, ProgressIncrement, Settings, StoredData } from './storedData';

export type Result<Value = void> = { ok: true; value: Value } | { ok: false; error: unknown };

/**
 * Persistent storage. Operations run in call order and never reject: a failure is a result, and a
 * failed write changes nothing. No write depends on an earlier read, so a failed read cannot lead
 * to stored data being overwritten.
 */
export interface Repository {
  readStoredData(): Promise<Result<StoredData>>;
  /** Writes the settings present in `changes` and no others. */
  updateSettings(changes: Partial<Settings>): Promise<Result>;
  /** Inserts `profile`, or updates the profile with the same id and keeps its `createdAt`. */
  saveProfile(profile: ChildProfile): Promise<Result>;
  /** Deletes the profile with its progress, and clears `lastProfileId` if it refers to it. */
  deleteProfile(profileId: string): Promise<Result>;
  resetProgress(profileId: string): Promise<Result>;
  addProgress(increment: ProgressIncrement): Promise<Result>;
  /** Sets `lastLength`, and raises `bestLength` if `result.length` exceeds it. */
  recordMemoryResult(result: MemoryResult): Promise<Result>;
}

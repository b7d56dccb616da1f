/**
 * The repository's writes as pure functions on `StoredData`. They keep the store's in-memory copy
 * equal to the database without reading it again; a property test compares them with the SQL.
 */
import type { ChildProfile } from '../profiles/childProfile';
import type { MemoryResult, ProgressIncrement, Settings, StoredData } from './storedData';

export function updateSettings(data: StoredData, changes: Partial<Settings>): StoredData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function saveProfile(data: StoredData, profile: ChildProfile): StoredData {
  const existing = data.profiles.find(({ id }) => id === profile.id);
  const updated = { ...profile, createdAt: existing?.createdAt ?? profile.createdAt };
  return { ...data, profiles: replaceOrAppend(data.profiles, existing, updated) };
}

export function resetProgress(data: StoredData, profileId: string): StoredData {
  return {
    ...data,
    gameProgress: data.gameProgress.filter((row) => row.profileId !== profileId),
    memoryRecords: data.memoryRecords.filter((row) => row.profileId !== profileId),
  };
}

export function deleteProfile(data: StoredData, profileId: string): StoredData {
  const { settings } = data;
  return {
    ...resetProgress(data, profileId),
    profiles: data.profiles.filter(({ id }) => id !== profileId),
    settings:
      settings.lastProfileId === profileId ? { ...settings, lastProfileId: null } : settings,
  };
}

export function addProgress(data: StoredData, increment: ProgressIncrement): StoredData {
  const { profileId, gameId } = increment;
  const existing = data.gameProgress.find(
    (row) => row.profileId === profileId && row.gameId === gameId,
  );
  const updated = {
    profileId,
    gameId,
    visitCount: (existing?.visitCount ?? 0) + increment.visitCount,
    totalSeconds: (existing?.totalSeconds ?? 0) + increment.seconds,
    lastPlayedAt: increment.playedAt,
  };
  return { ...data, gameProgress: replaceOrAppend(data.gameProgress, existing, updated) };
}

export function recordMemoryResult(data: StoredData, result: MemoryResult): StoredData {
  const existing = data.memoryRecords.find((row) => row.profileId === result.profileId);
  const updated = {
    profileId: result.profileId,
    bestLength: Math.max(existing?.bestLength ?? 0, result.length),
    lastLength: result.length,
    updatedAt: result.playedAt,
  };
  return { ...data, memoryRecords: replaceOrAppend(data.memoryRecords, existing, updated) };
}

function replaceOrAppend<Row>(
  rows: readonly Row[],
  existing: Row | undefined,
  updated: Row,
): Row[] {
  return existing === undefined
    ? [...rows, updated]
    : rows.map((row) => (row === existing ? updated : row));
}

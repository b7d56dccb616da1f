import type { GameId } from '../games/gameIds';
import type { GameProgress, MemoryRecord, StoredData } from '../storage/storedData';

export interface ProgressSummary {
  /** Has an entry for each visited game. */
  visitedGames: ReadonlyMap<GameId, GameProgress>;
  totalSeconds: number;
  memoryRecord: MemoryRecord | undefined;
  isEmpty: boolean;
}

export function summariseProgress(
  data: Pick<StoredData, 'gameProgress' | 'memoryRecords'>,
  profileId: string,
): ProgressSummary {
  const rows = data.gameProgress.filter((row) => row.profileId === profileId);
  const visitedRows = rows.filter((row) => row.visitCount >= 1);
  const memoryRecord = data.memoryRecords.find((row) => row.profileId === profileId);
  return {
    visitedGames: new Map(visitedRows.map((row) => [row.gameId, row])),
    totalSeconds: rows.reduce((sum, row) => sum + row.totalSeconds, 0),
    memoryRecord,
    isEmpty: rows.length === 0 && memoryRecord === undefined,
  };
}

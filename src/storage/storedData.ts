import type { GameId } from '../games/gameIds';
import type { ChildProfile } from '../profiles/childProfile';

export interface Settings {
  narrationOn: boolean;
  /** From 0 to 1. */
  ambientVolume: number;
  /** From 0 to 1. */
  musicVolume: number;
  lastProfileId: string | null;
  /** ISO 8601, or null when no play time limit is set. */
  playDeadlineAt: string | null;
}

export interface GameProgress {
  profileId: string;
  gameId: GameId;
  visitCount: number;
  /** ISO 8601. */
  lastPlayedAt: string | null;
  totalSeconds: number;
}

export interface MemoryRecord {
  profileId: string;
  bestLength: number;
  lastLength: number;
  /** ISO 8601. */
  updatedAt: string;
}

/** The content of the four tables. Profiles are in order of creation. */
export interface StoredData {
  settings: Settings;
  profiles: readonly ChildProfile[];
  gameProgress: readonly GameProgress[];
  memoryRecords: readonly MemoryRecord[];
}

/** Amounts to add to one `GameProgress` row. */
export interface ProgressIncrement {
  profileId: string;
  gameId: GameId;
  visitCount: number;
  seconds: number;
  /** ISO 8601. */
  playedAt: string;
}

/** One sequence that a child repeated correctly. */
export interface MemoryResult {
  profileId: string;
  length: number;
  /** ISO 8601. */
  playedAt: string;
}

export const DEFAULT_SETTINGS: Settings = {
  narrationOn: true,
  ambientVolume: 0.4,
  musicVolume: 0.9,
  lastProfileId: null,
  playDeadlineAt: null,
};

export const DEFAULT_STORED_DATA: StoredData = {
  settings: DEFAULT_SETTINGS,
  profiles: [],
  gameProgress: [],
  memoryRecords: [],
};

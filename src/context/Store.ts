import type { GameId } from '../games/gameIds';
import type { ChildProfile } from '../profiles/childProfile';
import type { Repository, Result } from '../storage/repository';
import { DEFAULT_STORED_DATA, type Settings, type StoredData } from '../storage/storedData';
import * as updates from '../storage/storedDataUpdates';

export const READ_TIMEOUT_MS = 3000;
export const WRITE_TIMEOUT_MS = 5000;

export interface StoreState {
  /** `failed` covers a timeout too; a late result still changes it to `loaded`. */
  readStatus: 'pending' | 'loaded' | 'failed';
  hasWriteFailed: boolean;
  data: StoredData;
  /** Null until a player is chosen. A guest's `profileId` is null. */
  player: { profileId: string | null } | null;
  guestVisitedGameIds: readonly GameId[];
}

export type ProfileFields = Omit<ChildProfile, 'createdAt' | 'updatedAt'>;

/**
 * The in-memory copy of the stored data, and the active player.
 *
 * Settings and progress apply at once and hold for the session even if their write fails. Saving,
 * deleting and resetting a profile apply only once written, and resolve to whether they were.
 */
export class Store {
  private state: StoreState = {
    readStatus: 'pending',
    hasWriteFailed: false,
    data: DEFAULT_STORED_DATA,
    player: null,
    guestVisitedGameIds: [],
  };
  private readonly listeners = new Set<() => void>();
  /** Applied over the result of a late or repeated read, which may not contain them. */
  private settingsChanges: Partial<Settings> = {};

  constructor(private readonly repository: Repository) {}

  getState = (): StoreState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  loadStoredData = async (): Promise<void> => {
    const timer = setTimeout(() => this.setState({ readStatus: 'failed' }), READ_TIMEOUT_MS);
    const result = await this.repository.readStoredData();
    clearTimeout(timer);
    if (result.ok) {
      const data = updates.updateSettings(result.value, this.settingsChanges);
      this.setState({ readStatus: 'loaded', data });
    } else {
      console.error('Reading the stored data failed.', result.error);
      this.setState({ readStatus: 'failed' });
    }
  };

  updateSettings = (changes: Partial<Settings>): void => {
    this.settingsChanges = { ...this.settingsChanges, ...changes };
    this.setState({ data: updates.updateSettings(this.state.data, changes) });
    void this.awaitWrite(this.repository.updateSettings(changes));
  };

  /** A null `profileId` selects the guest, which writes nothing. */
  selectPlayer = (profileId: string | null): void => {
    this.setState({ player: { profileId } });
    if (profileId !== null && profileId !== this.state.data.settings.lastProfileId) {
      this.updateSettings({ lastProfileId: profileId });
    }
  };

  saveProfile = (fields: ProfileFields): Promise<boolean> => {
    const now = new Date().toISOString();
    const profile = { ...fields, createdAt: now, updatedAt: now };
    return this.applyAfterWrite(this.repository.saveProfile(profile), ({ data, player }) => ({
      data: updates.saveProfile(data, profile),
      // The first profile ends guest play, so that the Child Picker is shown next.
      player: data.profiles.length === 0 ? null : player,
    }));
  };

  deleteProfile = (profileId: string): Promise<boolean> =>
    this.applyAfterWrite(this.repository.deleteProfile(profileId), ({ data, player }) => ({
      data: updates.deleteProfile(data, profileId),
      player: player?.profileId === profileId ? null : player,
    }));

  resetProgress = (profileId: string): Promise<boolean> =>
    this.applyAfterWrite(this.repository.resetProgress(profileId), ({ data }) => ({
      data: updates.resetProgress(data, profileId),
    }));

  /** Adds to the active player's progress. For a guest, only marks the game as visited. */
  addProgress = (gameId: GameId, amounts: { visitCount: number; seconds: number }): void => {
    const { data, player, guestVisitedGameIds } = this.state;
    if (player === null) return;
    if (player.profileId === null) {
      if (guestVisitedGameIds.includes(gameId)) return;
      this.setState({ guestVisitedGameIds: [...guestVisitedGameIds, gameId] });
      return;
    }
    const playedAt = new Date().toISOString();
    const increment = { profileId: player.profileId, gameId, ...amounts, playedAt };
    this.setState({ data: updates.addProgress(data, increment) });
    void this.awaitWrite(this.repository.addProgress(increment));
  };

  /** Records that the active player repeated `length` notes correctly. Ignores a guest. */
  recordMemoryLength = (length: number): void => {
    const profileId = this.state.player?.profileId ?? null;
    if (profileId === null) return;
    const result = { profileId, length, playedAt: new Date().toISOString() };
    this.setState({ data: updates.recordMemoryResult(this.state.data, result) });
    void this.awaitWrite(this.repository.recordMemoryResult(result));
  };

  dismissWriteFailure = (): void => this.setState({ hasWriteFailed: false });

  /** For a parent's action. Its outcome replaces the failure notice, which the parent has seen. */
  private applyAfterWrite(
    write: Promise<Result>,
    getChanges: (state: StoreState) => Partial<StoreState>,
  ): Promise<boolean> {
    return this.awaitWrite(write, () =>
      this.setState({ ...getChanges(this.state), hasWriteFailed: false }),
    );
  }

  /** Resolves to false after a failure or a timeout. `onSuccess` also runs after a timeout. */
  private awaitWrite(write: Promise<Result>, onSuccess?: () => void): Promise<boolean> {
    return new Promise((resolve) => {
      const reportFailure = (error: unknown): void => {
        console.error('Writing the stored data failed.', error);
        this.setState({ hasWriteFailed: true });
        resolve(false);
      };
      const timer = setTimeout(
        () => reportFailure(new Error(`No result within ${WRITE_TIMEOUT_MS} ms.`)),
        WRITE_TIMEOUT_MS,
      );
      void write.then((result) => {
        clearTimeout(timer);
        if (!result.ok) return reportFailure(result.error);
        onSuccess?.();
        return resolve(true);
      });
    });
  }

  private setState(changes: Partial<StoreState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

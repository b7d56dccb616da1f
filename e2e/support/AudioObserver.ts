import { expect, type Page } from '@playwright/test';
import type { SoundOnset } from './installAudioProbe';

export interface PlayerState {
  key: string;
  isLoaded: boolean;
  isPlaying: boolean;
  volume: number;
  rate: number;
  preservesPitch: boolean;
  positionMs: number;
}

/** Reads what the page's real audio elements do. Each method filters keys by `keyPrefix`. */
export class AudioObserver {
  constructor(private readonly page: Page) {}

  async getOnsets(keyPrefix = ''): Promise<SoundOnset[]> {
    const onsets = await this.page.evaluate(() => window.audioProbe.onsets);
    return onsets.filter(({ key }) => key.startsWith(keyPrefix));
  }

  async getOnsetKeys(keyPrefix = ''): Promise<string[]> {
    return (await this.getOnsets(keyPrefix)).map(({ key }) => key);
  }

  async clearOnsets(): Promise<void> {
    await this.page.evaluate(() => (window.audioProbe.onsets = []));
  }

  async getPlayers(keyPrefix = ''): Promise<PlayerState[]> {
    const players = await this.page.evaluate(() =>
      [...window.audioProbe.players].map(([element, key]) => ({
        key,
        isLoaded: element.readyState >= element.HAVE_CURRENT_DATA,
        isPlaying: !element.paused,
        volume: element.volume,
        rate: element.playbackRate,
        preservesPitch: element.preservesPitch,
        positionMs: element.currentTime * 1000,
      })),
    );
    return players.filter(({ key }) => key.startsWith(keyPrefix));
  }

  async getPlayingKeys(keyPrefix = ''): Promise<string[]> {
    return (await this.getPlayers(keyPrefix))
      .filter(({ isPlaying }) => isPlaying)
      .map(({ key }) => key);
  }

  async waitForOnset(key: string): Promise<void> {
    await expect.poll(() => this.getOnsetKeys(key), { intervals: [100] }).toContain(key);
  }

  /** Pauses every element behind the app's back, as a call or unplugged headphones do. */
  async pauseFromOutside(): Promise<void> {
    await this.page.evaluate(() => {
      for (const element of window.audioProbe.players.keys()) element.pause();
    });
  }
}

import { expect, type Locator, type Page } from '@playwright/test';
import type { AudioObserver } from './AudioObserver';
import type { TouchScreen } from './TouchScreen';

export function getTurnCue(page: Page): Locator {
  return page.getByRole('img', { name: /À toi/ });
}

/** Waits for the child's turn, and returns the notes that the birds sang before it. */
export async function waitForSequence(page: Page, audio: AudioObserver): Promise<string[]> {
  await expect(getTurnCue(page)).toBeVisible({ timeout: 40_000 });
  return (await audio.getOnsetKeys('bird_')).map((key) => key.replace('bird_', ''));
}

/** Taps the birds of `notes`, then forgets the onsets, so that the next sequence is heard alone. */
export async function tapBirds(
  page: Page,
  touch: TouchScreen,
  audio: AudioObserver,
  notes: string[],
): Promise<void> {
  for (const note of notes) await touch.tap(page.getByTestId(`memory-bird-${note}`));
  await audio.clearOnsets();
}

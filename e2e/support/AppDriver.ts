import { expect, type CDPSession, type Page } from '@playwright/test';
import type { GameId } from '../../src/games/gameIds';
import type { WindowSize } from '../../test/windowSizes';
import type { TouchScreen } from './TouchScreen';

/** Longer than the app's cross-fade and its 400 ms navigation delay. */
const SCREEN_SETTLE_MS = 450;

/** Moves through the app as a user does. */
export class AppDriver {
  private windowName = 'default';

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly touch: TouchScreen,
  ) {}

  async launch(firstScreenName = 'launch'): Promise<void> {
    await this.page.goto('/');
    await this.waitForScreen(firstScreenName);
  }

  /** Waits until `screen-<screenName>` is loaded and accepts navigation. */
  async waitForScreen(screenName: string): Promise<void> {
    const screen = this.page.getByTestId(`screen-${screenName}`).last();
    await expect(screen).toBeVisible();
    await expect(screen.getByTestId(/^(loading-cover|input-blocker)$/)).toHaveCount(0);
    await this.page.waitForTimeout(SCREEN_SETTLE_MS);
  }

  async getScreenName(): Promise<string | undefined> {
    const testId = await this.page
      .getByTestId(/^screen-/)
      .last()
      .getAttribute('data-testid');
    return testId?.replace('screen-', '');
  }

  async tap(testId: string): Promise<void> {
    const element = this.page.getByTestId(testId).last();
    await element.evaluate((node) => {
      const { left, top, right, bottom } = node.getBoundingClientRect();
      const isOutside = left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
      if (isOutside) node.scrollIntoView({ block: 'center', inline: 'center' });
      return new Promise((resolve) => setTimeout(resolve, isOutside ? 300 : 0));
    });
    await this.touch.tap(element);
  }

  async launchAsGuest(): Promise<void> {
    await this.launch();
    await this.tap('play-button');
    await this.waitForScreen('forest-map');
  }

  /** Opens a game from the map. */
  async openGame(gameId: GameId): Promise<void> {
    await this.tap(`map-stop-${gameId}`);
    await this.waitForScreen(gameId);
  }

  async launchGame(gameId: GameId): Promise<void> {
    await this.launchAsGuest();
    await this.openGame(gameId);
  }

  async returnToMap(): Promise<void> {
    await this.tap('back-button');
    await this.waitForScreen('forest-map');
  }

  async setWindowSize({ name, width, height, insets }: WindowSize): Promise<void> {
    this.windowName = name;
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize({ width, height });
  }

  async setInBackground(isInBackground: boolean): Promise<void> {
    await this.page.evaluate(
      (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isInBackground ? 'hidden' : 'visible',
    );
  }

  /** Writes `screenshots/<stateName>/<window size>.png`. */
  async captureScreenshot(stateName: string): Promise<void> {
    await this.page.screenshot({ path: `screenshots/${stateName}/${this.windowName}.png` });
  }
}

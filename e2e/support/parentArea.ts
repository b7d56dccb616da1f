import { expect, type Page } from '@playwright/test';
import type { Animal, BirdColour } from '../../src/profiles/childProfile';
import type { AppDriver } from './AppDriver';
import { getLocatorCentre, type TouchScreen } from './TouchScreen';

interface NewProfile {
  name: string;
  birdColour?: BirdColour;
  avatarAnimal?: Animal;
}

/** Moves through the parent screens as a parent does. */
export class ParentAreaDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly touch: TouchScreen,
  ) {}

  /** Starts on any screen that has the padlock. */
  async openGate(): Promise<void> {
    await this.app.tap('padlock-button');
    await this.app.waitForScreen('parental-gate');
  }

  /** Leaves the finger down, on the Parent Area. */
  async holdDots(): Promise<void> {
    await this.touch.press(await getLocatorCentre(this.page.getByTestId('gate-dots')));
    await this.app.waitForScreen('parent-area');
  }

  /** Starts on any screen that has the padlock. */
  async open(): Promise<void> {
    await this.openGate();
    await this.holdDots();
    await this.touch.lift();
  }

  /** Taps `testId`, and waits for the screen that it opens. */
  async navigate(testId: string, screenName: string): Promise<void> {
    await this.tap(testId);
    await this.app.waitForScreen(screenName);
  }

  /** Centres the element first, because the header or the failure notice can cover it. */
  async tap(testId: string): Promise<void> {
    const element = this.page.getByTestId(testId).last();
    await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await element.tap();
  }

  async addProfile({ name, birdColour, avatarAnimal }: NewProfile): Promise<void> {
    await this.navigate('add-profile-button', 'profile-editor');
    await this.page.getByTestId('name-input').fill(name);
    if (birdColour) await this.tap(`bird-colour-${birdColour}`);
    if (avatarAnimal) await this.tap(`avatar-animal-${avatarAnimal}`);
    await this.tap('save-button');
    await expect(this.page.getByTestId('screen-profile-editor')).toBeHidden();
    await this.app.waitForScreen('parent-area');
  }

  async close(nextScreenName: string): Promise<void> {
    await this.navigate('close-button', nextScreenName);
  }

  /** From a fresh install, turns narration off and returns to Launch. */
  async launchWithoutNarration(): Promise<void> {
    await this.app.launch();
    await this.open();
    await this.tap('narration-switch');
    await this.close('launch');
  }

  /** From a fresh install, creates a profile and opens the map with it. */
  async launchWithNewProfile(profile: NewProfile): Promise<void> {
    await this.app.launch();
    await this.open();
    await this.addProfile(profile);
    await this.close('child-picker');
    await this.app.tap('profile-tile-0');
    await this.app.waitForScreen('forest-map');
  }
}

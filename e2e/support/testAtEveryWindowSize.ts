import type { Page } from '@playwright/test';
import { WINDOW_SIZES } from '../../test/windowSizes';
import type { AppDriver } from './AppDriver';
import type { AudioObserver } from './AudioObserver';
import { test } from './fixtures';
import type { ParentAreaDriver } from './parentArea';
import type { TouchScreen } from './TouchScreen';

interface ScenarioContext {
  page: Page;
  app: AppDriver;
  parentArea: ParentAreaDriver;
  touch: TouchScreen;
  audio: AudioObserver;
}

/** Declares one test per window size, titled `<title> <width>x<height>`. */
export function testAtEveryWindowSize(
  title: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
): void {
  for (const windowSize of WINDOW_SIZES) {
    test(`${title} ${windowSize.name}`, async ({ page, app, parentArea, touch, audio }) => {
      await app.setWindowSize(windowSize);
      await runScenario({ page, app, parentArea, touch, audio });
    });
  }
}

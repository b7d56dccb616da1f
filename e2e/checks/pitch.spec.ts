import type { Page } from '@playwright/test';
import type { Point } from '../../src/layout/geometry';
import { NOTES } from '../../src/music/notes';
import { WINDOW_SIZES } from '../../test/windowSizes';
import { expect, test } from '../support/fixtures';
import { getBounds, getLocatorCentre } from '../support/TouchScreen';

const [PORTRAIT_PHONE] = WINDOW_SIZES;

async function getThreadTop(page: Page, spiderIndex: number): Promise<Point> {
  const { x, y, width } = await getBounds(page.getByTestId(`spider-thread-${spiderIndex}`));
  return { x: x + width / 2, y: y + 1 };
}

test.beforeEach(({ app }) => app.launchGame('pitch'));

test('check 4: a climbing spider sounds the rising scale, and the web plays the selected chord', async ({
  page,
  app,
  touch,
  audio,
}) => {
  const start = await getLocatorCentre(page.getByTestId('spider-0'));
  await touch.drag(start, await getThreadTop(page, 0), 2);
  await expect
    .poll(() => audio.getOnsetKeys('spider_'))
    .toEqual(NOTES.map((note) => `spider_${note}`));

  await app.tap('chord-F');
  await expect(page.getByTestId('chord-F')).toHaveAttribute('aria-selected', 'true');
  await audio.clearOnsets();
  await app.tap('spider-web');
  await expect.poll(() => audio.getOnsetKeys('chord_')).toEqual(['chord_F']);
});

test('a cancelled drag of three spiders leaves none of them held', async ({ page, app, touch }) => {
  const spiders = [0, 1, 2].map((index) => page.getByTestId(`spider-${index}`));
  await touch.pressTogether(await Promise.all(spiders.map(getLocatorCentre)));
  for (const index of spiders.keys()) await touch.move(await getThreadTop(page, index), index);
  for (const spider of spiders) await expect(spider).toHaveAttribute('aria-valuetext', 'do aigu');
  await touch.cancelAll();

  await app.tap('spider-web');
  for (const [index, noteLabel] of ['do grave', 'mi', 'sol'].entries()) {
    await expect(spiders[index]).toHaveAttribute('aria-valuetext', noteLabel);
  }
});

test('a rotation lays the game out again, and keeps the spiders and the selected chord', async ({
  page,
  app,
  touch,
}) => {
  await app.tap('chord-G');
  await touch.tap(await getThreadTop(page, 0));
  await app.setWindowSize(PORTRAIT_PHONE);
  await expect(page.getByTestId('repeat-button')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('chord-Am')).toBeInViewport({ ratio: 1 });

  await expect(page.getByTestId('spider-0')).toHaveAttribute('aria-valuetext', 'do aigu');
  await expect(page.getByTestId('chord-G')).toHaveAttribute('aria-selected', 'true');
});

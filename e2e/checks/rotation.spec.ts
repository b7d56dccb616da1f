import { WINDOW_SIZES } from '../../test/windowSizes';
import { expect, test } from '../support/fixtures';

const [PORTRAIT_PHONE] = WINDOW_SIZES;

test('a rotation lays the game out again and keeps its state', async ({ page, app }) => {
  await app.launchGame('pitch');
  await app.tap('chord-F');

  await app.setWindowSize(PORTRAIT_PHONE);

  await expect(page.getByTestId('repeat-button')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('chord-Am')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('chord-F')).toBeChecked();
});

import { NOTES, type Note } from '../../src/music/notes';
import type { AudioObserver } from '../support/AudioObserver';
import { expect, test } from '../support/fixtures';
import { getOwlCentres } from '../support/getOwlCentres';

const SCALE_KEYS = NOTES.map((note) => `owl_${note}`);
const HOOT_DURATION_MS = 850;

/** Expects exactly `notes`, each of them starting before the first has ended. */
async function expectNotesTogether(audio: AudioObserver, notes: Note[]): Promise<void> {
  const expectedKeys = notes.map((note) => `owl_${note}`).sort();
  await expect.poll(async () => (await audio.getOnsetKeys('owl_')).sort()).toEqual(expectedKeys);
  const timesMs = (await audio.getOnsets('owl_')).map(({ timeMs }) => timeMs);
  expect(Math.max(...timesMs) - Math.min(...timesMs)).toBeLessThan(HOOT_DURATION_MS);
}

test.beforeEach(({ app }) => app.launchGame('harmony'));

test('check 5: the owls play the scale, and three owls sound together', async ({
  page,
  touch,
  audio,
}) => {
  for (const centre of await getOwlCentres(page, NOTES)) await touch.tap(centre);
  await expect.poll(() => audio.getOnsetKeys('owl_')).toEqual(SCALE_KEYS);
  await expect.poll(() => audio.getPlayingKeys('owl_')).toEqual([]);
  await audio.clearOnsets();

  await touch.pressTogether(await getOwlCentres(page, ['C4', 'E4', 'G4']));

  await expectNotesTogether(audio, ['C4', 'E4', 'G4']);
});

test('four fingers at once sound four owls', async ({ page, touch, audio }) => {
  await touch.pressTogether(await getOwlCentres(page, ['C4', 'E4', 'G4', 'C5']));

  await expectNotesTogether(audio, ['C4', 'E4', 'G4', 'C5']);
});

test('ten taps a second on one owl sound ten notes', async ({ page, touch, audio }) => {
  const [centre] = await getOwlCentres(page, ['G4']);

  for (let tapIndex = 0; tapIndex < 10; tapIndex += 1) {
    await Promise.all([touch.tap(centre), page.waitForTimeout(100)]);
  }

  await expect.poll(() => audio.getOnsetKeys('owl_')).toEqual(Array(10).fill('owl_G4'));
});

test('a finger that glides along the branch sounds each owl once', async ({
  page,
  touch,
  audio,
}) => {
  const [start, end] = await getOwlCentres(page, ['C4', 'C5']);

  await touch.drag(start, end, 30);

  await expect.poll(() => audio.getOnsetKeys('owl_')).toEqual(SCALE_KEYS);
});

test('no owl stays stuck after a cancelled multi-touch drag', async ({ page, touch, audio }) => {
  const draggedNotes: Note[] = ['D4', 'F4', 'A4'];
  const draggedCentres = await getOwlCentres(page, draggedNotes);
  await touch.pressTogether(await getOwlCentres(page, ['C4', 'E4', 'G4']));
  for (const [fingerId, centre] of draggedCentres.entries()) await touch.move(centre, fingerId);

  await touch.cancelAll();

  await expect.poll(() => audio.getPlayingKeys('owl_')).toEqual([]);
  await expect(page.getByTestId(/^garland-/)).toHaveCount(0);
  await audio.clearOnsets();
  await touch.pressTogether(draggedCentres);
  await expectNotesTogether(audio, draggedNotes);
});

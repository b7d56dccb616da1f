import { screen } from '@testing-library/react-native';
import { createProfile } from '../../../test/createProfile';
import { pressButton, pressTestId, renderParentArea } from '../../../test/renderParentArea';

const LEA = createProfile();

async function renderProgress() {
  const playedAt = new Date().toISOString();
  const app = await renderParentArea({
    profiles: [LEA],
    gameProgress: [
      {
        profileId: LEA.id,
        gameId: 'memory',
        visitCount: 3,
        totalSeconds: 130,
        lastPlayedAt: playedAt,
      },
    ],
    memoryRecords: [{ profileId: LEA.id, bestLength: 5, lastLength: 3, updatedAt: playedAt }],
  });
  await pressButton(/^Léa, progression/);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it("shows a game's visits, time, last date and record", async () => {
  await renderProgress();
  expect(screen.getByText(/3 visites · 2 min.*aujourd’hui.*Record : 5 notes/)).toBeOnTheScreen();
});

it('asks before resetting', async () => {
  const { repository } = await renderProgress();
  await pressButton('Réinitialiser la progression');
  expect(repository.getWriteCount()).toBe(0);
});

it('shows no progress in the Parent Area after a reset', async () => {
  await renderProgress();
  await pressButton('Réinitialiser la progression');
  await pressTestId('confirm-button');
  await pressButton('Retour');
  expect(screen.getByTestId('progress-row-0')).toHaveTextContent('Pas encore de partie');
});

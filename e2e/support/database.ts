/** Seeds and breaks the preview's real SQLite database by editing the SQL sent to its worker. */
import type { Page } from '@playwright/test';
import { GAME_IDS } from '../../src/games/gameIds';
import { ANIMALS, BIRD_COLOURS } from '../../src/profiles/childProfile';

interface SqlReplacement {
  pattern: string;
  replacement: string;
}

function replaceWorkerSql({ pattern, replacement }: SqlReplacement): void {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (this: Worker, message: { data?: { source?: string } }) {
    if (message.data?.source) {
      message.data.source = message.data.source.replace(new RegExp(pattern), replacement);
    }
    postMessage.call(this, message);
  };
}

function buildProfileSql(name: string, index: number, visitedGameCount: number): string {
  const colour = BIRD_COLOURS[(index + 4) % BIRD_COLOURS.length];
  const animal = ANIMALS[index % ANIMALS.length];
  const formatPastDate = (dayCount: number): string =>
    new Date(Date.now() - dayCount * 86_400_000).toISOString();
  const progressSql = GAME_IDS.slice(GAME_IDS.length - visitedGameCount).map(
    (gameId, gameIndex) =>
      `INSERT INTO GameProgress VALUES ('${index}', '${gameId}', ${1 + 3 * gameIndex}, '${formatPastDate(gameIndex)}', ${45 + 410 * gameIndex});`,
  );
  return [
    `INSERT INTO ChildProfile VALUES ('${index}', '${name}', '${colour}', '${animal}', '${formatPastDate(9)}', '${formatPastDate(9)}');`,
    ...progressSql,
    visitedGameCount > 0
      ? `INSERT INTO MemoryRecord VALUES ('${index}', 5, 3, '${formatPastDate(0)}');`
      : '',
  ].join('\n');
}

/** Adds profiles when the schema is created. Call it before the first launch. */
export async function seedProfiles(
  page: Page,
  profiles: { name: string; visitedGameCount?: number }[],
): Promise<void> {
  const statements = profiles.map(({ name, visitedGameCount = 0 }, index) =>
    buildProfileSql(name, index, visitedGameCount),
  );
  await page.addInitScript(replaceWorkerSql, {
    pattern: '^PRAGMA user_version = 1$',
    replacement: `$&; ${statements.join('\n')}`,
  });
}

/** Makes every write fail until the page is reloaded. */
export async function failWrites(page: Page): Promise<void> {
  await page.evaluate(replaceWorkerSql, {
    pattern: '^\\s*(INSERT|UPDATE|DELETE)',
    replacement: 'INVALID',
  });
}

/** Makes the database unusable from the next launch on. */
export async function failDatabaseOpening(page: Page): Promise<void> {
  await page.addInitScript(replaceWorkerSql, { pattern: '^PRAGMA', replacement: 'INVALID' });
}

/** Sets a play deadline that has passed when the schema is created. Call it before the first launch. */
export async function seedExpiredDeadline(page: Page): Promise<void> {
  await page.addInitScript(replaceWorkerSql, {
    pattern: '^PRAGMA user_version = 1$',
    replacement: `$&; UPDATE Settings SET playDeadlineAt = '${new Date().toISOString()}';`,
  });
}

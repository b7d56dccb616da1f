import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sharedSprites } from '../../assets/images/shared';
import { GameBadge } from '../../components/parents/GameBadge';
import { Illustration } from '../../components/parents/Illustration';
import type { GameId } from '../../games/gameIds';
import { formatDay, formatDuration } from '../../progress/formatTime';
import type { ProgressSummary } from '../../progress/summariseProgress';
import { Row, RowContent } from '../../ui/Row';

const BADGE_SIZE = 56;
const LEAF_SIZE = 32;

interface GameProgressRowProps {
  gameId: GameId;
  progress: ProgressSummary;
}

export function GameProgressRow({ gameId, progress }: GameProgressRowProps): ReactNode {
  const { t } = useTranslation();
  const isVisited = progress.visitedGames.has(gameId);
  return (
    <Row>
      <RowContent
        leading={<GameBadge gameId={gameId} size={BADGE_SIZE} isFaded={!isVisited} />}
        title={t(`common.games.${gameId}`)}
        help={describeGame(gameId, progress, t)}
        trailing={isVisited && <Illustration asset={sharedSprites.leaf} height={LEAF_SIZE} />}
      />
    </Row>
  );
}

function describeGame(
  gameId: GameId,
  { visitedGames, memoryRecord }: ProgressSummary,
  t: TFunction,
): string {
  const game = visitedGames.get(gameId);
  if (game === undefined) return t('parents.progress.notVisited');
  const visits = t('parents.progress.visits', { count: game.visitCount });
  const lines = [`${visits} · ${formatDuration(game.totalSeconds, t)}`];
  if (game.lastPlayedAt !== null) {
    const day = formatDay(new Date(game.lastPlayedAt), new Date(), t);
    lines.push(t('parents.progress.lastPlayed', { day }));
  }
  if (gameId === 'memory' && memoryRecord !== undefined) {
    const { bestLength, lastLength } = memoryRecord;
    lines.push(t('parents.progress.memoryRecord', { bestLength, lastLength }));
  }
  return lines.join('\n');
}

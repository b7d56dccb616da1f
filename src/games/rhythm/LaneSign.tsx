import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rhythmSprites } from '../../assets/images/rhythm';
import { PaintedLabel } from '../../components/PaintedLabel';
import { Sprite } from '../../components/Sprite';
import { computeSignLayout } from './courseLayout';
import { getLaneSprite } from './laneSprites';
import type { LaneLayout } from './rhythmLayout';

const WORD_AREA = { x: 0.22, y: 0, width: 0.76, height: 1 };

/** The lane's note value, painted and written. */
export function LaneSign({ lane }: { lane: LaneLayout }): ReactNode {
  const { t } = useTranslation();
  const { board, note, fontSize } = computeSignLayout(lane);
  return (
    <>
      <PaintedLabel
        asset={rhythmSprites.sign}
        bounds={board}
        textArea={WORD_AREA}
        text={t(`music.noteValues.${lane.noteValue}`)}
        fontSize={fontSize}
      />
      <Sprite asset={getLaneSprite(lane.noteValue, 'Note')} bounds={note} />
    </>
  );
}

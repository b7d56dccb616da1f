import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sprite } from '../../components/Sprite';
import { Text } from '../../ui/Text';
import { GrowingView } from './GrowingView';
import { getHopCount } from './hopRules';
import { getLaneSprite } from './laneSprites';
import type { LaneLayout } from './rhythmLayout';

/** Relative to the track's height. */
const WIDTH_RATIO = 1.15;
/** Relative to the rosette's width. Its ribbons hang over the track, down to the footprints. */
const OVERHANG_RATIO = 0.34;
const FONT_SIZE_RATIO = 0.42;
const RUN_POSITION_RATIO = 0.4;

interface HopCountRosetteProps {
  lane: LaneLayout;
  isVisible: boolean;
}

export function HopCountRosette({ lane, isVisible }: HopCountRosetteProps): ReactNode {
  const { t } = useTranslation();
  const { noteValue, track, start, runLength } = lane;
  const hopCount = getHopCount(noteValue);
  const asset = getLaneSprite(noteValue, 'Rosette');
  const width = track.height * WIDTH_RATIO;
  const height = width / asset.aspectRatio;
  const x = start.x + runLength * RUN_POSITION_RATIO - width / 2;
  const y = track.y + width * OVERHANG_RATIO - height;
  const fontSize = width * FONT_SIZE_RATIO;

  return (
    <GrowingView bounds={{ x, y, width, height }} isVisible={isVisible}>
      <Sprite asset={asset} />
      <Text
        testID={`hop-count-${noteValue}`}
        aria-label={t(`rhythm.hopCounts.${noteValue}`, { hopCount })}
        variant="label"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: width, textAlign: 'center' }}
      >
        {hopCount}
      </Text>
    </GrowingView>
  );
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBlink } from '../../animation/idleAnimations';
import { forestMapSprites } from '../../assets/images/forestMap';
import { ANIMAL_SPRITES } from '../../components/animalSprites';
import { Breathing } from '../../components/Breathing';
import { PaintedLabel } from '../../components/PaintedLabel';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { GAME_IDS } from '../../games/gameIds';
import { GAMES } from '../../games/registry';
import { ANCHORS, fitRectInside } from '../../layout/fitRect';
import { getRectStyle } from '../../layout/geometry';
import { TEXT_STYLES } from '../../ui/tokens';
import type { StopLayout } from './mapLayout';

const SIGN_TEXT_AREA = { x: 0, y: 0.04, width: 1, height: 0.56 };
const SIGN_FONT_SIZE_RATIO = 0.27;

/** A stop's animals, and the sign that names their game for the adult. */
export const StopArt = memo(function StopArt({ stop }: { stop: StopLayout }): ReactNode {
  const { t } = useTranslation();
  const { gameId, animalArea, sign } = stop;
  const { mapStop, mapStopBlink } = ANIMAL_SPRITES[GAMES[gameId].animal];
  const characterIndex = GAME_IDS.indexOf(gameId);
  const blink = useBlink(characterIndex);

  return (
    <>
      <View style={getRectStyle(fitRectInside(animalArea, mapStop.aspectRatio, ANCHORS.bottom))}>
        <Breathing characterIndex={characterIndex}>
          <Sprite asset={mapStop} />
          <PoseLayer asset={mapStopBlink} opacity={blink} />
        </Breathing>
      </View>
      <PaintedLabel
        asset={forestMapSprites.sign}
        bounds={sign}
        textArea={SIGN_TEXT_AREA}
        text={t(`common.games.${gameId}`)}
        fontSize={Math.max(TEXT_STYLES.caption.fontSize, sign.height * SIGN_FONT_SIZE_RATIO)}
      />
    </>
  );
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tempoSprites } from '../../assets/images/tempo';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { Sprite } from '../../components/Sprite';
import { TouchSurface } from '../../components/TouchSurface';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { getRectStyle, type Point } from '../../layout/geometry';
import { DRAWN_ANGLES, ORGAN_GRINDER } from './artGeometry';
import { BarrelOrgan } from './BarrelOrgan';
import { Bear } from './Bear';
import { CornerSprite } from './CornerSprite';
import { getPointOnCircle, type Crank } from './crankAngles';
import { RisingNotes } from './RisingNotes';
import { SpeedDial } from './SpeedDial';
import { computeTempoLayout } from './tempoLayout';
import {
  AUTOMATIC_SPEEDS,
  MEDIUM_SPEED_INDEX,
  STOPPED_SPEED_INDEX,
  useCrankControls,
} from './useCrankControls';
import { useOrganMotion } from './useOrganMotion';

const HINT_SEGMENT_COUNT = 24;

function createHintCircle({ axis, handleRadius }: Crank): Point[] {
  return Array.from({ length: HINT_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = DRAWN_ANGLES.crank + (2 * Math.PI * index) / HINT_SEGMENT_COUNT;
    return getPointOnCircle(axis, handleRadius, angle);
  });
}

export function TempoPlayArea(): ReactNode {
  const { t } = useTranslation();
  const layout = computeTempoLayout(useSceneFrame());
  const scale = layout.organGrinder.width / ORGAN_GRINDER.width;
  const motion = useOrganMotion();
  const { pointerHandlers, speedIndex, selectSpeed } = useCrankControls(layout.crank, motion);

  useHintGesture(() => [createHintCircle(layout.crank)]);

  return (
    <TouchSurface {...pointerHandlers}>
      <View style={styles.scene}>
        {layout.beehive && <Sprite asset={tempoSprites.beehive} bounds={layout.beehive} />}
        <View style={getRectStyle(layout.organGrinder)}>
          <BarrelOrgan motion={motion} scale={scale} />
          <RisingNotes motion={motion} scale={scale} />
          <Bear motion={motion} />
        </View>
        <SpeedDial bounds={layout.speedDial} motion={motion} />
        <CompanionBird bounds={layout.companion} isFacingLeft />
        <CornerSprite asset={tempoSprites.lowFlowers} edge="bottom" side="left" widthRatio={0.56} />
        <CornerSprite
          asset={tempoSprites.tallFlowers}
          edge="bottom"
          side="right"
          widthRatio={0.52}
        />
      </View>
      <TouchTarget
        testID="crank"
        label={t('tempo.crank')}
        accessibilityHint={t('tempo.crankHint')}
        aria-valuetext={t(`tempo.speeds.${AUTOMATIC_SPEEDS[speedIndex].name}`)}
        bounds={layout.crankTarget}
        onActivate={() =>
          selectSpeed(speedIndex === STOPPED_SPEED_INDEX ? MEDIUM_SPEED_INDEX : STOPPED_SPEED_INDEX)
        }
        adjustment={{
          onIncrement: () => selectSpeed(speedIndex + 1),
          onDecrement: () => selectSpeed(speedIndex - 1),
        }}
      />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useBlink, useOscillation } from '../../animation/idleAnimations';
import { tempoSprites } from '../../assets/images/tempo';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { RADIANS_PER_DEGREE } from '../../layout/geometry';
import { DRAWN_ANGLES, ORGAN_GRINDER } from './artGeometry';
import { computeBearPose } from './bearPose';
import { RotatingPart } from './RotatingPart';
import type { OrganMotion } from './useOrganMotion';

const BREATH_TILT = -2 * RADIANS_PER_DEGREE;
const NOD_TILT = 3.5 * RADIANS_PER_DEGREE;
const { hips, neck, shoulder, elbow } = ORGAN_GRINDER;

/** Fills the organ grinder's bounds. He sings along, with his eyes shut when the song is slow. */
export function Bear({
  motion: { crankAngle, tempo, songTime },
}: {
  motion: OrganMotion;
}): ReactNode {
  const breath = useOscillation();
  const blink = useBlink();

  const pose = useDerivedValue(() => computeBearPose(crankAngle.get()));
  const lean = useDerivedValue(() => pose.get().lean);
  const shoulderAngle = useDerivedValue(() => pose.get().upperArmAngle - DRAWN_ANGLES.upperArm);
  const elbowAngle = useDerivedValue(
    () => pose.get().forearmAngle - DRAWN_ANGLES.forearm - shoulderAngle.get(),
  );
  const neckAngle = useDerivedValue(
    () => BREATH_TILT * breath.get() + NOD_TILT * Math.sin(Math.PI * songTime.get()),
  );
  const mouthOpacity = useDerivedValue<number>(() => (tempo.get() === null ? 0 : 1));
  const eyelidOpacity = useDerivedValue(() => (tempo.get() === 'slow' ? 1 : blink.get()));

  return (
    <>
      <Sprite asset={tempoSprites.legs} />
      <RotatingPart drawing={ORGAN_GRINDER} pivot={hips} angle={lean}>
        <RotatingPart drawing={ORGAN_GRINDER} pivot={shoulder} angle={shoulderAngle}>
          <Sprite asset={tempoSprites.upperArm} />
          <RotatingPart drawing={ORGAN_GRINDER} pivot={elbow} angle={elbowAngle}>
            <Sprite asset={tempoSprites.forearm} />
          </RotatingPart>
          <Sprite asset={tempoSprites.sleeve} />
        </RotatingPart>
        <Sprite asset={tempoSprites.torso} />
        <RotatingPart drawing={ORGAN_GRINDER} pivot={neck} angle={neckAngle}>
          <Sprite asset={tempoSprites.head} />
          <PoseLayer asset={tempoSprites.singingMouth} opacity={mouthOpacity} />
          <PoseLayer asset={tempoSprites.eyelids} opacity={eyelidOpacity} />
        </RotatingPart>
      </RotatingPart>
    </>
  );
}

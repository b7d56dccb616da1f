import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { tempoSprites } from '../../assets/images/tempo';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { DRAWN_ANGLES, ORGAN_GRINDER } from './artGeometry';
import { RotatingPart } from './RotatingPart';
import type { OrganMotion } from './useOrganMotion';

const PIPE_GROUPS = ['outerPipes', 'middlePipes', 'innerPipes', 'centrePipe'] as const;
/** In drawing units. */
const PIPE_TRAVEL = 20;

interface BarrelOrganProps {
  motion: OrganMotion;
  /** Points per drawing unit. */
  scale: number;
}

/** Fills the organ grinder's bounds. */
export function BarrelOrgan({
  motion: { crankAngle, tempo, songTime, isTouched },
  scale,
}: BarrelOrganProps): ReactNode {
  const flywheelAngle = useDerivedValue(() => crankAngle.get() - DRAWN_ANGLES.crank);
  const haloOpacity = useDerivedValue<number>(() =>
    isTouched.get() ? 1 : withTiming(0, FADE_TIMING),
  );
  const pipeTravel = useDerivedValue(() =>
    withTiming(tempo.get() === null ? 0 : PIPE_TRAVEL * scale, FADE_TIMING),
  );
  return (
    <>
      <Sprite asset={tempoSprites.groundShadow} />
      {PIPE_GROUPS.map((name, groupIndex) => (
        <PipeGroup key={name} groupIndex={groupIndex} songTime={songTime} travel={pipeTravel} />
      ))}
      <Sprite asset={tempoSprites.cabinet} />
      <PoseLayer asset={tempoSprites.crankHalo} opacity={haloOpacity} />
      <RotatingPart drawing={ORGAN_GRINDER} pivot={ORGAN_GRINDER.crankAxis} angle={flywheelAngle}>
        <Sprite asset={tempoSprites.flywheel} />
      </RotatingPart>
    </>
  );
}

interface PipeGroupProps {
  groupIndex: number;
  songTime: DerivedValue<number>;
  /** In points. */
  travel: DerivedValue<number>;
}

/** The groups rise in turn, once per second of song, so a wave crosses the pipes. */
function PipeGroup({ groupIndex, songTime, travel }: PipeGroupProps): ReactNode {
  const phaseOffset = groupIndex / PIPE_GROUPS.length;
  const waveStyle = useAnimatedStyle(() => {
    const wave = Math.sin(2 * Math.PI * (songTime.get() - phaseOffset));
    return { transform: [{ translateY: -wave * travel.get() }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, waveStyle]}>
      <Sprite asset={tempoSprites[PIPE_GROUPS[groupIndex]]} />
    </Animated.View>
  );
}

import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useBlink } from '../../animation/idleAnimations';
import { birdSprites } from '../../assets/images/bird';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { PoseLayer } from '../PoseLayer';

export type BirdPose = 'idle' | 'yawn' | 'sleep';

interface BirdFaceProps {
  pose: BirdPose;
  characterIndex: number;
  singAmount: DerivedValue<number>;
  smileAmount: DerivedValue<number>;
}

const ACTIVE_THRESHOLD = 0.5;

/** The eyes and the beak. Every variant stays mounted, and exactly one of each is visible. */
export function BirdFace({
  pose,
  characterIndex,
  singAmount,
  smileAmount,
}: BirdFaceProps): ReactNode {
  const blink = useBlink(characterIndex);
  const eyes = useDerivedValue<string>(() => {
    if (pose !== 'idle') return 'closed';
    if (smileAmount.get() > ACTIVE_THRESHOLD) return 'smiling';
    return blink.get() > ACTIVE_THRESHOLD ? 'closed' : 'open';
  });
  const beak = useDerivedValue<string>(() => {
    if (pose === 'yawn') return 'yawning';
    return singAmount.get() > ACTIVE_THRESHOLD ? 'open' : 'closed';
  });

  return (
    <>
      <Variant name="open" selectedName={eyes} asset={birdSprites.eyesOpen} />
      <Variant name="closed" selectedName={eyes} asset={birdSprites.eyesClosed} />
      <Variant name="smiling" selectedName={eyes} asset={birdSprites.eyesSmiling} />
      <Variant name="closed" selectedName={beak} asset={birdSprites.beakClosed} />
      <Variant name="open" selectedName={beak} asset={birdSprites.beakOpen} />
      <Variant name="yawning" selectedName={beak} asset={birdSprites.beakYawning} />
    </>
  );
}

interface VariantProps {
  name: string;
  selectedName: DerivedValue<string>;
  asset: SpriteAsset;
}

function Variant({ name, selectedName, asset }: VariantProps): ReactNode {
  const opacity = useDerivedValue<number>(() => (selectedName.get() === name ? 1 : 0));
  return <PoseLayer asset={asset} opacity={opacity} />;
}

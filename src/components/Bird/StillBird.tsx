import type { ReactNode } from 'react';
import { birdSprites } from '../../assets/images/bird';
import type { Rect } from '../../layout/geometry';
import type { BirdColour } from '../../profiles/childProfile';
import { Sprite } from '../Sprite';
import { PLUMAGES } from './birdParts';

interface StillBirdProps {
  colour: BirdColour;
  /** A square. The bird faces right and stands on its bottom edge. */
  bounds: Rect;
}

/** The bird without any animation or timer, for avatars and lists. */
export function StillBird({ colour, bounds }: StillBirdProps): ReactNode {
  const { farLeg, nearLeg, eyesOpen, beakClosed } = birdSprites;
  const { body, wing } = PLUMAGES[colour];
  return Object.entries({ farLeg, nearLeg, body, wing, eyesOpen, beakClosed }).map(
    ([name, asset]) => <Sprite key={name} asset={asset} bounds={bounds} />,
  );
}

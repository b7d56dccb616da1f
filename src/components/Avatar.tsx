import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRectStyle } from '../layout/geometry';
import { mapRect } from '../layout/mapRect';
import type { Animal, BirdColour } from '../profiles/childProfile';
import { COLOURS, RADII } from '../ui/tokens';
import { ANIMAL_SPRITES } from './animalSprites';
import { StillBird } from './Bird/StillBird';
import { Sprite } from './Sprite';

// Fractions of the avatar's size.
const LONE_BIRD_AREA = { x: 0, y: 0, width: 0.94, height: 0.94 };
const BIRD_AREA = { x: -0.06, y: 0, width: 0.9, height: 0.9 };
const BADGE_AREA = { x: 0.56, y: 0.56, width: 0.44, height: 0.44 };
const BADGE_BORDER_RATIO = 0.016;

interface AvatarProps {
  birdColour: BirdColour;
  /** The guest has none. */
  avatarAnimal?: Animal;
  size: number;
}

/** A player's bird with the badge of their favourite animal. Screen readers skip it. */
export function Avatar({ birdColour, avatarAnimal, size }: AvatarProps): ReactNode {
  const square = { x: 0, y: 0, width: size, height: size };
  const badgeStyle = {
    ...getRectStyle(mapRect(BADGE_AREA, square)),
    borderWidth: Math.max(1, size * BADGE_BORDER_RATIO),
  };

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <StillBird
        colour={birdColour}
        bounds={mapRect(avatarAnimal ? BIRD_AREA : LONE_BIRD_AREA, square)}
      />
      {avatarAnimal && (
        <View style={[styles.badge, badgeStyle]}>
          <Sprite asset={ANIMAL_SPRITES[avatarAnimal].badge} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { pointerEvents: 'none' },
  badge: {
    overflow: 'hidden',
    borderRadius: RADII.pill,
    borderColor: COLOURS.edge,
    backgroundColor: COLOURS.paper,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { forestGladeSprites } from '../../assets/images/forestGlade';
import { Avatar } from '../../components/Avatar';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { getRectStyle } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import { DEFAULT_BIRD_COLOUR, type ChildProfile } from '../../profiles/childProfile';
import { getRaisedStyle } from '../../ui/getRaisedStyle';
import { getScaledTextSize } from '../../ui/getScaledTextSize';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING } from '../../ui/tokens';

/** As fractions of the medallion. */
const AVATAR_AREA = { x: 0.15, y: 0.13, width: 0.72, height: 0.72 };
const NAME_TOP = 0.87;

/** A longer name is set in the smallest size, on up to two lines. */
const SHORT_NAME_LENGTH = 8;
const MAX_FONT_SIZE_MULTIPLIER = 1.15;

interface PlayerTileProps {
  name: string;
  /** Null for the guest. */
  profile: ChildProfile | null;
  isMarked: boolean;
  width: number;
}

export function PlayerTile({ name, profile, isMarked, width }: PlayerTileProps): ReactNode {
  const { controlScale } = useSceneFrame();
  const medallion = { x: 0, y: 0, width, height: width };
  const avatarBounds = mapRect(AVATAR_AREA, medallion);
  const { wreath, markedWreath, guestWreath } = forestGladeSprites;
  const profileWreath = isMarked ? markedWreath : wreath;
  const plateStyle = isMarked
    ? getRaisedStyle(COLOURS.accent, COLOURS.accentEdge)
    : getRaisedStyle(COLOURS.paper, COLOURS.edge);
  const nameVariant = name.length > SHORT_NAME_LENGTH ? 'caption' : 'heading';

  return (
    <>
      <Sprite asset={profile ? profileWreath : guestWreath} bounds={medallion} />
      <View style={getRectStyle(avatarBounds)}>
        <Avatar
          birdColour={profile?.birdColour ?? DEFAULT_BIRD_COLOUR}
          avatarAnimal={profile?.avatarAnimal}
          size={avatarBounds.width}
        />
      </View>
      <View style={[styles.plate, plateStyle, { marginTop: width * NAME_TOP }]}>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={[styles.name, getScaledTextSize(nameVariant, controlScale)]}
        >
          {name}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'center',
    minWidth: '55%',
    maxWidth: '94%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  name: { textAlign: 'center' },
});

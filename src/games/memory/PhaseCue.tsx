import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { memorySprites } from '../../assets/images/memory';
import { sharedSprites } from '../../assets/images/shared';
import { Sprite } from '../../components/Sprite';
import { fitRectInside } from '../../layout/fitRect';
import { createCentredRect, getRectStyle, type Rect } from '../../layout/geometry';
import { Icon } from '../../ui/Icon';
import { TINTS } from '../../ui/tokens';
import type { MemoryPhase } from './memoryRules';

// Fractions of the speech bubble's width.
const PICTURE_CENTRE = { x: 0.55, y: 0.43 };
const PICTURE_SIZE = 0.6;

interface PhaseCueProps {
  phase: MemoryPhase;
  bounds: Rect;
}

function getVisibilityStyle(isVisible: boolean): ViewStyle {
  return { opacity: isVisible ? 1 : 0 };
}

/** The companion's speech bubble: an ear to listen, a hand to play, and a note for a success. */
export function PhaseCue({ phase, bounds }: PhaseCueProps): ReactNode {
  const { t } = useTranslation();
  const { width } = bounds;
  const pictureArea = createCentredRect(
    { x: PICTURE_CENTRE.x * width, y: PICTURE_CENTRE.y * width },
    PICTURE_SIZE * width,
  );
  const { hintHand, musicNote } = sharedSprites;

  return (
    <View
      accessible
      role="img"
      aria-label={t(`memory.phases.${phase}`)}
      style={getRectStyle(bounds)}
    >
      <Sprite asset={memorySprites.speechBubble} />
      <View
        style={[
          getRectStyle(pictureArea),
          getVisibilityStyle(phase === 'listening' || phase === 'replaying'),
        ]}
      >
        <Icon name="ear" size={pictureArea.width} colour={TINTS.terracotta.ink} />
      </View>
      <View style={getVisibilityStyle(phase === 'playing')}>
        <Sprite asset={hintHand} bounds={fitRectInside(pictureArea, hintHand.aspectRatio)} />
      </View>
      <View style={getVisibilityStyle(phase === 'completed')}>
        <Sprite asset={musicNote} bounds={fitRectInside(pictureArea, musicNote.aspectRatio)} />
      </View>
    </View>
  );
}

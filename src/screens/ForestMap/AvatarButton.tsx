import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { useActivePlayer } from '../../context/storeHooks';
import type { Rect } from '../../layout/geometry';
import { useChildNavigation } from '../../navigation/useChildNavigation';
import { DEFAULT_BIRD_COLOUR } from '../../profiles/childProfile';
import { RoundButton } from '../../ui/RoundButton';

const AVATAR_SIZE_RATIO = 0.74;

export function AvatarButton({ bounds }: { bounds: Rect }): ReactNode {
  const { t } = useTranslation();
  const player = useActivePlayer();
  const { openEntry } = useChildNavigation();
  return (
    <RoundButton
      testID="avatar-button"
      label={t('forest.changePlayer')}
      bounds={bounds}
      onTap={openEntry}
    >
      <Avatar
        birdColour={player?.birdColour ?? DEFAULT_BIRD_COLOUR}
        avatarAnimal={player?.profile?.avatarAnimal}
        size={bounds.width * AVATAR_SIZE_RATIO}
      />
    </RoundButton>
  );
}

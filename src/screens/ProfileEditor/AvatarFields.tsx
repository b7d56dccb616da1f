import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ANIMAL_SPRITES } from '../../components/animalSprites';
import { StillBird } from '../../components/Bird/StillBird';
import { Sprite } from '../../components/Sprite';
import type { ProfileFields } from '../../context/Store';
import { MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { ANIMALS, BIRD_COLOURS } from '../../profiles/childProfile';
import { CHOICE_PICTURE_SIZE, PictureChoices } from './PictureChoices';

const BIRD_BOUNDS = { x: 0, y: 0, width: CHOICE_PICTURE_SIZE, height: CHOICE_PICTURE_SIZE };
/** In a narrower window, the six animals take two lines of three. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 600;

interface AvatarFieldsProps {
  fields: ProfileFields;
  onChange(changes: Partial<ProfileFields>): void;
}

export function AvatarFields({ fields, onChange }: AvatarFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isSingleLine = useWindowDimensions().width >= MIN_SINGLE_LINE_WINDOW_WIDTH;
  return (
    <>
      <PictureChoices
        testIDPrefix="bird-colour"
        label={t('parents.editor.birdColour')}
        values={BIRD_COLOURS}
        selectedValue={fields.birdColour}
        onSelect={(birdColour) => onChange({ birdColour })}
        getLabel={(colour) => t(`parents.editor.colours.${colour}`)}
        renderPicture={(colour) => <StillBird colour={colour} bounds={BIRD_BOUNDS} />}
        minChoiceWidth={MIN_TARGET_SIZE}
      />
      <PictureChoices
        testIDPrefix="avatar-animal"
        label={t('parents.editor.avatarAnimal')}
        values={ANIMALS}
        selectedValue={fields.avatarAnimal}
        onSelect={(avatarAnimal) => onChange({ avatarAnimal })}
        getLabel={(animal) => t(`common.animals.${animal}`)}
        renderPicture={(animal) => <Sprite asset={ANIMAL_SPRITES[animal].badge} />}
        minChoiceWidth={isSingleLine ? '16%' : '33%'}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { BANNER_SUBJECT_HEIGHT, ClearingBanner } from '../../components/parents/ClearingBanner';
import type { ProfileFields } from '../../context/Store';
import { MAX_NAME_LENGTH, type NameError } from '../../profiles/profileName';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';

/** In a lower window the preview sits beside the name, so that it stays in view with the choices. */
const MIN_BANNER_WINDOW_HEIGHT = 1000;
const SMALL_AVATAR_SIZE = 88;

interface IdentityFieldsProps {
  fields: ProfileFields;
  nameError: NameError | undefined;
  onChange(changes: Partial<ProfileFields>): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** The live preview of the avatar, and the name field. */
export function IdentityFields({
  fields,
  nameError,
  onChange,
  onLayout,
}: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const hasBanner = useWindowDimensions().height >= MIN_BANNER_WINDOW_HEIGHT;
  const avatarSize = hasBanner ? BANNER_SUBJECT_HEIGHT : SMALL_AVATAR_SIZE;

  return (
    <View onLayout={onLayout} style={hasBanner ? styles.column : styles.row}>
      <ClearingBanner subjectHeight={avatarSize}>
        <Avatar
          birdColour={fields.birdColour}
          avatarAnimal={fields.avatarAnimal}
          size={avatarSize}
        />
      </ClearingBanner>
      <View style={!hasBanner && styles.fieldInRow}>
        <TextField
          testID="name-input"
          errorTestID="name-error"
          label={t('parents.editor.name')}
          error={
            nameError && t(`parents.editor.nameErrors.${nameError}`, { maxLength: MAX_NAME_LENGTH })
          }
          value={fields.name}
          onChangeText={(name) => onChange({ name })}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fieldInRow: { flex: 1 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ParentPage } from '../../components/parents/ParentPage';
import { useStoreActions } from '../../context/storeHooks';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { AvatarFields } from './AvatarFields';
import { IdentityFields } from './IdentityFields';
import { useFieldReveal } from './useFieldReveal';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProfileEditor'>): ReactNode {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const { deleteProfile } = useStoreActions();
  const { fields, initialName, hasChanges, nameError, changeFields, submitForm } =
    useProfileForm(profileId);
  const { scrollViewRef, handleFieldLayout, revealField } = useFieldReveal();
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete' | null>(null);

  const closeDialog = (): void => setOpenDialog(null);
  const closeEditor = (): void => {
    closeDialog();
    // A second tap, or a write that ends late, finds the editor already closed.
    if (navigation.isFocused()) navigation.goBack();
  };
  const handleExit = (): void => {
    Keyboard.dismiss();
    if (hasChanges) setOpenDialog('discard');
    else closeEditor();
  };
  const handleSave = async (): Promise<void> => {
    Keyboard.dismiss();
    const outcome = await submitForm();
    if (outcome === 'invalid') revealField();
    if (outcome === 'saved') closeEditor();
  };
  const handleDelete = async (): Promise<void> => {
    closeDialog();
    if (await deleteProfile(fields.id)) closeEditor();
  };

  return (
    <ParentPage
      testID="screen-profile-editor"
      title={t(profileId === undefined ? 'parents.editor.createTitle' : 'parents.editor.editTitle')}
      onExit={handleExit}
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          testID="save-button"
          icon="check"
          label={t('parents.editor.save')}
          onPress={handleSave}
        />
      }
    >
      <IdentityFields
        fields={fields}
        nameError={nameError}
        onChange={changeFields}
        onLayout={handleFieldLayout}
      />
      <AvatarFields fields={fields} onChange={changeFields} />
      {profileId !== undefined && (
        <Button
          testID="delete-button"
          variant="destructive"
          icon="trash"
          label={t('parents.editor.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title={t('parents.editor.discardTitle')}
          message={t('parents.editor.discardMessage')}
          confirmLabel={t('parents.editor.discardConfirm')}
          cancelLabel={t('parents.editor.discardCancel')}
          onConfirm={closeEditor}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('parents.editor.deleteTitle', { name: initialName })}
          message={t('parents.editor.deleteMessage')}
          confirmLabel={t('parents.editor.delete')}
          cancelLabel={t('parents.common.cancel')}
          onConfirm={handleDelete}
          onCancel={closeDialog}
        />
      )}
    </ParentPage>
  );
}

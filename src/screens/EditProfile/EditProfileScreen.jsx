import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AvatarField } from '../../components/form/AvatarField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FormField } from '../../components/form/FormField';
import { NameField } from '../../components/form/NameField';
import { useSubmit } from '../../components/form/useSubmit';
import { TextButton } from '../../components/TextButton';
import { getTextRules } from '../../data/api/fieldRules';
import { useMe, useProfileActions } from '../../data/hooks/profile';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const { updateProfile, updateAvatar } = useProfileActions();
  const form = useForm({
    defaultValues: { displayName: me.displayName, photo: null, isPhotoRemoved: false },
  });
  const avatarUrl = form.watch('isPhotoRemoved') ? null : me.avatarUrl;
  const submission = useSubmit(form, async (values) => {
    await updateProfile({ displayName: values.displayName.trim() });
    if (values.photo || values.isPhotoRemoved) await updateAvatar(values.photo);
    navigation.goBack();
  });

  function removePhoto() {
    form.setValue('photo', null);
    form.setValue('isPhotoRemoved', true, { shouldDirty: true });
  }

  return (
    <EditorScreen
      title={t('profile.edit')}
      submitTitle={t('common.save')}
      control={form.control}
      submission={submission}
    >
      <FormField as={AvatarField} control={form.control} name="photo" user={{ ...me, avatarUrl }} />
      {Boolean(avatarUrl) && (
        <TextButton title={t('profile.removePhoto')} color="danger" onPress={removePhoto} />
      )}
      <FormField
        as={NameField}
        control={form.control}
        name="displayName"
        rules={getTextRules('UserUpdate', 'displayName')}
        hint={t('profile.nameHint')}
        onSubmitEditing={submission.submit}
      />
    </EditorScreen>
  );
}

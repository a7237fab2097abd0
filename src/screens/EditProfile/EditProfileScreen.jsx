import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AvatarField } from '../../components/form/AvatarField';
import { FormField } from '../../components/form/FormField';
import { NameField } from '../../components/form/NameField';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { ErrorNotice } from '../../components/state/Notice';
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
  const { submit, error, isSubmitting } = useSubmit(form, async (values) => {
    await updateProfile({ displayName: values.displayName.trim() });
    if (values.photo || values.isPhotoRemoved) await updateAvatar(values.photo);
    navigation.goBack();
  });

  function removePhoto() {
    form.setValue('photo', null);
    form.setValue('isPhotoRemoved', true, { shouldDirty: true });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button title={t('common.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScreenHeader isModal title={t('profile.edit')} />
      <ScrollContent>
        <FormField
          as={AvatarField}
          control={form.control}
          name="photo"
          user={{ ...me, avatarUrl }}
        />
        {Boolean(avatarUrl) && (
          <TextButton title={t('profile.removePhoto')} color="danger" onPress={removePhoto} />
        )}
        <FormField
          as={NameField}
          control={form.control}
          name="displayName"
          rules={getTextRules('UserUpdate', 'displayName')}
          hint={t('profile.nameHint')}
          onSubmitEditing={submit}
        />
      </ScrollContent>
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
}

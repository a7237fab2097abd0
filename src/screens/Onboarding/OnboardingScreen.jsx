import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usesMetricSystem } from 'react-native-localize';
import { Button } from '../../components/Button';
import { AvatarField } from '../../components/form/AvatarField';
import { Field } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { NameField } from '../../components/form/NameField';
import { useSubmit } from '../../components/form/useSubmit';
import { Headline } from '../../components/Headline';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/page/Screen';
import { ScrollContent } from '../../components/page/ScrollContent';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ErrorNotice, Notice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../data/accountContext';
import { getTextRules } from '../../data/api/fieldRules';
import { useMe, useProfileActions } from '../../data/hooks/profile';
import { spacing } from '../../theme/metrics';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const me = useMe();
  const { updateProfile, updateAvatar } = useProfileActions();
  const form = useForm({
    defaultValues: {
      photo: null,
      displayName: auth.store.getState().suggestedName,
      units: usesMetricSystem() ? 'km' : 'mi',
    },
  });
  const { control } = form;
  const typedName = useWatch({ control, name: 'displayName' });
  const { submit, error, isSubmitting } = useSubmit(form, async ({ photo, displayName, units }) => {
    if (photo) await updateAvatar(photo);
    await updateProfile({ displayName: displayName.trim(), units });
  });

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            title={t('profile.onboarding.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollContent gap={spacing.xl}>
        <Row isSpread>
          <Logo />
          <TextButton title={t('profile.signOut')} color="text" onPress={auth.signOut} />
        </Row>
        <View style={styles.introduction}>
          <Headline i18nKey="profile.onboarding.headline" />
          <Text color="muted">{t('profile.onboarding.message')}</Text>
        </View>
        <FormField
          as={AvatarField}
          control={control}
          name="photo"
          user={{ ...me, displayName: typedName }}
        />
        <FormField
          as={NameField}
          control={control}
          name="displayName"
          rules={getTextRules('UserUpdate', 'displayName')}
        />
        <Field label={t('profile.units')}>
          <FormField
            as={SegmentedControl}
            control={control}
            name="units"
            label={t('profile.units')}
            options={['km', 'mi'].map((value) => ({
              value,
              title: t(`profile.unitNames.${value}`),
            }))}
          />
        </Field>
        <Notice icon={ShieldCheck} color="accent" message={t('profile.onboarding.privacy')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm } });

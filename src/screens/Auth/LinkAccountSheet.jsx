import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { useSubmit } from '../../components/form/useSubmit';
import { Sheet } from '../../components/sheet/Sheet';
import { ErrorNotice } from '../../components/state/Notice';
import { spacing } from '../../theme/metrics';
import { currentPasswordRules } from './credentialRules';
import { ForgotPasswordButton } from './ForgotPasswordButton';

/** Asks for the password of the account that already has the email of a platform identity. */
export function LinkAccountSheet({ provider, isOpen, onSubmit, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, error, isSubmitting } = useSubmit(form, ({ password }) => onSubmit(password));

  function openReset() {
    onClose();
    navigation.navigate('ForgotPassword');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('auth.link.title')}
      message={t('auth.link.message', { provider: t(`auth.platform.providers.${provider}`) })}
      onClose={onClose}
      onClosed={() => form.reset()}
    >
      <FormField
        as={PasswordField}
        control={form.control}
        name="password"
        rules={currentPasswordRules}
        label={t('auth.link.password')}
        isLabelHidden
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ForgotPasswordButton onPress={openReset} />
      <ErrorNotice error={error} />
      <Button
        title={t('auth.link.submit')}
        isLoading={isSubmitting}
        onPress={submit}
        style={styles.button}
      />
    </Sheet>
  );
}

// The margin keeps the sheet's scroll view from clipping the button's shadow.
const styles = StyleSheet.create({ button: { marginBottom: spacing.lg } });

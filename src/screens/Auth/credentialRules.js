import fieldLimits from '../../data/api/fieldLimits.json';
import { i18n } from '../../i18n/i18n';

// The server applies these limits to bytes, as bcrypt does.
export const MIN_PASSWORD_BYTES = fieldLimits.SignUpInput.password.minLength;
const MAX_PASSWORD_BYTES = fieldLimits.SignUpInput.password.maxLength;

export const RESET_CODE_LENGTH = fieldLimits.PasswordResetInput.code.maxLength;

export const emailRules = {
  required: i18n.t('auth.emailRequired'),
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: i18n.t('auth.emailInvalid') },
};

export const currentPasswordRules = { required: i18n.t('auth.passwordRequired') };

export const newPasswordRules = {
  validate(password) {
    const byteCount = new TextEncoder().encode(password).length;
    if (byteCount < MIN_PASSWORD_BYTES) {
      return i18n.t('common.validation.minLength', { count: MIN_PASSWORD_BYTES });
    }
    return byteCount <= MAX_PASSWORD_BYTES || i18n.t('auth.passwordTooLong');
  },
};

export const resetCodeRules = {
  validate: (code) =>
    code.length === RESET_CODE_LENGTH ||
    i18n.t('auth.reset.codeIncomplete', { count: RESET_CODE_LENGTH }),
};

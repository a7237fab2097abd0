import { i18n } from './i18n';

/** What to tell the user about `error`: our text for its code, or else the server's reason. */
export function getErrorMessage(error) {
  const isRefusal = error.status >= 400 && error.status < 500;
  const key = `errors.${error.code}`;
  if (i18n.exists(key)) return i18n.t(key);
  return isRefusal ? error.message : i18n.t('errors.unexpected');
}

import { i18n } from '../../i18n/i18n';

/** The user of a member or ban row, with a placeholder name when a block hides them. */
export function getShownUser({ user, isHidden }) {
  return isHidden ? { ...user, displayName: i18n.t('crews.members.hidden') } : user;
}

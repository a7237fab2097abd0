import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';

const DESTRUCTIVE_KINDS = ['leave', 'delete', 'remove'];

/** Asks the question `crews.confirmations.<kind>` about `name`. Closed while `kind` is unset. */
export function CrewConfirmSheet({ kind, name, ...confirmSheetProps }) {
  const { t } = useTranslation();
  const key = `crews.confirmations.${kind}`;
  return (
    <ConfirmSheet
      isOpen={Boolean(kind)}
      title={t(`${key}.title`, { name })}
      message={t(`${key}.message`, { name })}
      confirmTitle={t(`${key}.confirm`)}
      isDestructive={DESTRUCTIVE_KINDS.includes(kind)}
      {...confirmSheetProps}
    />
  );
}

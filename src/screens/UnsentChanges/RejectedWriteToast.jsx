import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/state/toast';
import { useAccount } from '../../data/accountContext';
import { getWriteTitle } from './getWriteTitle';

/** Tells the user, on whichever screen is open, that the server refused a queued write. */
export function RejectedWriteToast() {
  const { t } = useTranslation();
  const { writeQueue } = useAccount();

  useEffect(
    () =>
      writeQueue.store.subscribe(({ writes }, previous) => {
        const rejected = writes.find((write) => write.error && !previous.writes.includes(write));
        if (!rejected) return;
        showToast(t('unsent.rejectedToast', { title: getWriteTitle(rejected) }), 'error');
      }),
    [t, writeQueue],
  );

  return null;
}

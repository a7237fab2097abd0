import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/state/toast';
import { useRecorderState } from '../../data/hooks/recorder';
import { formatNumber } from '../../format/numbers';
import { MAX_DURATION_DAYS, MAX_POINT_COUNT } from '../../track/limits';

/** Names the limit when one has ended a recording. */
export function LimitToast() {
  const { t } = useTranslation();
  const limit = useRecorderState((state) => state.savedSession?.limit);

  useEffect(() => {
    if (!limit) return;
    const pointCount = formatNumber(MAX_POINT_COUNT);
    showToast(t(`record.limits.${limit}`, { pointCount, dayCount: MAX_DURATION_DAYS }));
  }, [limit, t]);

  return null;
}

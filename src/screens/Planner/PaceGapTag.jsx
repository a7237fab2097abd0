import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { getTimeAheadS } from '../../data/plans/planView';
import { formatSeconds } from '../../format/goals';

/** How far `totals`, a distance and a moving time, are ahead of or behind the target pace. */
export function PaceGapTag({ totals, targetPaceSPerKm }) {
  const { t } = useTranslation();
  const aheadS = getTimeAheadS(totals, targetPaceSPerKm);
  const time = formatSeconds(Math.abs(aheadS));
  if (aheadS === 0) return <Tag title={t('plans.record.onPace')} color="accent" />;
  if (aheadS > 0) return <Tag title={t('plans.record.ahead', { time })} color="success" />;
  return <Tag title={t('plans.record.behind', { time })} color="warning" />;
}

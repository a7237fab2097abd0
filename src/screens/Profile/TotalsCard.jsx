import { useTranslation } from 'react-i18next';
import { AthleteTotalsCard } from '../../components/athlete/AthleteTotalsCard';
import { getCurrentStreak } from '../../data/badges/getCurrentStreak';
import { useBadges } from '../../data/hooks/badges';
import { useSessionTotals } from '../../data/hooks/sessions';
import { sumTotals } from '../../data/sessions/sessionTotals';
import { formatNumber, MISSING_VALUE } from '../../format/numbers';

export function TotalsCard() {
  const { t } = useTranslation();
  const { data: totals } = useSessionTotals();
  const { data: badges } = useBadges();
  const streakStat = {
    label: t('achievements.weekStreak'),
    value: badges ? formatNumber(getCurrentStreak(badges.latestStreak)) : MISSING_VALUE,
  };
  return <AthleteTotalsCard totals={totals && sumTotals(totals.items, {})} lastStat={streakStat} />;
}

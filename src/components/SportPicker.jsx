import Footprints from 'lucide-react-native/icons/footprints';
import PersonCycling from 'lucide-react-native/icons/person-cycling';
import PersonRunning from 'lucide-react-native/icons/person-running';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from './SegmentedControl';

export const SPORT_ICONS = { run: PersonRunning, walk: Footprints, ride: PersonCycling };

export function SportPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(SPORT_ICONS).map(([sport, icon]) => ({
    value: sport,
    title: t(`common.sports.${sport}`),
    icon,
  }));
  return (
    <SegmentedControl
      label={t('common.sport')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

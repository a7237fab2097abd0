import { useTranslation } from 'react-i18next';
import { MODES } from '../track/modes';
import { Chip } from './Chip';
import { SegmentedControl } from './SegmentedControl';

/** The chips of a `ChipRow` that choose one of `sports`, or all with a `value` of undefined. */
export function SportChips({ sports = MODES, value, onChange }) {
  const { t } = useTranslation();
  return [undefined, ...sports].map((sport) => (
    <Chip
      key={sport ?? 'all'}
      title={t(sport ? `common.sports.${sport}` : 'common.allSports')}
      isSelected={sport === value}
      onPress={() => onChange(sport)}
    />
  ));
}

/** Chooses one of `sports` in a screen's header. */
export function SportSwitch({ sports = MODES, value, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      isCompact
      label={t('common.sport')}
      options={sports.map((sport) => ({ value: sport, title: t(`common.sports.${sport}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

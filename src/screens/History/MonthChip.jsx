import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';

/** Chooses one of `months`, or all time when `value` is undefined. */
export function MonthChip({ months, value, onChange }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const [isOpen, setIsOpen] = useState(false);
  const title = value ? formatDate(value, 'MMM yyyy') : t('history.allTime');

  const choices = [
    { title: t('history.allTime') },
    ...months.map(({ month, sessionCount, distanceM }) => ({
      month,
      title: formatDate(month, 'MMMM yyyy'),
      subtitle: joinDetails(
        t('history.monthSessions', { count: sessionCount }),
        unitFormat.formatDistanceWithUnit(distanceM, 1),
      ),
    })),
  ];

  return (
    <>
      <Chip
        opensMenu
        title={title}
        label={t('history.monthLabel', { month: title })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('history.chooseMonth')}
        actions={choices.map(({ month, ...texts }, index) => ({
          ...texts,
          hasDivider: index < months.length,
          isSelected: month === value,
          onPress: () => onChange(month),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

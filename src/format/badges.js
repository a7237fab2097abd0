import { i18n } from '../i18n/i18n';
import { formatDuration, formatNumber } from './numbers';

/** A badge's value or target in the user's units: `21.1 km`, `24:10`, `9 weeks`. */
export function formatBadgeValue(value, unit, unitFormat) {
  switch (unit) {
    case 'distance':
      return unitFormat.formatShortDistance(value);
    case 'elevation':
      return unitFormat.formatElevationWithUnit(value);
    case 'time':
      return formatDuration(value);
    default:
      return i18n.t(`achievements.units.${unit}`, { count: value, number: formatNumber(value) });
  }
}

/** The value of a locked badge. A distance gets more digits when it would read as the target. */
export function formatLockedValue({ value, target, unit }, unitFormat) {
  if (value === null) return i18n.t('achievements.noProgress');
  const text = formatBadgeValue(value, unit, unitFormat);
  if (unit !== 'distance' || text !== formatBadgeValue(target, unit, unitFormat)) return text;
  const stepM = unitFormat.unitLengthM / 100;
  return unitFormat.formatDistanceWithUnit(Math.floor(value / stepM) * stepM);
}

import { i18n } from '../i18n/i18n';
import { formatDuration, formatNumber, MISSING_VALUE } from './numbers';

const UNIT_LENGTHS_M = {
  km: { distance: 1000, elevation: 1 },
  mi: { distance: 1609.34, elevation: 0.3048 },
};

/**
 * Formats meters and seconds in one unit system. Rides show speed; runs and walks show pace.
 * Each `get…Stat` function returns the `{ label, value }` that `StatRow` draws.
 *
 * @param {'km' | 'mi'} units
 */
export function createUnitFormat(units) {
  const unitLengthM = UNIT_LENGTHS_M[units].distance;
  const distanceUnit = i18n.t(`units.${units}.distance`);
  const elevationUnit = i18n.t(`units.${units}.elevation`);

  function getPaceUnit(sport) {
    return i18n.t(`units.${units}.${sport === 'ride' ? 'speed' : 'pace'}`);
  }

  function formatDistance(distanceM, fractionDigits = 2) {
    return formatNumber(distanceM / unitLengthM, fractionDigits);
  }

  function formatElevation(elevationM) {
    return formatNumber(elevationM / UNIT_LENGTHS_M[units].elevation);
  }

  function formatPace(paceSPerKm, sport) {
    if (!Number.isFinite(paceSPerKm) || paceSPerKm <= 0) return MISSING_VALUE;
    const paceSPerUnit = (paceSPerKm * unitLengthM) / 1000;
    return sport === 'ride' ? formatNumber(3600 / paceSPerUnit, 1) : formatDuration(paceSPerUnit);
  }

  return {
    units,
    unitLengthM,
    distanceUnit,
    elevationUnit,
    getPaceUnit,
    formatDistance,
    formatElevation,
    formatPace,
    formatDistanceWithUnit: (distanceM, fractionDigits) =>
      `${formatDistance(distanceM, fractionDigits)} ${distanceUnit}`,
    /** A target or a round figure: `10 km`, `21.1 km`. */
    formatShortDistance: (distanceM) =>
      `${formatDistance(distanceM, 1).replace(/\.0$/, '')} ${distanceUnit}`,
    formatElevationWithUnit: (elevationM) => `${formatElevation(elevationM)} ${elevationUnit}`,
    formatPaceWithUnit: (paceSPerKm, sport) =>
      `${formatPace(paceSPerKm, sport)} ${getPaceUnit(sport)}`,
    getDistanceStat: (distanceM, fractionDigits) => ({
      label: i18n.t('units.distanceLabel', { unit: distanceUnit }),
      value: formatDistance(distanceM, fractionDigits),
    }),
    getTimeStat: (durationS) => ({
      label: i18n.t('units.timeLabel'),
      value: formatDuration(durationS),
    }),
    getPaceStat: (paceSPerKm, sport) => ({
      label: i18n.t(sport === 'ride' ? 'units.speedLabel' : 'units.paceLabel', {
        unit: getPaceUnit(sport),
      }),
      value: formatPace(paceSPerKm, sport),
    }),
    getElevationStat: (elevationM) => ({
      label: i18n.t('units.elevationLabel', { unit: elevationUnit }),
      value: formatElevation(elevationM),
    }),
  };
}

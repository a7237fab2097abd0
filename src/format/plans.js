import { i18n } from '../i18n/i18n';
import { joinDetails } from './text';

/** The plan's title, or a default such as `Planned run`. */
export function getPlanTitle({ title, sport }) {
  return title || i18n.t(`plans.defaultTitles.${sport}`);
}

/** `10 km · 5:05 /km`. */
export function formatPlanTargets({ sport, targetDistanceM, targetPaceSPerKm }, unitFormat) {
  return joinDetails(
    unitFormat.formatShortDistance(targetDistanceM),
    targetPaceSPerKm && unitFormat.formatPaceWithUnit(targetPaceSPerKm, sport),
  );
}

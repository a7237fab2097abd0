import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { StatRow } from '../StatRow';
import { ElevationChart } from './ElevationChart';

function findHighestPoint(profile) {
  return profile.reduce(
    (highest, point) => (point.altM > highest.altM ? point : highest),
    profile[0],
  );
}

/** The chart's cursor: `selectedPoint` while it belongs to `profile`, and otherwise the summit. */
export function getCursorPoint(profile, selectedPoint) {
  return profile.includes(selectedPoint) ? selectedPoint : findHighestPoint(profile);
}

/**
 * The chart of a memoized `profile` from `getElevationProfile`, with `children` above it.
 * `onSelect` receives the point under the user's finger. Draws nothing without altitudes.
 */
export function ElevationCard({ profile, elevGainM, selectedPoint, onSelect, children }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  if (profile.length < 2) return null;

  const cursorPoint = getCursorPoint(profile, selectedPoint);
  const cursorText = joinDetails(
    unitFormat.formatDistanceWithUnit(cursorPoint.distanceM, 1),
    unitFormat.formatElevationWithUnit(cursorPoint.altM),
  );
  const altitudesM = profile.map(({ altM }) => altM);
  const valuesM = {
    gain: elevGainM,
    lowest: Math.min(...altitudesM),
    highest: Math.max(...altitudesM),
  };
  const stats = Object.entries(valuesM).map(([name, valueM]) => ({
    label: t(`sessions.elevation.${name}`, { unit: unitFormat.elevationUnit }),
    value: unitFormat.formatElevation(valueM),
  }));

  return (
    <Card>
      <SectionHeader title={t('sessions.elevation.title')} note={cursorText} />
      {children}
      <ElevationChart
        profile={profile}
        selectedPoint={cursorPoint}
        valueText={cursorText}
        onSelect={onSelect}
      />
      <StatRow stats={stats} fontSize={20} />
    </Card>
  );
}

import { useState } from 'react';
import { getViewBounds } from '../../../components/map/TrackMap';
import { getBoundsAround, getDistanceM, offsetCoordinate } from '../../../track/geometry';

const FOLLOW_RADIUS_M = 250;
const MIN_OVERVIEW_RADIUS_M = 600;
const OVERVIEW_MARGIN_M = 150;
const REFIT_DISTANCE_M = 40;
const MAX_FITTED_POINT_COUNT = 500;

/** Reads a bounded number of `points`, so a refit costs the same at any length of track. */
function getOverviewBounds({ position, points, routeCoordinates = [] }) {
  const stride = Math.ceil(points.length / MAX_FITTED_POINT_COUNT);
  const coordinates = [
    ...routeCoordinates,
    offsetCoordinate(position, -OVERVIEW_MARGIN_M, -OVERVIEW_MARGIN_M),
    offsetCoordinate(position, OVERVIEW_MARGIN_M, OVERVIEW_MARGIN_M),
  ];
  for (let index = 0; index < points.length; index += stride) coordinates.push(points[index]);
  return getViewBounds(coordinates, MIN_OVERVIEW_RADIUS_M);
}

/**
 * The map's `bounds`. The `view` is 'overview' (track, route and position), 'follow' (the streets
 * around the position) or 'manual', in which the camera stays where the user moved it.
 */
export function useRecordCamera({ position, points, routeCoordinates }) {
  const [view, setView] = useState('overview');
  const [fit, setFit] = useState(null);

  function fitCamera(nextView) {
    const bounds =
      nextView === 'follow'
        ? getBoundsAround(position, FOLLOW_RADIUS_M)
        : getOverviewBounds({ position, points, routeCoordinates });
    setView(nextView);
    setFit({ bounds, position, routeCoordinates });
  }

  if (position && view !== 'manual') {
    const isCurrent =
      fit &&
      fit.routeCoordinates === routeCoordinates &&
      getDistanceM(fit.position, position) < REFIT_DISTANCE_M;
    if (!isCurrent) fitCamera(view);
  }

  return {
    view,
    bounds: fit?.bounds,
    toggleView: () => fitCamera(view === 'follow' ? 'overview' : 'follow'),
    releaseCamera: () => setView('manual'),
  };
}

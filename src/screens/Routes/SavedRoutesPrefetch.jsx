import { useSavedRoutes } from '../../data/hooks/routes';

/** Keeps the saved routes in the stored cache, so that one can be started without a connection. */
export function SavedRoutesPrefetch() {
  useSavedRoutes();
  return null;
}

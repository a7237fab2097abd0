import { DEFAULT_ROUTE_NAME, createRouteSampler, getDemoRoute } from '../data/demoRoutes';
import { createEmitter } from './emitter';
import { createFakeStore } from './fakeStore';
import { createFakeLocationPermission } from './locationPermission';

const FIX_INTERVAL_MS = 1000;
const INITIAL_STATE = {
  offsetM: 0,
  paceSPerKm: 300,
  timeMultiplier: 1,
  accuracyM: 4,
  isMoving: true,
  hasSignal: true,
};

/**
 * A GPS receiver that travels along a route and advances `clock` by one second per fix. It emits
 * fixes only during `travel`, `standStill` and `replayTrack`, and after `startTimer`.
 */
export function createFakeLocation({ clock, storage }) {
  const store = createFakeStore(INITIAL_STATE, { name: 'location', storage });
  // A store of its own, so that the route's points are not serialized again for each fix.
  const routeStore = createFakeStore(getDemoRoute(DEFAULT_ROUTE_NAME), { name: 'route', storage });
  const fixes = createEmitter();
  let getPointAt = createRouteSampler(routeStore.getState().points);

  function createFix() {
    const { offsetM, accuracyM } = store.getState();
    return { ...getPointAt(offsetM), accuracyM, t: clock.getWallTimeMs() };
  }

  function emitFix(fix) {
    clock.advanceTime(Math.max(0, fix.t - clock.getWallTimeMs()));
    if (store.getState().hasSignal) fixes.emit(fix);
  }

  function emitFixes({ durationS, speedMPerS, startMs = clock.getWallTimeMs() }) {
    const startM = store.getState().offsetM;
    for (let second = 1; second <= Math.ceil(durationS); second += 1) {
      const elapsedS = Math.min(second, durationS);
      store.setState({ offsetM: startM + elapsedS * speedMPerS });
      emitFix({ ...createFix(), t: startMs + Math.round(elapsedS * 1000) });
    }
  }

  function emitTimerFixes(isMoving) {
    const { paceSPerKm, timeMultiplier } = store.getState();
    emitFixes({
      durationS: isMoving ? timeMultiplier : 1,
      speedMPerS: isMoving ? 1000 / paceSPerKm : 0,
      startMs: clock.getWallTimeMs() - FIX_INTERVAL_MS,
    });
  }

  function setTrack({ name, points }, offsetM = 0) {
    getPointAt = createRouteSampler(points);
    routeStore.setState({ name, points });
    store.setState({ offsetM });
  }

  return {
    ...createFakeLocationPermission({ storage }),
    watchFixes: fixes.subscribe,
    async getCurrentFix() {
      if (!store.getState().hasSignal) throw new Error('Location request timed out: no signal');
      return createFix();
    },

    // Controls
    store,
    routeStore,
    /** Follows the line of a JSON track, `{ name, points: [{ lat, lng, altM }] }`. */
    setTrack,
    /** Jumps to `offsetM` meters along the demo route named `routeName`. */
    setRoute: (routeName, offsetM) => setTrack(getDemoRoute(routeName), offsetM),
    setPosition: (coordinate) => setTrack({ name: 'Fixed position', points: [coordinate] }),
    setSignal: (hasSignal) => store.setState({ hasSignal }),
    setAccuracy: (accuracyM) => store.setState({ accuracyM }),
    setPace: (paceSPerKm) => store.setState({ paceSPerKm }),
    setMoving: (isMoving) => store.setState({ isMoving }),
    setTimeMultiplier: (timeMultiplier) => store.setState({ timeMultiplier }),

    /** Covers `distanceM` at once, in `durationS` or at `paceSPerKm`. */
    travel({
      distanceM,
      paceSPerKm = store.getState().paceSPerKm,
      durationS = (distanceM * paceSPerKm) / 1000,
    }) {
      emitFixes({ durationS, speedMPerS: distanceM / durationS });
    },
    standStill: ({ durationS }) => emitFixes({ durationS, speedMPerS: 0 }),
    /** Emits the points of a JSON track at once, with their recorded intervals and accuracy. */
    replayTrack({ points }) {
      const shiftMs = clock.getWallTimeMs() + FIX_INTERVAL_MS - points[0].t;
      for (const point of points) emitFix({ ...point, t: point.t + shiftMs });
      setTrack({ name: 'End of track', points: points.slice(-1) });
    },
    /** Emits fixes in real time until the returned function is called. */
    startTimer({ canMove = () => true } = {}) {
      const timer = setInterval(
        () => emitTimerFixes(store.getState().isMoving && canMove()),
        FIX_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}

import { getDistanceM } from './geometry';
import { createRouteLocator, MAX_SEARCH_RADIUS_M } from './routeLocator';

// The gap between the two keeps the warning from flickering at its threshold.
const OFF_ROUTE_DISTANCE_M = MAX_SEARCH_RADIUS_M;
const ON_ROUTE_DISTANCE_M = 30;
const FINISH_DISTANCE_M = 25;
/** A loop's finish is also near its start, so it counts only after this fraction of the length. */
const MIN_FOLLOWED_FRACTION = 0.5;

const STEP_M = 10;
const POSITION_ERROR_M = 8;
const JUMP_COST = 100;
const JUMP_COST_PER_M = 0.02;
const MISSED_STEP_COST = 5;
const MAX_HYPOTHESIS_COUNT = 8;
const REMEMBERED_STEP_COUNT = 10;

/**
 * @typedef {object} RouteProgress
 * @property {'approaching' | 'onRoute' | 'offRoute' | 'finished'} status
 * @property {number} remainingM Along the route, from where the athlete was last on it.
 */

/** The cost of advancing `errorM` more or less along the route than the athlete has moved. */
function getErrorCost(errorM) {
  const excessM = Math.max(0, Math.abs(errorM) - POSITION_ERROR_M);
  return Math.min(excessM, JUMP_COST + excessM * JUMP_COST_PER_M);
}

/**
 * Follows a growing track along a route of `coordinates` whose stated length is `distanceM`.
 *
 * On a loop, an out-and-back or laps, the nearest point of the route is ambiguous. So each nearby
 * point is a hypothesis, and the one whose history best agrees with the distance moved wins (the
 * Viterbi algorithm). The result depends on the points alone, so it is the same after a recovery.
 */
export function createRouteFollower(coordinates, distanceM) {
  const locator = createRouteLocator(coordinates);
  // The hypotheses of the last steps on the route, latest step first and cheapest first.
  let recentSteps = [[{ alongM: 0, followedM: 0, cost: 0 }]];
  let followedM = 0;
  let lastPoint = null;
  let nextIndex = 0;
  let progress = { status: 'approaching', remainingM: distanceM };

  function createHypothesis(alongM) {
    let cost = Infinity;
    recentSteps.forEach((hypotheses, missedStepCount) => {
      for (const previous of hypotheses) {
        const errorM = alongM - previous.alongM - (followedM - previous.followedM);
        const stepCost = getErrorCost(errorM) + missedStepCount * MISSED_STEP_COST;
        cost = Math.min(cost, previous.cost + stepCost);
      }
    });
    return { alongM, followedM, cost };
  }

  function getNextProgress(point, stepM) {
    const hasJoined = progress.status !== 'approaching';
    if (hasJoined) followedM += stepM;
    const radiusM = progress.status === 'onRoute' ? OFF_ROUTE_DISTANCE_M : ON_ROUTE_DISTANCE_M;
    const hypotheses = locator
      .findPositions(point, radiusM)
      .map(createHypothesis)
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_HYPOTHESIS_COUNT);
    if (hypotheses.length === 0) return hasJoined ? { ...progress, status: 'offRoute' } : progress;

    recentSteps = [hypotheses, ...recentSteps].slice(0, REMEMBERED_STEP_COUNT);
    const remainingM = distanceM * (1 - hypotheses[0].alongM / locator.lengthM);
    return remainingM <= FINISH_DISTANCE_M && followedM >= distanceM * MIN_FOLLOWED_FRACTION
      ? { status: 'finished', remainingM: 0 }
      : { status: 'onRoute', remainingM };
  }

  return {
    /**
     * Reads the `points` that are new since the last call.
     *
     * @returns {RouteProgress}
     */
    update(points) {
      for (; nextIndex < points.length && progress.status !== 'finished'; nextIndex += 1) {
        const point = points[nextIndex];
        const stepM = lastPoint ? getDistanceM(lastPoint, point) : STEP_M;
        if (stepM < STEP_M) continue;
        progress = getNextProgress(point, stepM);
        lastPoint = point;
      }
      return progress;
    },
  };
}

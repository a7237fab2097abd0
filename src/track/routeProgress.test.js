import { offsetCoordinate } from './geometry';
import { createRouteFollower } from './routeProgress';

const ORIGIN = { lat: 39.74, lng: -105 };

/** Parses `'0,0 0,500'` into `[eastM, northM]` pairs. */
function parsePath(path) {
  return path.split(' ').map((pair) => pair.split(',').map(Number));
}

/** Returns a coordinate about every 6 m along `path`, swaying sideways by up to `noiseM`. */
function samplePath(path, noiseM = 0) {
  const corners = parsePath(path);
  const offsets = corners.slice(1).flatMap(([toX, toY], index) => {
    const [fromX, fromY] = corners[index];
    const stepCount = Math.ceil(Math.hypot(toX - fromX, toY - fromY) / 6);
    return Array.from({ length: stepCount }, (_, step) => [
      fromX + ((toX - fromX) * (step + 1)) / stepCount,
      fromY + ((toY - fromY) * (step + 1)) / stepCount,
    ]);
  });
  return [corners[0], ...offsets].map(([x, y], index) =>
    offsetCoordinate(ORIGIN, x + noiseM * Math.sin(index / 3), y + noiseM * Math.sin(index / 5)),
  );
}

const LAP = '0,250 250,250 250,0 0,0';
const ROUTES = {
  loop: { path: `0,0 ${LAP}`, distanceM: 1000 },
  threeLaps: { path: `0,0 ${LAP} ${LAP} ${LAP}`, distanceM: 3000 },
  outAndBack: { path: '0,0 0,2000 0,0', distanceM: 4000 },
  figureEight: { path: '0,0 0,1000 500,1000 500,500 -500,500 -500,0 0,0', distanceM: 4000 },
};

function createFollower(routeName) {
  const { path, distanceM } = ROUTES[routeName];
  const coordinates = parsePath(path).map(([x, y]) => offsetCoordinate(ORIGIN, x, y));
  return createRouteFollower(coordinates, distanceM);
}

function followPath(routeName, path, noiseM) {
  return createFollower(routeName).update(samplePath(path, noiseM));
}

describe.each([0, 8])('with %d m of position error', (noiseM) => {
  test.each([
    ['at the start of a loop, nearer to its last edge', 'loop', '10,0 0,0', 1000],
    ['near the end of a loop', 'loop', '0,0 0,250 250,250 250,0 60,0', 60],
    ['on the second of three laps', 'threeLaps', `0,0 ${LAP} 0,200`, 1800],
    ['on the third of three laps', 'threeLaps', `0,0 ${LAP} ${LAP} 0,200`, 800],
    ['on the way out', 'outAndBack', '0,0 0,500', 3500],
    ['on the way back', 'outAndBack', '0,0 0,2000 0,500', 500],
    ['just after the turnaround', 'outAndBack', '0,0 0,2000 0,1950', 1950],
    ['after turning back early', 'outAndBack', '0,0 0,1500 0,1300', 1300],
    ['after going back for a dropped glove', 'outAndBack', '0,0 0,1000 0,800 0,1100', 2900],
    ['at a crossing for the first time', 'figureEight', '0,0 0,500', 3500],
    ['at a crossing again', 'figureEight', '0,0 0,1000 500,1000 500,500 0,500', 1500],
    ['after joining halfway', 'loop', '400,250 250,250 250,150', 400],
    ['after a shortcut', 'loop', '0,0 0,125 250,125 250,50', 300],
    ['after reaching the start along the last edge', 'loop', '200,0 0,0 0,200', 800],
  ])('the distance left is right %s', (_, routeName, path, expectedM) => {
    const { status, remainingM } = followPath(routeName, path, noiseM);

    expect(status).toBe('onRoute');
    expect(Math.abs(remainingM - expectedM)).toBeLessThan(25);
  });
});

test.each([
  ['before the route is reached', '-500,0 -100,0', 'approaching'],
  ['40 m beside the route', '0,0 0,100 -40,100 -40,200', 'onRoute'],
  ['70 m beside the route', '0,0 0,100 -70,100', 'offRoute'],
  ['while coming back, 40 m away', '0,0 0,100 -70,100 -40,100 -40,150', 'offRoute'],
  ['once back on the route', '0,0 0,100 -70,100 0,150', 'onRoute'],
  ['at the finish', `0,0 ${LAP}`, 'finished'],
  ['on the way home from the finish', `0,0 ${LAP} 0,100 -500,100`, 'finished'],
])('the status %s', (_, path, expectedStatus) => {
  expect(followPath('loop', path).status).toBe(expectedStatus);
});

test('replaying a recovered track gives the progress that live points gave', () => {
  const points = samplePath('0,0 0,2000 0,700', 5);
  const follower = createFollower('outAndBack');

  const liveProgress = points.map((_, index) => follower.update(points.slice(0, index + 1))).at(-1);

  expect(createFollower('outAndBack').update(points)).toEqual(liveProgress);
});

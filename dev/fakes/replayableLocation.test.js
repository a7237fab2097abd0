import { getDistanceM } from '../../src/track/geometry';
import { getDemoRoute } from '../data/demoRoutes';
import { createEmitter } from './emitter';
import { createReplayableLocation } from './replayableLocation';

const DEVICE_FIX = { t: 1, lat: 0, lng: 0, altM: null };

function startReplay() {
  const deviceFixes = createEmitter();
  const location = createReplayableLocation({ watchFixes: deviceFixes.subscribe });
  const fixes = [];
  location.watchFixes((fix) => fixes.push(fix));
  location.startReplay('Two Bridges 5K');
  return { deviceFixes, location, fixes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a replay replaces the device's fixes", () => {
  const { deviceFixes, fixes } = startReplay();

  deviceFixes.emit(DEVICE_FIX);
  jest.advanceTimersByTime(1000);

  const [start] = getDemoRoute('Two Bridges 5K').points;
  expect(fixes.map((fix) => getDistanceM(start, fix))).toEqual([expect.closeTo(3.3, 1)]);
});

test("stopping a replay restores the device's fixes", () => {
  const { deviceFixes, location, fixes } = startReplay();

  location.stopReplay();
  deviceFixes.emit(DEVICE_FIX);
  jest.advanceTimersByTime(1000);

  expect(fixes).toEqual([DEVICE_FIX]);
});

import { getDistanceM } from '../../src/track/geometry';
import { createFakePlatform } from './createFakePlatform';

function createMemoryStorage() {
  const values = new Map();
  return { getItem: (key) => values.get(key), setItem: (key, value) => values.set(key, value) };
}

function watchLocation(options) {
  const { location, clock } = createFakePlatform(options);
  const fixes = [];
  location.watchFixes((fix) => fixes.push(fix));
  return { location, clock, fixes };
}

test('travel covers the distance in the given duration', () => {
  const { location, fixes } = watchLocation();
  location.standStill({ durationS: 1 });

  location.travel({ distanceM: 5000, durationS: 1450 });

  const distanceM = fixes.slice(1).reduce((sum, fix, i) => sum + getDistanceM(fixes[i], fix), 0);
  expect(distanceM / 5000).toBeCloseTo(1, 2);
  expect(fixes.at(-1).t - fixes[1].t).toBe(1_449_000);
});

test('the clock is never behind a fix', () => {
  const { location, clock } = createFakePlatform();
  const leadsMs = [];
  location.watchFixes((fix) => leadsMs.push(fix.t - clock.getWallTimeMs()));

  location.travel({ distanceM: 100 });

  expect(Math.max(...leadsMs)).toBeLessThanOrEqual(0);
});

test('emits no fix without a signal', () => {
  const { location, fixes } = watchLocation();
  location.setSignal(false);

  location.travel({ distanceM: 100 });

  expect(fixes).toEqual([]);
});

test('replays a track with its recorded intervals', () => {
  const { location, fixes } = watchLocation();
  const points = [5000, 12_000].map((t) => ({ t, lat: 1, lng: 2, altM: null }));

  location.replayTrack({ points });

  expect(fixes[1].t - fixes[0].t).toBe(7000);
});

test('the position survives a restart', async () => {
  const storage = createMemoryStorage();
  const { location, fixes } = watchLocation({ storage });
  location.setRoute('Two Bridges 5K');
  location.travel({ distanceM: 800 });

  const fix = await createFakePlatform({ storage }).location.getCurrentFix();

  expect(getDistanceM(fix, fixes.at(-1))).toBe(0);
});

test('a denied permission does not prompt again', async () => {
  const { location } = createFakePlatform();
  location.setPermission({ foreground: 'denied' });

  expect(await location.requestForegroundPermission()).toMatchObject({ foreground: 'denied' });
});

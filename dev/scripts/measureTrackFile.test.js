import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFixes } from '../testing/syntheticTrack';
import { removeTimes, writeFit, writeGpx } from '../testing/trackFiles';
import { measureTrackFile } from './measureTrackFile';

let file;

beforeEach(async () => {
  file = path.join(await mkdtemp(path.join(tmpdir(), 'measure-track-')), 'track.json');
});

afterEach(() => rm(path.dirname(file), { recursive: true }));

test('measures a JSON track', async () => {
  const points = createFixes([{ distanceM: 1000, durationS: 300 }]);
  await writeFile(file, JSON.stringify({ sport: 'run', points }));

  expect(await measureTrackFile(file)).toEqual({
    file,
    distanceM: 1000,
    movingTimeS: 300,
    elevGainM: 0,
  });
});

test.each([
  ['{"points":', 'JSON'],
  ['null', 'points must be an array'],
  ['{"sport":"swim","points":[]}', 'sport is "swim"'],
  ['{"points":[{"lat":45,"lng":7}]}', 'fewer than 2 usable points'],
])('names the fault in %s', async (text, cause) => {
  await writeFile(file, text);

  expect(await measureTrackFile(file)).toEqual({ file, error: expect.stringContaining(cause) });
});

test('reports a missing file', async () => {
  expect(await measureTrackFile(file)).toEqual({ file, error: expect.stringContaining('ENOENT') });
});

test('measures a file in an import format', async () => {
  const fitFile = file.replace('.json', '.fit');
  await writeFile(fitFile, writeFit({ fixes: createFixes([{ distanceM: 1000, durationS: 300 }]) }));

  expect(await measureTrackFile(fitFile)).toMatchObject({ distanceM: 1000, movingTimeS: 300 });
});

test('reports a file without times as a route', async () => {
  const gpxFile = file.replace('.json', '.gpx');
  const line = removeTimes(createFixes([{ distanceM: 1000, durationS: 300 }]));
  await writeFile(gpxFile, writeGpx({ lines: [line] }));

  expect((await measureTrackFile(gpxFile)).error).toContain('as a route (1000 m)');
});

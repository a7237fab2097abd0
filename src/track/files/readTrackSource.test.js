import { Buffer } from 'node:buffer';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { createFixes } from '../../../dev/testing/syntheticTrack';
import { writeFit, writeGpx } from '../../../dev/testing/trackFiles';
import { readTrackSource } from './readTrackSource';

const FIXES = createFixes([{ distanceM: 300, durationS: 90 }]);
const GPX = strToU8(writeGpx({ lines: [FIXES] }));
const STORED = { level: 0 };
const PHOTO = [new Uint8Array(600_000), STORED];

/** Resolves the file name and the error code, or 'session', of each item. */
async function readOutcomes(bytes, sizeBytes = bytes.length) {
  const outcomes = [];
  const readBytes = async ({ offset, length }) => bytes.subarray(offset, offset + length);
  await readTrackSource(
    { name: 'source', sizeBytes, readBytes },
    { onItem: ({ fileName, error }) => outcomes.push([fileName, error?.code ?? 'session']) },
  );
  return outcomes;
}

test('reads a file of several chunks', async () => {
  const bytes = Buffer.concat([GPX, Buffer.alloc(600_000, '\n')]);

  expect(await readOutcomes(bytes)).toEqual([['source', 'session']]);
});

test('reads the track files of an archive and ignores its other entries', async () => {
  const archive = zipSync({
    'activities.csv': strToU8('id,name'),
    'activities/1.GPX': GPX,
    '__MACOSX/activities/._1.GPX': strToU8('metadata'),
    'media/photo.jpg': PHOTO,
    'monitoring/sleep.fit': writeFit({ fixes: [] }),
    'activities/2.fit.gz': [gzipSync(writeFit({ fixes: FIXES })), STORED],
  });

  expect(await readOutcomes(archive)).toEqual([
    ['1.GPX', 'session'],
    ['2.fit.gz', 'session'],
  ]);
});

test('names each bad entry and goes on', async () => {
  const archive = zipSync({
    'a.gpx': GPX.subarray(0, 500),
    'b.zip': zipSync({ 'x.gpx': GPX }),
    'c.gpx': GPX,
  });

  expect(await readOutcomes(archive)).toEqual([
    ['a.gpx', 'malformed'],
    ['b.zip', 'nested_archive'],
    ['c.gpx', 'session'],
  ]);
});

test('reads a ZIP64 archive', async () => {
  // An empty entry, then b.gpx holding `<gpx/>`, whose sizes and offset are in a ZIP64 field.
  const archive = Buffer.from(
    'UEsDBBQAAAAAAAAAIQAAAAAAAAAAAAAAAAABAAAAYVBLAwQtAAAACAAAACEAmnHIC///////////BQAUAGIuZ3B4AQAQAAYAAAAAAAAACAAAAAAAAACzSS+o0LcDAFBLAQIUAxQAAAAAAAAAIQAAAAAAAAAAAAAAAAABAAAAAAAAAAAAAACAAQAAAABhUEsBAi0DLQAAAAgAAAAhAJpxyAv//////////wUAHAAAAAAAAAAAAIAB/////2IuZ3B4AQAYAAYAAAAAAAAACAAAAAAAAAAfAAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAIAAAAAAAAAAgAAAAAAAAB+AAAAAAAAAF4AAAAAAAAAUEsGBwAAAADcAAAAAAAAAAEAAABQSwUGAAAAAAIAAgB+AAAAXgAAAAAA',
    'base64',
  );

  expect(await readOutcomes(archive)).toEqual([['b.gpx', 'no_positions']]);
});

test('reports a truncated archive', async () => {
  const archive = zipSync({ 'a.gpx': GPX, 'photo.jpg': PHOTO }).subarray(0, 400_000);

  expect(await readOutcomes(archive)).toEqual([['source', 'malformed']]);
});

test('reports an archive without track files', async () => {
  expect(await readOutcomes(zipSync({ 'photo.jpg': PHOTO }))).toEqual([
    ['source', 'no_track_files'],
  ]);
});

test.each([
  ['too_large', GPX, 51 * 1024 ** 2],
  ['archive_too_large', zipSync({ 'a.gpx': GPX }), 3 * 1024 ** 3],
])('reports %s from the size alone', async (code, bytes, sizeBytes) => {
  expect(await readOutcomes(bytes, sizeBytes)).toEqual([['source', code]]);
});

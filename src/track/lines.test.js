import { createTrack } from '../../dev/testing/syntheticTrack';
import { getLinesByMode, getSimplifiedLines } from './lines';

const track = createTrack([{ distanceM: 3000, durationS: 900 }], {
  commands: [
    { timeS: 200, type: 'mode', mode: 'walk' },
    { timeS: 400, type: 'pause' },
    { timeS: 600, type: 'resume' },
  ],
});

test('lines by mode join at a mode switch and break at a pause', () => {
  const [run, walk, resumedWalk] = getLinesByMode(track);

  expect([run.mode, walk.mode, resumedWalk.mode]).toEqual(['run', 'walk', 'walk']);
  expect(walk.coordinates[0]).toEqual(run.coordinates.at(-1));
  expect(resumedWalk.coordinates[0]).not.toEqual(walk.coordinates.at(-1));
});

test('a straight line simplifies to its ends, whatever its modes', () => {
  expect(getSimplifiedLines(track.points).map((line) => line.length)).toEqual([2, 2]);
});

test('a track without motion has no line', () => {
  expect(getSimplifiedLines(createTrack([{ durationS: 60 }]).points)).toEqual([]);
});

import { createTrack } from '../../dev/testing/syntheticTrack';
import { getCurrentSplit, getSplits } from './splits';

const { points } = createTrack([{ distanceM: 2500, durationS: 750 }]);

function getDurationsS(splits) {
  return splits.map(({ durationS }) => Number(durationS.toFixed(1)));
}

test.each([
  [1000, [300, 300, 150]],
  [1609.34, [482.8, 267.2]],
])('2,500 m in 750 s has %d m splits of %j s', (splitLengthM, durationsS) => {
  expect(getDurationsS(getSplits(points, splitLengthM))).toEqual(durationsS);
});

test('the remainder is marked as incomplete', () => {
  expect(getSplits(points, 1000).at(-1)).toMatchObject({
    index: 2,
    distanceM: 500,
    isComplete: false,
  });
});

test('a remainder of a few meters is not listed', () => {
  expect(getSplits(createTrack([{ distanceM: 1004, durationS: 300 }]).points, 1000)).toHaveLength(
    1,
  );
});

test('a split excludes the time of a stop', () => {
  const leg = { distanceM: 500, durationS: 150 };
  const track = createTrack([leg, { durationS: 120 }, leg, leg]);

  expect(getDurationsS(getSplits(track.points, 1000))).toEqual([300, 150]);
});

test('before the first point, the current split is the first and is empty', () => {
  expect(getCurrentSplit([], 1000)).toMatchObject({ index: 0, distanceM: 0, durationS: 0 });
});

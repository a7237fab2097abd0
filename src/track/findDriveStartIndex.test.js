import { createTrack } from '../../dev/testing/syntheticTrack';
import { findDriveStartIndex } from './findDriveStartIndex';

const RUN = { durationS: 900, distanceM: 3000 };
const DRIVE = { durationS: 300, distanceM: 4000 };

test('finds where a run turns into a drive', () => {
  const track = createTrack([RUN, { durationS: 120 }, DRIVE]);

  expect(track.points[findDriveStartIndex(track)].distanceM).toBeCloseTo(3000, -2);
});

test('ignores a final sprint', () => {
  expect(findDriveStartIndex(createTrack([RUN, { durationS: 20, distanceM: 180 }]))).toBe(-1);
});

test('ignores a ride', () => {
  expect(findDriveStartIndex(createTrack([RUN, DRIVE], { mode: 'ride' }))).toBe(-1);
});

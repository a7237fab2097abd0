import { createTrack } from '../../dev/testing/syntheticTrack';
import { getElevationProfile } from './elevationProfile';

const { points } = createTrack([{ distanceM: 3000, durationS: 900, climbM: 60 }]);

test('the profile spans the track with at most 201 samples', () => {
  const profile = getElevationProfile(points);

  expect(profile).toHaveLength(201);
  expect(profile[0]).toMatchObject({ distanceM: 0, altM: 100 });
  expect(profile.at(-1)).toMatchObject({ distanceM: 3000, altM: 160 });
});

test('a track without altitude has no profile', () => {
  expect(getElevationProfile(points.map((point) => ({ ...point, altM: null })))).toEqual([]);
});

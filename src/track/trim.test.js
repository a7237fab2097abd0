import { createTrack } from '../../dev/testing/syntheticTrack';
import { trimTrack } from './trim';

const track = createTrack([{ distanceM: 3000, durationS: 900 }], {
  commands: [{ timeS: 400, type: 'mode', mode: 'ride' }],
});

test('trimming corrects the totals, the segments and the sport', () => {
  expect(trimTrack(track, 300)).toMatchObject({
    distanceM: 1000,
    movingTimeS: 300,
    elapsedTimeS: 300,
    sport: 'run',
    segments: [{ mode: 'run', startS: 0, endS: 300, distanceM: 1000 }],
  });
});

test('trimming past the end changes nothing', () => {
  expect(track).toMatchObject(trimTrack(track, 5000));
});

import { createTrack } from '../../dev/testing/syntheticTrack';
import { toBatches } from './batches';

const { points } = createTrack([{ distanceM: 3600, durationS: 1200 }], {
  commands: [
    { timeS: 1010, type: 'pause' },
    { timeS: 1020, type: 'resume' },
  ],
});

test('a batch holds up to 500 points', () => {
  expect(toBatches(points).map((batch) => batch.t.length)).toEqual([500, 97]);
});

test('line starts are indexed within their batch', () => {
  expect(toBatches(points).map((batch) => batch.lineStartIndexes)).toEqual([[0], [6]]);
});
